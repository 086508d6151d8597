import type { ReactNode } from 'react';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { OpeningStatus } from '../../domain/bookingStatus';
import { isOpeningBooked } from '../../domain/computedBookings';
import { useFormatter } from '../../store/hooks';
import type { ColorName } from '../../theme/colors';
import { Text } from '../Text/Text';
import { useBookingText } from './useBookingText';

const STATUS_COLORS: Record<OpeningStatus, ColorName> = {
    upcoming: 'textPrimary',
    open: 'positiveText',
    closed: 'textSecondary',
};

interface OpeningStatusTextProps {
    opening: BookingOpening;
    status: OpeningStatus;
}

/** The status, above the time at which the window opens or closes. */
export function OpeningStatusText({ opening, status }: OpeningStatusTextProps): ReactNode {
    const { t } = useFormatter();
    const { formatStatus, formatOpeningTime, formatClosingTime } = useBookingText();
    if (isOpeningBooked(opening)) {
        return (
            <Text preset="label" color="positiveText">
                {t('booking.status.booked')}
            </Text>
        );
    }

    const time = status === 'upcoming' ? formatOpeningTime(opening) : formatClosingTime(opening);
    return (
        <>
            <Text preset="label" color={STATUS_COLORS[status]}>
                {formatStatus(opening, status)}
            </Text>
            {time !== null && (
                <Text preset="caption" color="textSecondary">
                    {status === 'open' ? t('booking.status.closesOn', { date: time }) : time}
                </Text>
            )}
        </>
    );
}
