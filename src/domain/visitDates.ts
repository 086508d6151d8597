import { compareIsoStrings, type PartialDate } from './dates';
import type { Visit } from './visit';

type VisitDates = Pick<Visit, 'visitedOn' | 'returnVisitDates'>;

/** `null` is a first visit whose date is unknown. A return visit always has a date. */
export type VisitDate = PartialDate | null;

/** Returns the date of the first visit, then those of the return visits. */
export function listVisitDates({ visitedOn, returnVisitDates }: VisitDates): VisitDate[] {
    return [visitedOn, ...returnVisitDates];
}

/** Drops duplicate and `null` entries. The earliest of the rest becomes `visitedOn`. */
export function combineVisitDates(dates: VisitDate[]): VisitDates {
    const [visitedOn = null, ...returnVisitDates] = sortKnownDates(dates);
    return { visitedOn, returnVisitDates };
}

export function addVisitDate(visit: VisitDates, date: PartialDate): VisitDates {
    return normalizeEditedDates([...listVisitDates(visit), date]);
}

export function replaceVisitDate(
    visit: VisitDates,
    previousDate: VisitDate,
    nextDate: VisitDate,
): VisitDates {
    return normalizeEditedDates([...listOtherDates(visit, previousDate), nextDate]);
}

export function removeVisitDate(visit: VisitDates, date: VisitDate): VisitDates {
    return normalizeEditedDates(listOtherDates(visit, date));
}

function listOtherDates(visit: VisitDates, excludedDate: VisitDate): VisitDate[] {
    return listVisitDates(visit).filter((date) => date !== excludedDate);
}

/** Keeps an undated first visit, so that a return visit never becomes the first. */
function normalizeEditedDates(dates: VisitDate[]): VisitDates {
    return dates.includes(null)
        ? { visitedOn: null, returnVisitDates: sortKnownDates(dates) }
        : combineVisitDates(dates);
}

function sortKnownDates(dates: VisitDate[]): PartialDate[] {
    return [...new Set(dates)].filter((date) => date !== null).sort(compareIsoStrings);
}
