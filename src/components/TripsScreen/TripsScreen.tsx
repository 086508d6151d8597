import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../Screen/TabScreen';

export function TripsScreen(): ReactNode {
    const { t } = useTranslation();
    return <TabScreen title={t('tabs.trips')} />;
}
