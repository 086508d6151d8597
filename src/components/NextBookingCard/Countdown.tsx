import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countDaysBetween, MINUTES_PER_DAY, MS_PER_MINUTE } from '../../domain/dates';
import { getLocalDate, toEpochMs, type ZonedTime } from '../../domain/zonedTime';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectNowMs, selectToday } from '../../store/locale.selectors';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface CountdownProps {
    time: ZonedTime;
    /** When `false`, only the date of `time` is counted down to. */
    isHourKnown: boolean;
}

export function Countdown({ time, isHourKnown }: CountdownProps): ReactNode {
    const { t, formatNumber } = useFormatter();
    const styles = useStyles();
    const nowMs = useAppSelector(selectNowMs);
    const today = useAppSelector(selectToday);
    const minuteCount = Math.ceil((toEpochMs(time) - nowMs) / MS_PER_MINUTE);
    const dayCount = isHourKnown
        ? Math.floor(minuteCount / MINUTES_PER_DAY)
        : Math.max(countDaysBetween(today, getLocalDate(time)), 0);

    function renderCell(count: number, unit: string): ReactNode {
        return (
            <View style={styles.cell}>
                <Text preset="heading" color="onBrand">
                    {formatNumber(count)}
                </Text>
                <Text preset="micro" color="onBrandMuted">
                    {unit}
                </Text>
            </View>
        );
    }

    return (
        <View style={styles.cells}>
            {renderCell(dayCount, t('booking.next.days', { count: dayCount }))}
            {isHourKnown && renderCell(Math.floor(minuteCount / 60) % 24, t('booking.next.hours'))}
            {isHourKnown && renderCell(minuteCount % 60, t('booking.next.minutes'))}
        </View>
    );
}
