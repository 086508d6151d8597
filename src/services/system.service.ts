import type { View } from 'react-native';
import type { Settings } from '../domain/settings';

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface System {
    hideSplashScreen(): void;
    /** Makes native dialogs and pickers follow the app's theme. */
    setColorScheme(theme: Settings['theme']): void;
    playHaptic(kind: HapticKind): void;
    moveScreenReaderFocus(view: View): void;
    copyText(text: string): Promise<void>;
    shareText(text: string): Promise<void>;
    /** Opens `url` in another app. */
    openUrl(url: string): Promise<void>;
    /** Opens this app's page in the system settings. */
    openSettings(): Promise<void>;
}
