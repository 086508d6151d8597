import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterRegistration } from '../../providers/ToastProvider';
import { FOOTER_PADDING, useStyles } from './style';

interface FormFooterProps {
    onHeightChange?(height: number): void;
}

/** A bottom bar that moves with the keyboard. Toasts appear above it. */
export function FormFooter({
    onHeightChange,
    children,
}: PropsWithChildren<FormFooterProps>): ReactNode {
    const styles = useStyles();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);
    const [height, setHeight] = useState(0);
    useFooterRegistration(height);

    function updateHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        setHeight(layout.height);
        onHeightChange?.(layout.height);
    }

    return (
        <KeyboardStickyView
            offset={{ opened: paddingBottom - FOOTER_PADDING }}
            onLayout={updateHeight}
            style={[styles.footer, { paddingBottom }]}
        >
            <View style={styles.footerContent}>{children}</View>
        </KeyboardStickyView>
    );
}
