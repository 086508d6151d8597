import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BookingWindow } from '../../domain/bookingWindows';
import { getZoneAbbreviation } from '../../domain/zoneAbbreviation';
import { convertToZone, getLocalDate, getLocalTime, hasSameOffset } from '../../domain/zonedTime';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectTimeZone } from '../../store/locale.selectors';
import { Text } from '../Text/Text';
import { useStyles } from './style';
import { useBookingText } from './useBookingText';

/** The opening date, the device's time and the booking site's time. */
export function OpeningTimeCells({ window }: { window: BookingWindow }): ReactNode {
    const { t, formatDate, formatTime, joinFacts } = useFormatter();
    const { formatDay } = useBookingText();
    const styles = useStyles();
    const timeZone = useAppSelector(selectTimeZone);

    function listCells(): [label: string, value: string][] {
        const { opensAt, opensOn, isEstimate } = window;
        const dateLabel = t(isEstimate ? 'booking.time.expectedDate' : 'booking.time.date');
        if (!opensAt) {
            return [
                [dateLabel, formatDay(opensOn)],
                [t('booking.time.hour'), t('booking.time.unknown')],
            ];
        }
        const deviceTime = convertToZone(opensAt, timeZone);
        const deviceDate = getLocalDate(deviceTime);
        const zone = getZoneAbbreviation(opensAt);
        if (hasSameOffset(opensAt, timeZone)) {
            return [
                [dateLabel, formatDay(deviceDate)],
                [t('booking.time.yourTimeInZone', { zone }), formatTime(getLocalTime(deviceTime))],
            ];
        }
        const siteWeekday = deviceDate !== opensOn && formatDate(opensOn, 'weekday');
        return [
            [dateLabel, formatDay(deviceDate)],
            [t('booking.time.yourTime'), formatTime(getLocalTime(deviceTime))],
            [joinFacts(zone, siteWeekday), formatTime(getLocalTime(opensAt))],
        ];
    }

    return (
        <View style={styles.timeCellsClip}>
            <View style={styles.timeCells}>
                {listCells().map(([label, value]) => (
                    <View key={label} accessible style={styles.timeCell}>
                        <Text preset="caption" color="textSecondary">
                            {label}
                        </Text>
                        <Text preset="headline" isBold>
                            {value}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
