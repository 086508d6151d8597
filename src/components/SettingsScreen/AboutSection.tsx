import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATALOG_META } from '../../catalog/meta';
import { useAppNavigation } from '../../navigation/routes';
import { useAdConsent } from '../../providers/AdProvider';
import { ListCard } from '../Card/ListCard';
import { CompanionBookCard } from '../CompanionBookCard/CompanionBookCard';
import { ListRow } from '../ListRow/ListRow';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { styles } from './style';

export function AboutSection(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const adConsent = useAdConsent();
    return (
        <>
            <SectionHeader title={t('settings.about')} />
            <CompanionBookCard />
            <ListCard style={styles.aboutCard}>
                <ListRow
                    icon="database-outline"
                    title={t('dataSources.title')}
                    subtitle={t('dataSources.hint')}
                    onPress={() => navigation.navigate('DataSources')}
                />
                <ListRow
                    icon="lock-outline"
                    title={t('privacy.title')}
                    subtitle={t('privacy.hint')}
                    onPress={() => navigation.navigate('Privacy')}
                />
                <ListRow
                    icon="shield-account-outline"
                    title={t('ads.personalized')}
                    value={adConsent === 'granted' ? t('ads.on') : t('ads.off')}
                    onPress={() => navigation.navigate('AdSettings')}
                />
                <ListRow
                    icon="update"
                    title={t('settings.contentVersion')}
                    value={CATALOG_META.contentVersion}
                />
            </ListCard>
        </>
    );
}
