import type { BookingRelease } from './bookingRule';
import type { BookingWindow } from './bookingWindows';
import { addDays, type LocalDate } from './dates';
import { createZonedTime, hasPassed, type ZonedTime } from './zonedTime';

export type OpeningStatus = 'upcoming' | 'open' | 'closed';

/** The part of a `BookingOpening` that a stored reservation can also supply. */
export interface OpeningSchedule {
    window: Omit<BookingWindow, 'releaseId'>;
    release: Pick<BookingRelease, 'timeZone' | 'timeBasis'>;
}

/** A date whose hour is unknown has passed only when it has ended at the booking site. */
export function getOpeningStatus(opening: OpeningSchedule, nowMs: number): OpeningStatus {
    const { opensOn, opensAt, closesOn, closesAt } = opening.window;
    const getEndOfDay = (date: LocalDate): ZonedTime =>
        createZonedTime(addDays(date, 1), '00:00', opening.release.timeZone);

    if (!hasPassed(opensAt ?? getEndOfDay(opensOn), nowMs)) {
        return 'upcoming';
    }
    return closesOn && hasPassed(closesAt ?? getEndOfDay(closesOn), nowMs) ? 'closed' : 'open';
}

/** Returns the opening time, or the start of the opening date when the hour is unknown. */
export function getEarliestOpeningTime({ window, release }: OpeningSchedule): ZonedTime {
    return window.opensAt ?? createZonedTime(window.opensOn, '00:00', release.timeZone);
}
