import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupSection } from '../BackupSection/BackupSection';
import { Disclaimer } from '../Disclaimer/Disclaimer';
import { TabScreen } from '../Screen/TabScreen';
import { AboutSection } from './AboutSection';
import { AppearanceCard } from './AppearanceCard';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <TabScreen title={t('tabs.settings')}>
            <AppearanceCard />
            <RemindersSection />
            <BackupSection />
            <AboutSection />
            <Disclaimer />
        </TabScreen>
    );
}
