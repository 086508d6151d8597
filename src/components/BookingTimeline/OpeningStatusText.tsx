import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { OpeningStatus } from '../../domain/bookingStatus';
import { isOpeningBooked } from '../../domain/computedBookings';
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
    preset: 'caption' | 'headline';
}

export function OpeningStatusText({ opening, status, preset }: OpeningStatusTextProps): ReactNode {
    const { t } = useTranslation();
    const { formatStatus } = useBookingText();

    function getAppearance(): { label: string; color: ColorName } {
        if (isOpeningBooked(opening)) {
            return { label: t('booking.status.booked'), color: 'positiveText' };
        }
        // The label of an open sale could be read as the status of the campground.
        if (opening.rule.isClosed && status === 'open') {
            return { label: t('booking.closedWhenChecked'), color: 'textSecondary' };
        }
        return { label: formatStatus(opening, status), color: STATUS_COLORS[status] };
    }

    const { label, color } = getAppearance();
    return (
        <Text preset={preset} color={color} isBold={color === 'positiveText'}>
            {label}
        </Text>
    );
}
