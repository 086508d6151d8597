import type { ReactNode } from 'react';
import { AdSettingsScreen } from '../components/AdSettingsScreen/AdSettingsScreen';
import { DataSourcesScreen } from '../components/DataSourcesScreen/DataSourcesScreen';
import { ImportReportScreen } from '../components/ImportReportScreen/ImportReportScreen';
import { LanguagePickerScreen } from '../components/LanguagePickerScreen/LanguagePickerScreen';
import { PrivacyScreen } from '../components/PrivacyScreen/PrivacyScreen';
import type { ImportReport } from '../domain/importReport';
import { Stack } from './Stack';

export type SettingsRoutes = {
    LanguagePicker: undefined;
    ImportReport: { report: ImportReport };
    DataSources: undefined;
    Privacy: undefined;
    AdSettings: undefined;
};

export function renderSettingsScreens(): ReactNode {
    return (
        <>
            <Stack.Screen name="LanguagePicker" getComponent={() => LanguagePickerScreen} />
            <Stack.Screen name="ImportReport" getComponent={() => ImportReportScreen} />
            <Stack.Screen name="DataSources" getComponent={() => DataSourcesScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="AdSettings" getComponent={() => AdSettingsScreen} />
        </>
    );
}
