import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdConsent } from '../../providers/AdProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useSetting } from '../../providers/useSetting';
import { ListCard } from '../Card/ListCard';
import { EmptyState } from '../EmptyState/EmptyState';
import { RadioRow } from '../RadioRow/RadioRow';
import { StackScreen } from '../Screen/StackScreen';
import { Text } from '../Text/Text';
import { styles } from './style';

export function AdSettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const { adSlot } = useServices();
    const [, saveConsent] = useSetting('adConsent');
    const isPersonalized = useAdConsent() === 'granted';
    return (
        <StackScreen title={t('ads.personalized')}>
            <View style={styles.content}>
                <EmptyState
                    icon="shield-account-outline"
                    title={t('ads.onDeviceTitle')}
                    message={t('ads.onDeviceMessage')}
                />
                <ListCard role="radiogroup" aria-label={t('ads.personalized')}>
                    <RadioRow
                        title={t('ads.on')}
                        subtitle={t('ads.onHint')}
                        isSelected={isPersonalized}
                        onPress={() => saveConsent('granted')}
                    />
                    <RadioRow
                        title={t('ads.off')}
                        subtitle={t('ads.offHint')}
                        isSelected={!isPersonalized}
                        onPress={() => saveConsent('denied')}
                    />
                </ListCard>
                {adSlot.consent === 'not_applicable' && (
                    <Text preset="caption" color="textSecondary" align="center">
                        {t('ads.noAds')}
                    </Text>
                )}
            </View>
        </StackScreen>
    );
}
