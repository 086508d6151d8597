import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../Screen/TabScreen';

export function PassportScreen(): ReactNode {
    const { t } = useTranslation();
    return <TabScreen title={t('tabs.passport')} />;
}
