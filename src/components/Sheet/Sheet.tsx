import {
    BottomSheetModal,
    BottomSheetView,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
    useCallback,
    useEffect,
    useLayoutEffect,
    useRef,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../providers/ServicesProvider';
import { useSheetRegistration } from '../../providers/SheetProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { getSideMargin } from '../../theme/layout';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetBackdrop, SheetHandle } from './SheetParts';
import { SHEET_PADDING, useStyles } from './style';

const SPRING = { damping: 26, stiffness: 280, mass: 1, overshootClamping: true };
/** The handle plus a margin that keeps the backdrop reachable. */
const RESERVED_HEIGHT = 48;

interface SheetProps extends SheetContentProps {
    /** Drawn behind the content and the handle. */
    decoration?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal below
 * `SheetProvider`, so they cannot read the context of the screen, such as its route or form.
 */
export function Sheet({
    title,
    footer,
    decoration,
    onClose,
    children,
}: PropsWithChildren<SheetProps>): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const modalRef = useRef<BottomSheetModal>(null);
    const dialogRef = useRef<View>(null);
    const { system } = useServices();
    const showToast = useShowToast();
    useSheetRegistration();

    useEffect(() => {
        Keyboard.dismiss();
        // An earlier toast would cover the sheet.
        showToast(null);
        modalRef.current?.present();
    }, [showToast]);

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    // Without a dismissal, a modal that unmounts before it has started to open stays on screen.
    useLayoutEffect(() => {
        const modal = modalRef.current;
        return () => modal?.dismiss();
    }, []);

    function focusOpenedDialog(snapIndex: number): void {
        if (snapIndex === 0 && dialogRef.current) {
            system.moveScreenReaderFocus(dialogRef.current);
        }
    }

    // The modal also reports the dismissal that follows an unmount. By then `onClose` could close
    // the sheet that replaced this one.
    function reportDismissal(): void {
        if (modalRef.current) {
            onClose();
        }
    }

    const renderBackground = useCallback(
        ({ style }: BottomSheetBackgroundProps) => <View style={style}>{decoration}</View>,
        [decoration],
    );

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            stackBehavior="push"
            enableContentPanningGesture={false}
            animationConfigs={SPRING}
            backdropComponent={SheetBackdrop}
            handleComponent={SheetHandle}
            backgroundComponent={renderBackground}
            onChange={focusOpenedDialog}
            onDismiss={reportDismissal}
            style={{ marginHorizontal: getSideMargin(width) }}
            backgroundStyle={styles.background}
        >
            <BottomSheetView>
                <View
                    ref={dialogRef}
                    collapsable={false}
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                    style={{
                        maxHeight: height - insets.top - RESERVED_HEIGHT,
                        paddingBottom: Math.max(insets.bottom, SHEET_PADDING),
                    }}
                >
                    <SheetContent title={title} footer={footer} onClose={onClose}>
                        {children}
                    </SheetContent>
                </View>
            </BottomSheetView>
        </BottomSheetModal>
    );
}
