import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Park } from '../../domain/park';
import type { ParkFeature } from '../../domain/parkSearchIndex';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { ParkImage } from '../ParkImage/ParkImage';
import { ReservationBadge } from '../ReservationBadge/ReservationBadge';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface ParkCardProps {
    park: Park;
    match?: ParkFeature;
    /** `grid` and `wide` have the picture above the text, `horizontal` beside it. */
    layout: 'grid' | 'wide' | 'horizontal';
    hasBestMonths?: boolean;
}

/** Opens the park. Each card reads its own visit, so marking a park renders only that card. */
export const ParkCard = memo(function ParkCard({
    park,
    match,
    layout,
    hasBestMonths,
}: ParkCardProps): ReactNode {
    const { t, formatList, formatMonthRanges, formatStates } = useFormatter();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isVisited = useAppSelector((state) => park.id in state.visits);

    const isHorizontal = layout === 'horizontal';
    const { status, year } = park.reservation;
    const statesText = formatStates(park.states);
    const matchText = match && t(`parks.matches.${match.kind}`, { name: match.name });
    const bestMonthsText =
        hasBestMonths && t('parks.bestMonths', { months: formatMonthRanges(park.bestMonths) });
    const labelParts = [
        park.name,
        statesText,
        matchText,
        bestMonthsText,
        isVisited && t('parks.visited'),
        t('parks.reservationStatus', { status: t(`reservationStatus.${status}`, { year }) }),
    ];

    return (
        <Touchable
            aria-label={formatList(labelParts.filter((part) => typeof part === 'string'))}
            onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
            style={[styles.card, isHorizontal && styles.horizontalCard]}
        >
            <View style={styles[`${layout}Picture`]}>
                <ParkImage parkId={park.id} size="card" style={StyleSheet.absoluteFill} />
                {isVisited && (
                    <View style={styles.checkmark}>
                        <Icon name="check-bold" size={15} color="onBrand" />
                    </View>
                )}
            </View>
            <View style={isHorizontal ? styles.horizontalBody : styles.body}>
                <Text preset={isHorizontal ? 'heading' : 'headline'}>{park.name}</Text>
                <Text preset="caption" color="textSecondary">
                    {statesText}
                </Text>
                {matchText ? (
                    <Text preset="micro" color="positiveText" style={styles.detail}>
                        {matchText}
                    </Text>
                ) : null}
                {bestMonthsText ? (
                    <Text preset="caption" color="textSecondary" style={styles.detail}>
                        {bestMonthsText}
                    </Text>
                ) : null}
                <View style={styles.badge}>
                    <ReservationBadge reservation={park.reservation} />
                </View>
            </View>
        </Touchable>
    );
});
