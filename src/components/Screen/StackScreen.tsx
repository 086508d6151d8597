import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../theme/layout';
import { CompactHeader, type CompactHeaderProps } from './CompactHeader';
import { useStyles } from './style';

/** A pushed screen whose content scrolls below a `CompactHeader`. */
export function StackScreen({
    children,
    ...headerProps
}: PropsWithChildren<CompactHeaderProps>): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.screen}>
            <CompactHeader {...headerProps} />
            <ScrollView
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.content,
                    { paddingBottom: insets.bottom + SCREEN_MARGIN },
                ]}
            >
                {children}
            </ScrollView>
        </View>
    );
}
