import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { IconButton } from '../Button/IconButton';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export interface SheetContentProps {
    /** Adds a header with a close button. */
    title?: string;
    /** Stays visible while the content scrolls. */
    footer?: ReactNode;
    onClose(): void;
}

/** When `children` overflow, a hairline separates them from the header and the footer. */
export function SheetContent({
    title,
    footer,
    onClose,
    children,
}: PropsWithChildren<SheetContentProps>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const divider = contentHeight - viewportHeight > 1 && <View style={styles.divider} />;

    return (
        <>
            {title !== undefined && (
                <>
                    <View style={styles.header}>
                        <Text
                            role="heading"
                            preset={isStacked ? 'heading' : 'title'}
                            style={styles.title}
                        >
                            {title}
                        </Text>
                        <IconButton
                            icon="close"
                            tone="muted"
                            label={t('common.close')}
                            onPress={onClose}
                        />
                    </View>
                    {divider}
                </>
            )}
            <ScrollView
                alwaysBounceVertical={false}
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                contentContainerStyle={styles.content}
            >
                {children}
            </ScrollView>
            {footer && (
                <>
                    {divider}
                    <View style={styles.footer}>{footer}</View>
                </>
            )}
        </>
    );
}
