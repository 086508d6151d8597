import { listRuleOpenings, type BookingOpening } from './bookingOpenings';
import type { BookingRule } from './bookingRule';
import { getEarliestOpeningTime, getOpeningStatus } from './bookingStatus';
import { isOpeningNeeded } from './bookingTimeline';
import type { LocalDate } from './dates';
import { isPendingBooking, type Reservation } from './reservation';
import type { Trip } from './trip';
import { compareZonedTimes, hasPassed, type ZonedTime } from './zonedTime';

interface BookingCandidate {
    trip: Trip;
    name: string;
    earliestTime: ZonedTime;
    /** Absent when the user typed the booking-opens time. */
    opening?: BookingOpening;
    reservation?: Reservation;
}

/** Returns what remains to book for `trip`: the openings of `rules`, and typed opening times. */
export function listBookingCandidates(
    trip: Trip,
    rules: BookingRule[],
    reservations: Reservation[],
    today: LocalDate,
): BookingCandidate[] {
    const computedCandidates = rules
        .flatMap((rule) => listRuleOpenings(rule, trip, reservations, today))
        .filter((opening) => isOpeningNeeded(opening, reservations))
        .map((opening) => ({
            trip,
            name: (opening.reservation ?? opening.rule).name,
            earliestTime: getEarliestOpeningTime(opening),
            opening,
            reservation: opening.reservation,
        }));
    const typedCandidates = reservations
        .filter(isPendingBooking)
        .filter((pending) => !computedCandidates.some(({ reservation }) => reservation === pending))
        .flatMap((reservation) => {
            const { name, opensAt } = reservation;
            return opensAt ? { trip, name, earliestTime: opensAt, reservation } : [];
        });
    return [...computedCandidates, ...typedCandidates];
}

/** Of candidates that open together, returns one that is marked to book, or else the first. */
export function findNextBooking(
    candidates: BookingCandidate[],
    nowMs: number,
): BookingCandidate | null {
    let nextBooking: BookingCandidate | null = null;
    for (const candidate of candidates) {
        if (isUpcoming(candidate, nowMs) && (!nextBooking || isPreferred(candidate, nextBooking))) {
            nextBooking = candidate;
        }
    }
    return nextBooking;
}

function isUpcoming({ opening, earliestTime }: BookingCandidate, nowMs: number): boolean {
    return opening
        ? getOpeningStatus(opening, nowMs) === 'upcoming'
        : !hasPassed(earliestTime, nowMs);
}

function isPreferred(candidate: BookingCandidate, other: BookingCandidate): boolean {
    const order = compareZonedTimes(candidate.earliestTime, other.earliestTime);
    return order === 0 ? Boolean(candidate.reservation && !other.reservation) : order < 0;
}
