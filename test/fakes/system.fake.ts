import type { HapticKind, System } from '../../src/services/system.service';

export class FakeSystem implements System {
    isSplashScreenVisible = true;
    colorScheme = 'system';
    clipboardText = '';
    settingsOpenCount = 0;
    readonly haptics: HapticKind[] = [];
    readonly sharedTexts: string[] = [];
    readonly openedUrls: string[] = [];

    hideSplashScreen(): void {
        this.isSplashScreenVisible = false;
    }

    setColorScheme(colorScheme: string): void {
        this.colorScheme = colorScheme;
    }

    playHaptic(kind: HapticKind): void {
        this.haptics.push(kind);
    }

    moveScreenReaderFocus(): void {}

    async copyText(text: string): Promise<void> {
        this.clipboardText = text;
    }

    async shareText(text: string): Promise<void> {
        this.sharedTexts.push(text);
    }

    async openUrl(url: string): Promise<void> {
        this.openedUrls.push(url);
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount += 1;
    }
}
