import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Reservation } from '../../domain/reservation';
import type { Trip } from '../../domain/trip';
import { getBookingDate } from '../../domain/tripReservations';
import { getZoneAbbreviation } from '../../domain/zoneAbbreviation';
import { getLocalDate, getLocalTime, hasSameOffset, type ZonedTime } from '../../domain/zonedTime';
import { useAppSelector, useFormatter, useIsLargeText } from '../../store/hooks';
import { selectTimeZone } from '../../store/locale.selectors';
import { ContourLines } from '../ContourLines/ContourLines';
import { IconTile } from '../Icon/IconTile';
import { RESERVATION_TYPE_ICONS } from '../Icon/reservationTypeIcons';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface TicketHeaderProps {
    trip: Trip;
    reservation: Reservation;
    onPress(): void;
}

export function TicketHeader({ trip, reservation, onPress }: TicketHeaderProps): ReactNode {
    const { t, formatDate } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const isStacked = useIsStackedLayout();
    const { type, name, at } = reservation;
    const bookingDate = getBookingDate(reservation, trip);
    return (
        <View style={styles.headerBackground}>
            <ContourLines />
            <Touchable
                accessibilityHint={t('reservationTicket.editHint')}
                onPress={onPress}
                style={[styles.header, !isLargeText && styles.headerRow]}
            >
                {!isStacked && (
                    <IconTile icon={RESERVATION_TYPE_ICONS[type]} tone="highlight" size={44} />
                )}
                <View style={isLargeText ? styles.stackedName : styles.name}>
                    <Text preset="overline" color="brandHighlight">
                        {t(`reservationTypes.${type}`)}
                    </Text>
                    <Text preset="headline" color="onBrand">
                        {name}
                    </Text>
                    {bookingDate !== null && (
                        <Text preset="caption" color="onBrandMuted">
                            {t('booking.forDay', {
                                date: formatDate(bookingDate, 'weekdayDayMonth'),
                            })}
                        </Text>
                    )}
                </View>
                {at && <TicketTime time={at} align={isLargeText ? undefined : 'end'} />}
            </Touchable>
        </View>
    );
}

function TicketTime({ time, align }: { time: ZonedTime; align?: 'end' }): ReactNode {
    const { formatDate, formatTime } = useFormatter();
    const deviceTimeZone = useAppSelector(selectTimeZone);
    return (
        <View>
            <Text preset="caption" color="onBrandMuted" align={align}>
                {formatDate(getLocalDate(time), 'weekdayDayMonth')}
            </Text>
            <Text preset="heading" color="onBrand" align={align}>
                {formatTime(getLocalTime(time))}
            </Text>
            {!hasSameOffset(time, deviceTimeZone) && (
                <Text preset="micro" color="brandHighlight" align={align}>
                    {getZoneAbbreviation(time)}
                </Text>
            )}
        </View>
    );
}
