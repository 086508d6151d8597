import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOOTER_PADDING, useStyles } from './style';

/** A bottom bar that moves with the keyboard. */
export function FormFooter({
    onLayout,
    children,
}: Pick<ViewProps, 'onLayout' | 'children'>): ReactNode {
    const styles = useStyles();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);
    return (
        <KeyboardStickyView
            offset={{ opened: paddingBottom - FOOTER_PADDING }}
            onLayout={onLayout}
            style={[styles.footer, { paddingBottom }]}
        >
            <View style={styles.footerContent}>{children}</View>
        </KeyboardStickyView>
    );
}
