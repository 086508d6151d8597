import { setStringAsync } from 'expo-clipboard';
import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, Linking, Share } from 'react-native';
import type { HapticKind, System } from '../system.service';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
    selection: () => selectionAsync(),
    impact: () => impactAsync(ImpactFeedbackStyle.Light),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceSystem(logError: (error: unknown) => void): System {
    return {
        hideSplashScreen: () => hide(),
        setColorScheme(theme) {
            Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
        },
        playHaptic(kind) {
            HAPTIC_PLAYERS[kind]().catch(logError);
        },
        moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
        async copyText(text) {
            await setStringAsync(text);
        },
        async shareText(text) {
            await Share.share({ message: text });
        },
        openUrl: (url) => Linking.openURL(url),
        openSettings: () => Linking.openSettings(),
    };
}
