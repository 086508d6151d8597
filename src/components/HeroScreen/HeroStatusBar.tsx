import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Makes the status bar light while its screen is focused. */
export function HeroStatusBar(): ReactNode {
    return useIsFocused() && <StatusBar style="light" />;
}
