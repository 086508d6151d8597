import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { AdConsentPrompt } from './AdConsentPrompt';
import { useStyles } from './style';
import { useDisplayedAd } from './useDisplayedAd';

/**
 * Takes no space without an ad. A screen has at most one. An editor, a sheet and a screen opened
 * from a reminder have none.
 */
export function AdBanner({ parkId }: { parkId?: string }): ReactNode {
    const { t, joinFacts } = useFormatter();
    const { adSlot } = useServices();
    const { openUrl } = useSystemActions();
    const styles = useStyles();
    const ad = useDisplayedAd(parkId);
    if (!ad) {
        return null;
    }
    return (
        <>
            <Touchable
                role="link"
                aria-label={joinFacts(t('ads.label'), ad.advertiser, ad.altText)}
                onPress={() => openUrl(ad.url)}
                style={styles.card}
            >
                <View style={styles.content}>
                    <View style={styles.header}>
                        <Pill label={t('ads.label')} />
                        <Text preset="caption" color="textSecondary" style={styles.advertiser}>
                            {ad.advertiser}
                        </Text>
                        <Icon name="arrow-top-right" size={18} color="textSecondary" />
                    </View>
                    <View style={styles.creative}>{adSlot.render(ad)}</View>
                </View>
            </Touchable>
            <AdConsentPrompt />
        </>
    );
}
