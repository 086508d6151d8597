import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../store/hooks';
import { getHitSlop, TAB_BAR_HEIGHT } from '../../theme/layout';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { ACTION_HEIGHT, useStyles } from './style';
import { useToastDismissal } from './useToastDismissal';

const BOTTOM_BAR_GAP = 12;
/** The part of the window above the bottom bar that the text can fill before it scrolls. */
const MAX_TEXT_HEIGHT_FRACTION = 0.75;
const ICONS = {
    success: { name: 'check-circle', color: 'brandHighlight' },
    error: { name: 'alert-circle', color: 'toastError' },
} as const;

export interface ToastMessage {
    kind: 'success' | 'error';
    title: string;
    detail?: string;
    /** A toast with an action stays until it is dismissed or its screen loses focus. */
    action?: { label: string; onPress(): void };
}

interface ToastProps {
    message: ToastMessage;
    /** The height of the focused screen's footer, including the bottom inset, or 0. */
    footerHeight: number;
    onDismiss(): void;
}

export function Toast({ message, footerHeight, onDismiss }: ToastProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const keyboardHeight = useKeyboardState((state) => state.height);
    const isLargeText = useIsLargeText();
    const { kind, title, detail, action } = message;
    const bottomBarHeight = Math.max(footerHeight, insets.bottom + TAB_BAR_HEIGHT);
    const maxTextHeight = (height - keyboardHeight - bottomBarHeight) * MAX_TEXT_HEIGHT_FRACTION;
    useToastDismissal(message, onDismiss);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(
            [message.title, message.detail].filter(Boolean).join('\n'),
        );
    }, [message]);

    function runAction(): void {
        onDismiss();
        action?.onPress();
    }

    return (
        <KeyboardStickyView
            testID="toast"
            pointerEvents="box-none"
            offset={{ opened: Math.max(0, insets.bottom - BOTTOM_BAR_GAP) }}
            style={[styles.container, { bottom: bottomBarHeight + BOTTOM_BAR_GAP }]}
        >
            <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
                {!isLargeText && <Icon {...ICONS[kind]} size={22} />}
                <View style={[styles.body, !isLargeText && styles.bodyBesideIcon]}>
                    <ScrollView
                        alwaysBounceVertical={false}
                        style={[styles.text, { maxHeight: maxTextHeight }]}
                    >
                        <View accessible role="alert">
                            <Text preset="label" color="onBrand">
                                {title}
                            </Text>
                            {detail ? (
                                <Text preset="caption" color="onBrandMuted">
                                    {detail}
                                </Text>
                            ) : null}
                        </View>
                    </ScrollView>
                    {action && (
                        <Touchable
                            hitSlop={getHitSlop(ACTION_HEIGHT)}
                            onPress={runAction}
                            style={styles.actionButton}
                        >
                            <Text preset="label" color="brandHighlight">
                                {action.label}
                            </Text>
                        </Touchable>
                    )}
                </View>
                <Touchable
                    aria-label={t('common.dismiss')}
                    onPress={onDismiss}
                    style={styles.closeButton}
                >
                    <Icon name="close" color="onBrandMuted" />
                </Touchable>
            </Animated.View>
        </KeyboardStickyView>
    );
}
