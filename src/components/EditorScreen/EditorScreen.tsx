import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { FieldError } from '../Form/FieldError';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { FormDiscardGuard } from './DiscardGuard';
import { FormFooter } from './FormFooter';
import { useStyles } from './style';
import type { Editor } from './useEditor';

/** Keeps a focused field's frame and error visible above the footer. */
const FIELD_BOTTOM_OFFSET = 48;
/** At the large size, a title with more characters wraps and takes height from the form. */
const MAX_LARGE_TITLE_LENGTH = 19;

interface EditorScreenProps {
    editor: Editor;
    title: string;
    saveLabel: string;
    onSave(): void;
    /** Disables the discard guard, also for a dirty form. */
    isEverythingSaved?: boolean;
    scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps Save and the focused field of the enclosing `FormProvider` above the keyboard. */
export function EditorScreen({
    editor,
    title,
    saveLabel,
    onSave,
    isEverythingSaved,
    scrollRef,
    children,
}: PropsWithChildren<EditorScreenProps>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useAppNavigation();
    const [footerHeight, setFooterHeight] = useState(0);
    const [isScrolled, setIsScrolled] = useState(false);
    const isStacked = useIsStackedLayout();
    const titlePreset = isStacked || title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'titleLarge';

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <View style={styles.header}>
                <Text role="heading" preset={titlePreset} style={styles.title}>
                    {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
            </View>
            <View style={[styles.divider, !isScrolled && styles.hiddenDivider]} />
            <KeyboardAwareScrollView
                ref={scrollRef}
                bottomOffset={footerHeight + FIELD_BOTTOM_OFFSET}
                keyboardShouldPersistTaps="handled"
                onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
                contentContainerStyle={styles.content}
            >
                {children}
            </KeyboardAwareScrollView>
            <FormFooter onHeightChange={setFooterHeight}>
                {editor.hasWriteFailed && <FieldError message={t('editor.notSaved')} />}
                <Button label={saveLabel} onPress={onSave} />
            </FormFooter>
            {!isEverythingSaved && <FormDiscardGuard editor={editor} />}
        </View>
    );
}
