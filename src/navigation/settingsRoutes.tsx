import type { ReactNode } from 'react';

export type SettingsRoutes = { LanguagePicker: undefined };

export function renderSettingsScreens(): ReactNode {
    return null;
}
