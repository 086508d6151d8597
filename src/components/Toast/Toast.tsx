import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { TOAST_BOTTOM_OFFSET, useStyles } from './style';

const TOAST_DURATION_MS = 5000;

export interface ToastMessage {
    kind: 'success' | 'error';
    title: string;
    detail?: string;
    /** A toast with an action stays until it is dismissed. */
    action?: { label: string; onPress(): void };
}

interface ToastProps {
    message: ToastMessage;
    onDismiss(): void;
}

export function Toast({ message, onDismiss }: ToastProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const { kind, title, detail, action } = message;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(
            [message.title, message.detail].filter(Boolean).join('\n'),
        );
        if (!message.action) {
            const timer = setTimeout(onDismiss, TOAST_DURATION_MS);
            return () => clearTimeout(timer);
        }
    }, [message, onDismiss]);

    function runAction(): void {
        onDismiss();
        action?.onPress();
    }

    return (
        <KeyboardStickyView
            pointerEvents="box-none"
            offset={{ opened: insets.bottom }}
            style={[styles.container, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}
        >
            <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
                {kind === 'error' ? (
                    <Icon name="alert-circle" size={22} color="toastError" />
                ) : (
                    <Icon name="check-circle" size={22} color="brandHighlight" />
                )}
                <View style={styles.body}>
                    <ScrollView
                        alwaysBounceVertical={false}
                        style={[styles.text, { maxHeight: height / 2 }]}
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
                        <Touchable onPress={runAction} style={styles.button}>
                            <Text preset="label" color="brandHighlight">
                                {action.label}
                            </Text>
                        </Touchable>
                    )}
                </View>
                <Touchable
                    aria-label={t('common.dismiss')}
                    onPress={onDismiss}
                    style={styles.button}
                >
                    <Icon name="close" color="onBrandMuted" />
                </Touchable>
            </Animated.View>
        </KeyboardStickyView>
    );
}
