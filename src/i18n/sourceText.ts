import { getYear, type LocalDate } from '../domain/dates';
import type { Formatter } from './formatter';

/** "Checked Dec 26, 2026", followed by `sourceYear` when that is an earlier year. */
export function formatSourceCheck(
    { checkedOn, sourceYear }: { checkedOn: LocalDate; sourceYear?: number },
    { t, formatDate, joinFacts }: Formatter,
): string {
    const isSourceOlder = sourceYear !== undefined && sourceYear < getYear(checkedOn);
    return joinFacts(
        t('booking.checkedOn', { date: formatDate(checkedOn) }),
        isSourceOlder && t('booking.sourceYear', { year: sourceYear }),
    );
}
