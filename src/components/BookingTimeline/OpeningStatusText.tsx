import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { OpeningStatus } from '../../domain/bookingStatus';
import { isOpeningBooked } from '../../domain/computedBookings';
import type { ColorName } from '../../theme/colors';
import { Text } from '../Text/Text';
import { useStyles } from './style';
import { useBookingText } from './useBookingText';

const STATUS_COLORS: Record<OpeningStatus, ColorName> = {
    upcoming: 'textPrimary',
    open: 'positiveText',
    closed: 'textSecondary',
};

interface OpeningStatusTextProps {
    opening: BookingOpening;
    status: OpeningStatus;
    preset: 'caption' | 'headline';
}

export function OpeningStatusText({ opening, status, preset }: OpeningStatusTextProps): ReactNode {
    const { t } = useTranslation();
    const { formatStatus } = useBookingText();
    const styles = useStyles();
    const isBooked = isOpeningBooked(opening);
    return (
        <Text
            isBold
            preset={preset}
            color={isBooked ? 'positiveText' : STATUS_COLORS[status]}
            style={styles.shrinkingText}
        >
            {isBooked ? t('booking.status.booked') : formatStatus(opening, status)}
        </Text>
    );
}
