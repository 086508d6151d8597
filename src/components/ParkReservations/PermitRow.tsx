import type { ReactNode } from 'react';
import { getBookingRule } from '../../catalog/bookingRules';
import type { ParkReservation } from '../../domain/park';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { Prose } from '../Prose/Prose';
import { NoteRow } from './NoteRow';

export function PermitRow({
    permit,
}: {
    permit: ParkReservation['otherPermits'][number];
}): ReactNode {
    const openBrowser = useOpenBrowser();
    const { name, summary, bookingRuleId } = permit;
    const openBookingPage = bookingRuleId
        ? () => openBrowser({ url: getBookingRule(bookingRuleId).url, title: name })
        : undefined;
    return (
        <NoteRow icon="ticket-outline" onPress={openBookingPage}>
            <Prose preset="label">{name}</Prose>
            <Prose preset="caption" color="textSecondary">
                {summary}
            </Prose>
        </NoteRow>
    );
}
