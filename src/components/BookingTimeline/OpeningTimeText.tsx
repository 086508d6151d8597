import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { OpeningStatus } from '../../domain/bookingStatus';
import { isOpeningBooked } from '../../domain/computedBookings';
import { Text } from '../Text/Text';
import { useBookingText } from './useBookingText';

interface OpeningTimeTextProps {
    opening: BookingOpening;
    status: OpeningStatus;
}

/** The opening time of an upcoming window, and the closing time of any other that has one. */
export function OpeningTimeText({ opening, status }: OpeningTimeTextProps): ReactNode {
    const { t } = useTranslation();
    const { formatOpeningTime, formatClosingTime } = useBookingText();
    const time = status === 'upcoming' ? formatOpeningTime(opening) : formatClosingTime(opening);
    if (time === null || isOpeningBooked(opening)) {
        return null;
    }
    return (
        <Text preset="caption" color="textSecondary">
            {status === 'open' ? t('booking.status.closesOn', { date: time }) : time}
        </Text>
    );
}
