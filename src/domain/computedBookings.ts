import {
    isOneDayBooking,
    listDayOpenings,
    listFirstOpenings,
    type BookingOpening,
} from './bookingOpenings';
import type { BookingRelease, BookingRule } from './bookingRule';
import { countDaysBetween, toInstant, type Instant, type LocalDate } from './dates';
import { getDayIndexShift } from './planDays';
import type { ReminderOffsetMin } from './reminderOffsets';
import { hasFutureReminder } from './reminders';
import {
    hasConfirmation,
    isPendingBooking,
    type Reservation,
    type ReservationType,
} from './reservation';
import { countTripDays, isTripDate, type Trip, type TripDates } from './trip';
import { getDateInZone } from './zonedTime';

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
    arrivalDate: null,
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
    return hasFutureReminder([draft], nowMs, deviceTimeZone);
}

/** Returns whether `reservation` is unconfirmed and still has the offsets that Remind me set. */
export function hasRemindMeOffsets(reservation: Reservation): boolean {
    const { bookingRuleId, reminderOffsetsMin } = reservation;
    return (
        bookingRuleId !== null &&
        !hasConfirmation(reservation) &&
        reminderOffsetsMin.length === REMIND_ME_OFFSETS_MIN.length &&
        REMIND_ME_OFFSETS_MIN.every((offsetMin) => reminderOffsetsMin.includes(offsetMin))
    );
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

export function isPendingOrPausedBooking(reservation: Reservation): boolean {
    return isPendingBooking(reservation) || isPausedBooking(reservation);
}

/** Returns `reservation` without its rule and its booking window. */
export function detachBooking(reservation: Reservation): Reservation {
    return { ...reservation, ...NO_BOOKING_RULE, opensAt: null };
}

/** Shifts `tripDayIndex` like that of a plan item. A day before `dates` becomes the first day. */
export function realignBooking(
    reservation: Reservation,
    previousDates: TripDates,
    dates: TripDates,
): Reservation {
    if (reservation.tripDayIndex === null) {
        return reservation;
    }
    const tripDayIndex = reservation.tripDayIndex + getDayIndexShift(previousDates, dates);
    return { ...reservation, tripDayIndex: Math.max(tripDayIndex, 0) };
}

/**
 * Returns `reservation` with the window that `parkRules` give for `trip`. If they give none, it has
 * no window but keeps its rule, so that a later change of the trip can restore the window.
 */
export function recomputeBooking(
    reservation: Reservation,
    trip: Trip,
    parkRules: BookingRule[],
    parkTimeZone: string,
): Reservation {
    const rule = parkRules.find(({ id }) => id === reservation.bookingRuleId);
    const typedDate = reservation.at && getDateInZone(reservation.at, parkTimeZone);
    const arrivalDate = typedDate ?? reservation.arrivalDate;

    if (hasConfirmation(reservation) && arrivalDate) {
        // A confirmed booking keeps its `arrivalDate` wherever the trip moves.
        return rule && isTripDate(arrivalDate, trip)
            ? { ...applyRuleOnDate(reservation, trip, rule, arrivalDate), arrivalDate }
            : { ...removeWindow(reservation), tripDayIndex: null, arrivalDate };
    }
    return rule && typedDate && isTripDate(typedDate, trip)
        ? applyRuleOnDate(reservation, trip, rule, typedDate)
        : applyRule(reservation, trip, rule);
}

function applyRuleOnDate(
    reservation: Reservation,
    trip: Trip,
    rule: BookingRule,
    date: LocalDate,
): Reservation {
    const tripDayIndex = isOneDayBooking(rule) ? countDaysBetween(trip.startDate, date) : null;
    return applyRule({ ...reservation, tripDayIndex }, trip, rule);
}

function applyRule(
    reservation: Reservation,
    trip: Trip,
    rule: BookingRule | undefined,
): Reservation {
    const lastDayIndex = countTripDays(trip) - 1;
    const tripDayIndex =
        reservation.tripDayIndex === null ? null : Math.min(reservation.tripDayIndex, lastDayIndex);
    const opening = rule && findMatchingOpening(rule, trip, tripDayIndex, reservation.releaseId);
    return opening
        ? { ...reservation, ...getComputedFields(opening) }
        : { ...removeWindow(reservation), tripDayIndex, arrivalDate: null };
}

function removeWindow(reservation: Reservation): Reservation {
    return { ...reservation, ...NO_WINDOW_DATES, opensAt: null };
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
    arrivalDate,
}: BookingOpening): ComputedFields {
    return {
        bookingRuleId: rule.id,
        releaseId: release.id,
        tripDayIndex,
        arrivalDate,
        url: release.url ?? rule.url,
        opensOn: window.opensOn,
        opensAt: window.opensAt ?? null,
        closesOn: window.closesOn ?? null,
        closesAt: window.closesAt ?? null,
        isEstimate: window.isEstimate,
    };
}
