import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { MAP } from '../../catalog/map';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectEarnedParkIds, selectProgress } from '../../store/visits.selectors';
import { BadgeMosaic } from '../BadgeMosaic/BadgeMosaic';
import { ContourLines } from '../ContourLines/ContourLines';
import { ParkMap } from '../ParkMap/ParkMap';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { Text } from '../Text/Text';
import { Wordmark } from '../Wordmark/Wordmark';
import { ScaleToFit } from './ScaleToFit';
import { PICTURE_PADDING, PICTURE_SIZE, useStyles } from './style';

const RING_SIZE = 84;
const MAP_LABEL_HEIGHT = 20;
const MAX_MOSAIC_HEIGHT = 210;
/** A single badge at the full mosaic height would be as large as the map. */
const SINGLE_BADGE_HEIGHT = 176;

export function PassportPicture({ ref }: { ref: Ref<View> }): ReactNode {
    const { t, formatPercent } = useFormatter();
    const styles = useStyles();
    const progress = useAppSelector(selectProgress);
    const parkIds = useAppSelector(selectEarnedParkIds);
    const { visitCount, parkCount, fraction } = progress;

    return (
        // Android can capture a view only when it is not collapsed into its parent.
        <View ref={ref} collapsable={false} style={styles.picture}>
            <View style={styles.pictureHeader}>
                <ContourLines />
                <View style={styles.pictureTitle}>
                    <Text preset="overline" color="brandHighlight">
                        {t('sharePassport.pictureTitle')}
                    </Text>
                    <Text preset="countdown" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
                        {t('passport.progress', { visitCount, parkCount })}
                    </Text>
                    <Text color="onBrandMuted">{t('sharePassport.pictureCaption')}</Text>
                </View>
                <ProgressRing progress={progress} size={RING_SIZE}>
                    <Text preset="headline" color="onBrand" isBold>
                        {formatPercent(fraction)}
                    </Text>
                </ProgressRing>
            </View>
            <View style={styles.mapArea}>
                <ScaleToFit width={MAP.width} height={MAP.height + MAP_LABEL_HEIGHT}>
                    <ParkMap />
                </ScaleToFit>
            </View>
            <View style={styles.badges}>
                <BadgeMosaic
                    parkIds={parkIds}
                    maxWidth={PICTURE_SIZE.width - 2 * PICTURE_PADDING}
                    maxHeight={visitCount === 1 ? SINGLE_BADGE_HEIGHT : MAX_MOSAIC_HEIGHT}
                />
            </View>
            <Wordmark style={styles.wordmark} />
        </View>
    );
}
