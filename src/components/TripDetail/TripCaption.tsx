import type { ReactNode } from 'react';
import { getPark } from '../../catalog/parks';
import { countDaysBetween } from '../../domain/dates';
import type { Trip } from '../../domain/trip';
import { resolveTripTitle } from '../../domain/tripTitle';
import { formatTripStatus } from '../../i18n/tripText';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Text } from '../Text/Text';
import { useTextStyle } from '../Text/useTextStyle';
import { useVisitPromptStatus } from './useVisitPromptStatus';

export function TripCaption({ trip }: { trip: Trip }): ReactNode {
    const formatter = useFormatter();
    const today = useAppSelector(selectToday);
    const promptStatus = useVisitPromptStatus(trip);
    const daysUntilStart = countDaysBetween(today, trip.startDate);

    return (
        <>
            {daysUntilStart > 0 ? (
                <Countdown dayCount={daysUntilStart} />
            ) : (
                <Text preset="titleLarge" color="onBrand">
                    {promptStatus === 'visible'
                        ? formatter.t('tripDetail.welcomeBack')
                        : formatTripStatus(trip, today, formatter)}
                </Text>
            )}
            <Text role="heading" preset="headline" color="onBrand">
                {resolveTripTitle(trip.title, getPark(trip.parkId))}
            </Text>
        </>
    );
}

/** Enlarges the number wherever the translation has it. Some plural forms have no number. */
function Countdown({ dayCount }: { dayCount: number }): ReactNode {
    const { t, formatNumber } = useFormatter();
    const { lineHeight } = useTextStyle('countdown');
    const numberText = formatNumber(dayCount);
    const [prefix, suffix] = t('tripDetail.daysToGo', { count: dayCount }).split(numberText);
    return (
        <Text preset="heading" color="onBrand" style={{ lineHeight }}>
            {prefix}
            {suffix !== undefined && (
                <Text preset="countdown" color="onBrand">
                    {numberText}
                </Text>
            )}
            {suffix}
        </Text>
    );
}
