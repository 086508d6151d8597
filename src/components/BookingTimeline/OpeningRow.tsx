import type { ReactNode } from 'react';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { TimelineRow } from '../../domain/bookingTimeline';
import { isOpeningBooked } from '../../domain/computedBookings';
import { useFormatter } from '../../store/hooks';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { ClosureNote } from './ClosureNote';
import { GroupMembers } from './GroupMembers';
import { OpeningAction } from './OpeningAction';
import { OpeningPanel } from './OpeningPanel';
import { OpeningStatusText } from './OpeningStatusText';
import { OpeningTimeText } from './OpeningTimeText';
import { RowSourceLink } from './RowSourceLink';
import { TimelineItem } from './TimelineItem';
import type { NodeKind } from './TimelineNode';
import type { BookingActions } from './useBookingActions';
import { useBookingText } from './useBookingText';

interface OpeningRowProps {
    row: TimelineRow;
    isFeatured: boolean;
    isLast: boolean;
    actions: BookingActions;
    onShowDetails(opening: BookingOpening): void;
}

export function OpeningRow({ row, isFeatured, isLast, ...handlers }: OpeningRowProps): ReactNode {
    const { t, formatDate, joinFacts } = useFormatter();
    const { formatTitle, formatCountdown, formatReleaseKind } = useBookingText();
    const { opening, status } = row;
    const isExpanded = isFeatured && !isOpeningBooked(opening);
    const facts = joinFacts(
        opening.tripDayIndex !== null &&
            t('booking.forDay', { date: formatDate(opening.arrivalDate, 'weekdayDayMonth') }),
        opening.isLaterRelease && formatReleaseKind(opening),
    );

    return (
        <TimelineItem
            nodeKind={isExpanded ? 'featured' : getNodeKind(row)}
            isLast={isLast}
            title={formatTitle(opening)}
            caption={
                (!isExpanded || facts !== '') && (
                    <Text preset="caption" color="textSecondary">
                        {!isExpanded && (
                            <OpeningStatusText preset="caption" opening={opening} status={status} />
                        )}
                        {!isExpanded && facts !== '' && ' · '}
                        {facts}
                    </Text>
                )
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
            {isExpanded && <OpeningPanel opening={opening} {...handlers} />}
            <RowSourceLink rule={opening.rule} actions={handlers.actions} />
            {row.otherOpenings.length > 0 && <GroupMembers row={row} {...handlers} />}
        </TimelineItem>
    );
}

function getNodeKind({ opening, status }: TimelineRow): NodeKind {
    if (isOpeningBooked(opening)) {
        return 'booked';
    }
    return opening.rule.isClosed ? 'closed' : status;
}
