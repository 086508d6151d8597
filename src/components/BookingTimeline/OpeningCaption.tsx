import type { ReactNode } from 'react';
import type { TimelineRow } from '../../domain/bookingTimeline';
import { useFormatter } from '../../store/hooks';
import { Text } from '../Text/Text';
import { OpeningStatusText } from './OpeningStatusText';

interface OpeningCaptionProps {
    row: TimelineRow;
    /** An expanded row shows its status in its panel instead. */
    isExpanded: boolean;
}

export function OpeningCaption({
    row: { opening, status },
    isExpanded,
}: OpeningCaptionProps): ReactNode {
    const { t, formatDate } = useFormatter();
    const dayText =
        opening.tripDayIndex !== null &&
        t('booking.forDay', { date: formatDate(opening.arrivalDate, 'weekdayDayMonth') });
    return (
        <>
            {opening.isLaterRelease && (
                <Text preset="caption" color="textSecondary">
                    {t('booking.release.laterSale')}
                </Text>
            )}
            {isExpanded && dayText && (
                <Text preset="caption" color="textSecondary">
                    {dayText}
                </Text>
            )}
            {!isExpanded && (
                <Text preset="caption" color="textSecondary">
                    <OpeningStatusText preset="caption" opening={opening} status={status} />
                    {dayText && ` · ${dayText}`}
                </Text>
            )}
        </>
    );
}
