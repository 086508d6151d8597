import type { ReactNode } from 'react';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { TimelineRow } from '../../domain/bookingTimeline';
import { isOpeningBooked } from '../../domain/computedBookings';
import { useFormatter } from '../../store/hooks';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { ClosureNote } from './ClosureNote';
import { GroupMembers } from './GroupMembers';
import { NextOpeningPanel } from './NextOpeningPanel';
import { OpeningAction } from './OpeningAction';
import { OpeningStatusText } from './OpeningStatusText';
import { OpeningTimeText } from './OpeningTimeText';
import { TimelineItem } from './TimelineItem';
import type { BookingActions } from './useBookingActions';
import { useBookingText } from './useBookingText';

interface OpeningRowProps {
    row: TimelineRow;
    isNext: boolean;
    isLast: boolean;
    actions: BookingActions;
    onShowDetails(opening: BookingOpening): void;
}

export function OpeningRow({ row, isNext, isLast, ...handlers }: OpeningRowProps): ReactNode {
    const { t, formatDate, joinFacts } = useFormatter();
    const { formatTitle, formatCountdown, formatReleaseKind } = useBookingText();
    const { opening, status } = row;
    const isBooked = isOpeningBooked(opening);
    const isExpanded = isNext && !isBooked;
    const pendingNodeKind = isNext ? 'next' : status;
    const facts = joinFacts(
        opening.tripDayIndex !== null &&
            t('booking.forDay', { date: formatDate(opening.arrivalDate, 'weekdayDayMonth') }),
        opening.isLaterRelease && formatReleaseKind(opening),
    );

    return (
        <TimelineItem
            nodeKind={isBooked ? 'booked' : pendingNodeKind}
            isLast={isLast}
            title={formatTitle(opening)}
            captions={
                <>
                    {!isExpanded && (
                        <OpeningStatusText preset="caption" opening={opening} status={status} />
                    )}
                    {facts !== '' && (
                        <Text preset="caption" color="textSecondary">
                            {facts}
                        </Text>
                    )}
                </>
            }
            time={!isExpanded && <OpeningTimeText opening={opening} status={status} />}
            trailing={
                isExpanded ? (
                    <Pill tone="attention" label={formatCountdown(opening)} />
                ) : (
                    <OpeningAction opening={opening} status={status} {...handlers} />
                )
            }
            onPress={() => handlers.onShowDetails(opening)}
        >
            {opening.rule.isClosed && <ClosureNote rule={opening.rule} />}
            {isExpanded && <NextOpeningPanel opening={opening} {...handlers} />}
            {row.otherOpenings.length > 0 && <GroupMembers row={row} {...handlers} />}
        </TimelineItem>
    );
}
