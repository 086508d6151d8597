import type { ReactNode } from 'react';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { TimelineRow } from '../../domain/bookingTimeline';
import { isOpeningBooked } from '../../domain/computedBookings';
import { Pill } from '../Pill/Pill';
import { ClosureNote } from './ClosureNote';
import { GroupMembers } from './GroupMembers';
import { OpeningAction } from './OpeningAction';
import { OpeningCaption } from './OpeningCaption';
import { OpeningPanel } from './OpeningPanel';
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
    const { formatTitle, formatCountdown } = useBookingText();
    const { opening, status } = row;
    const isExpanded = isFeatured && !isOpeningBooked(opening);

    return (
        <TimelineItem
            nodeKind={isExpanded ? 'featured' : getNodeKind(row)}
            isLast={isLast}
            title={formatTitle(opening)}
            caption={<OpeningCaption row={row} isExpanded={isExpanded} />}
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
            {row.otherOpenings.length > 0 && <GroupMembers row={row} {...handlers} />}
            <RowSourceLink rule={opening.rule} actions={handlers.actions} />
        </TimelineItem>
    );
}

function getNodeKind({ opening, status }: TimelineRow): NodeKind {
    if (isOpeningBooked(opening)) {
        return 'booked';
    }
    return opening.rule.isClosed ? 'closed' : status;
}
