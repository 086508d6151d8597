import { listDayOpenings, listFirstOpenings, type BookingOpening } from './bookingOpenings';
import type { BookingRelease, BookingRule } from './bookingRule';
import { countDaysBetween, toInstant, type Instant } from './dates';
import type { ReminderOffsetMin } from './reminderOffsets';
import { planReminders } from './reminders';
import type { Reservation, ReservationType } from './reservation';
import { countTripDays, type Trip, type TripDates } from './trip';

// A computed booking is a reservation whose booking window derives from a booking rule.

const REMIND_ME_OFFSETS_MIN: ReminderOffsetMin[] = [1440, 15, 0];

export const RESERVATION_TYPE_BY_RULE_TYPE: Record<BookingRule['type'], ReservationType> = {
    campground: 'campsite',
    lodging: 'lodging',
    permit: 'permit',
    timed_entry: 'timed_entry',
    tour: 'tour',
    transport: 'other',
};

const NO_WINDOW_DATES = { opensOn: null, closesOn: null, closesAt: null, isEstimate: false };

/** The field values of a reservation that is not computed. */
export const NO_BOOKING_RULE = {
    bookingRuleId: null,
    releaseId: null,
    tripDayIndex: null,
    ...NO_WINDOW_DATES,
} satisfies Partial<Reservation>;

type ComputedFields = Pick<Reservation, keyof typeof NO_BOOKING_RULE | 'opensAt' | 'url'>;

export function createComputedBooking(
    opening: BookingOpening,
    id: string,
    now: Instant,
): Reservation {
    return {
        id,
        tripId: opening.trip.id,
        type: RESERVATION_TYPE_BY_RULE_TYPE[opening.rule.type],
        name: opening.rule.name,
        confirmation: '',
        at: null,
        reminderOffsetsMin: REMIND_ME_OFFSETS_MIN,
        notes: '',
        ...getComputedFields(opening),
        createdAt: now,
        updatedAt: now,
    };
}

/** Returns whether Remind me would schedule at least one reminder for `opening`. */
export function canRemind(opening: BookingOpening, nowMs: number, deviceTimeZone: string): boolean {
    const draft = createComputedBooking(opening, 'draft', toInstant(nowMs));
    return planReminders([draft], nowMs, deviceTimeZone, 1).length > 0;
}

export function hasConfirmation(reservation: Reservation): boolean {
    return reservation.confirmation.trim() !== '';
}

export function isOpeningBooked({ reservation }: BookingOpening): boolean {
    return reservation !== undefined && hasConfirmation(reservation);
}

/** Returns whether the user has entered anything in a reservation computed from `rule`. */
export function hasUserInput(reservation: Reservation, rule: BookingRule): boolean {
    const { name, confirmation, at, notes } = reservation;
    return name !== rule.name || confirmation !== '' || at !== null || notes !== '';
}

/** Returns whether `reservation` is still to book but its rule no longer applies to the trip. */
export function isPausedBooking(reservation: Reservation): boolean {
    const { bookingRuleId, opensOn } = reservation;
    return bookingRuleId !== null && opensOn === null && !hasConfirmation(reservation);
}

/** Returns `reservation` without its rule and its booking window. */
export function detachBooking(reservation: Reservation): Reservation {
    return { ...reservation, ...NO_BOOKING_RULE, opensAt: null };
}

/**
 * A booking moves with its trip from `previousDates`. A confirmed one-day booking keeps its calendar
 * date instead, and is detached when the trip no longer includes that date.
 */
export function moveBooking(
    reservation: Reservation,
    previousDates: TripDates,
    trip: Trip,
    parkRules: BookingRule[],
): Reservation {
    if (!hasConfirmation(reservation) || reservation.tripDayIndex === null) {
        return recomputeBooking(reservation, trip, parkRules);
    }
    const movedDayCount = countDaysBetween(previousDates.startDate, trip.startDate);
    const tripDayIndex = reservation.tripDayIndex - movedDayCount;
    return tripDayIndex >= 0 && tripDayIndex < countTripDays(trip)
        ? recomputeBooking({ ...reservation, tripDayIndex }, trip, parkRules)
        : detachBooking(reservation);
}

/**
 * Returns `reservation` with the window that `parkRules` give for `trip`. If they give none, it has
 * no window but keeps its rule, so that a later change of the trip can restore the window.
 */
export function recomputeBooking(
    reservation: Reservation,
    trip: Trip,
    parkRules: BookingRule[],
): Reservation {
    const { bookingRuleId, releaseId } = reservation;
    const lastDayIndex = countTripDays(trip) - 1;
    const tripDayIndex =
        reservation.tripDayIndex === null ? null : Math.min(reservation.tripDayIndex, lastDayIndex);
    const rule = parkRules.find(({ id }) => id === bookingRuleId);
    const opening = rule && findMatchingOpening(rule, trip, tripDayIndex, releaseId);
    return opening
        ? { ...reservation, ...getComputedFields(opening) }
        : { ...reservation, ...NO_WINDOW_DATES, opensAt: null, tripDayIndex };
}

/** Prefers the same release, then its counterpart for the new date, then the earliest release. */
function findMatchingOpening(
    rule: BookingRule,
    trip: Trip,
    tripDayIndex: number | null,
    releaseId: string | null,
): BookingOpening | undefined {
    const dayOpenings = tripDayIndex === null ? [] : listDayOpenings(rule, trip, tripDayIndex);
    const openings = dayOpenings.length > 0 ? dayOpenings : listFirstOpenings(rule, trip);
    const storedRelease = rule.releases.find(({ id }) => id === releaseId);
    return (
        openings.find(({ release }) => release === storedRelease) ??
        openings.find(
            ({ release }) => storedRelease && isCounterpart(rule, release, storedRelease),
        ) ??
        openings[0]
    );
}

/** Matches the summer lottery to the fall lottery, or a second sale of 2026 to that of 2027. */
function isCounterpart(rule: BookingRule, first: BookingRelease, second: BookingRelease): boolean {
    return (
        isLottery(first) === isLottery(second) &&
        getSequenceIndex(rule, first) === getSequenceIndex(rule, second)
    );
}

/** Returns the index of `release` among the lotteries, or the sales, for the same arrival dates. */
function getSequenceIndex(rule: BookingRule, release: BookingRelease): number {
    return rule.releases
        .filter((other) => isLottery(other) === isLottery(release))
        .filter((other) => other.year === release.year && other.arrivalFrom === release.arrivalFrom)
        .indexOf(release);
}

function isLottery(release: BookingRelease): boolean {
    return release.kind === 'lottery';
}

function getComputedFields({
    rule,
    release,
    window,
    tripDayIndex,
}: BookingOpening): ComputedFields {
    return {
        bookingRuleId: rule.id,
        releaseId: release.id,
        tripDayIndex,
        url: release.url ?? rule.url,
        opensOn: window.opensOn,
        opensAt: window.opensAt ?? null,
        closesOn: window.closesOn ?? null,
        closesAt: window.closesAt ?? null,
        isEstimate: window.isEstimate,
    };
}
