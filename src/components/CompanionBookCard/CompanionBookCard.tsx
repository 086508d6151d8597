import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PARKS } from '../../catalog/parks';
import { useIsLargeText } from '../../store/hooks';
import { FeatureCard } from '../Card/FeatureCard';
import { Icon } from '../Icon/Icon';
import { ParkImage } from '../ParkImage/ParkImage';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function CompanionBookCard(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <FeatureCard style={[styles.card, !isLargeText && styles.horizontalCard]}>
            <BookIllustration />
            <View style={styles.text}>
                <Text preset="overline" color="brandHighlight">
                    {t('settings.bookOverline')}
                </Text>
                <Text preset="heading" color="onBrand">
                    {t('settings.bookTitle', { parkCount: PARKS.length })}
                </Text>
                <Text preset="caption" color="onBrandMuted">
                    {t('settings.bookMessage')}
                </Text>
            </View>
        </FeatureCard>
    );
}

/** A generic book. It does not depict the printed cover. */
function BookIllustration(): ReactNode {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.book}>
            <View style={styles.cover}>
                <View style={styles.coverBand}>
                    <Icon name="pine-tree-variant" size={13} color="brandSurface" />
                    <Icon name="pine-tree-variant" size={18} color="brandSurface" />
                    <Icon name="pine-tree-variant" size={13} color="brandSurface" />
                </View>
                <ParkImage parkId="grte" size="thumbnail" style={styles.coverPicture} />
                <View style={styles.spine} />
            </View>
        </View>
    );
}
