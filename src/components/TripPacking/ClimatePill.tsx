import { memo, type ReactNode } from 'react';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { getTripClimate } from '../../domain/tripClimate';
import { useFormatter } from '../../store/hooks';
import { Pill } from '../Pill/Pill';

export const ClimatePill = memo(function ClimatePill({ trip }: { trip: Trip }): ReactNode {
    const { t, directionMark, formatMonthRanges, formatTemperature, joinFacts } = useFormatter();
    const { months, highF, lowF } = getTripClimate(getPark(trip.parkId), trip);
    const temperatures = t('packing.temperatures', {
        high: formatTemperature(highF),
        low: `${directionMark}${formatTemperature(lowF)}`,
    });
    return (
        <Pill
            tone="warning"
            icon="thermometer"
            label={joinFacts(formatMonthRanges(months), temperatures)}
        />
    );
});
