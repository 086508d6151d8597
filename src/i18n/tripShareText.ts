import { isPendingOrPausedBooking } from '../domain/computedBookings';
import type { Park } from '../domain/park';
import { listUnscheduledItems } from '../domain/planDays';
import type { PlanItem } from '../domain/planItem';
import type { Reservation } from '../domain/reservation';
import { listTripDates, type Trip } from '../domain/trip';
import { getBookingDate, sortReservations } from '../domain/tripReservations';
import { resolveTripTitle } from '../domain/tripTitle';
import { getZoneAbbreviation } from '../domain/zoneAbbreviation';
import { getLocalDate, getLocalTime, type ZonedTime } from '../domain/zonedTime';
import type { Formatter } from './formatter';
import { formatTripLength } from './tripText';

/** A shorter code would also match ordinary words and numbers. */
const MIN_REDACTED_CODE_LENGTH = 5;
const REDACTED_CODE = '•••';

export interface SharedTrip {
    trip: Trip;
    park: Pick<Park, 'name' | 'fullName'>;
    reservations: Reservation[];
    planItems: PlanItem[];
    /** When `false`, a code is also redacted from names and notes that repeat it. */
    shouldIncludeCodes: boolean;
}

export function formatTripShareText(sharedTrip: SharedTrip, formatter: Formatter): string {
    const { trip, reservations, shouldIncludeCodes } = sharedTrip;
    const paragraphs = [
        formatHeading(sharedTrip, formatter),
        formatReservations(sharedTrip, formatter),
        ...formatDayPlans(sharedTrip, formatter),
        trip.notes === '' ? [] : [formatter.t('tripDetail.notes'), trip.notes],
    ];
    const text = paragraphs
        .filter((lines) => lines.length > 0)
        .map((lines) => lines.join('\n'))
        .join('\n\n');
    return formatter.directionMark + (shouldIncludeCodes ? text : redactCodes(text, reservations));
}

function formatHeading({ trip, park }: SharedTrip, formatter: Formatter): string[] {
    const title = resolveTripTitle(trip.title, park);
    const dates = formatter.joinFacts(
        formatter.formatDateRange(trip.startDate, trip.endDate),
        formatTripLength(trip, formatter),
    );
    return title === park.name ? [park.fullName, dates] : [title, park.fullName, dates];
}

function formatReservations(
    { trip, reservations, shouldIncludeCodes }: SharedTrip,
    formatter: Formatter,
): string[] {
    const { t, formatDate, joinFacts } = formatter;
    const lines = sortReservations(reservations).flatMap((reservation) => {
        const { type, name, at, confirmation, notes } = reservation;
        const bookingDate = getBookingDate(reservation, trip);
        const status = isPendingOrPausedBooking(reservation) && t('reservationTicket.toBook');
        const details = [
            at && formatAbsoluteTime(at, formatter),
            bookingDate && formatDate(bookingDate, 'weekdayDayMonth'),
            shouldIncludeCodes && confirmation && t('tripShare.code', { code: confirmation }),
            ...notes.split('\n'),
        ];
        return [
            `• ${joinFacts(name, t(`reservationTypes.${type}`), status)}`,
            ...details.filter(Boolean).map((detail) => `   ${detail}`),
        ];
    });
    return lines.length > 0 ? [t('tripDetail.reservations'), ...lines] : [];
}

function formatDayPlans({ trip, planItems }: SharedTrip, formatter: Formatter): string[][] {
    const dayParagraphs = listTripDates(trip).map((date, dayIndex) => {
        const items = planItems
            .filter((item) => item.dayIndex === dayIndex)
            .sort((first, second) => first.sortIndex - second.sortIndex);
        return formatPlanItems(formatter.formatDate(date, 'weekdayDayMonthLong'), items, formatter);
    });
    const unscheduledItems = listUnscheduledItems(trip, planItems);
    return [
        ...dayParagraphs,
        formatPlanItems(formatter.t('days.unscheduledTitle'), unscheduledItems, formatter),
    ];
}

function formatPlanItems(
    heading: string,
    items: PlanItem[],
    { formatTime, joinFacts }: Formatter,
): string[] {
    const lines = items.map(
        ({ name, startTime }) => `• ${joinFacts(startTime && formatTime(startTime), name)}`,
    );
    return lines.length > 0 ? [heading, ...lines] : [];
}

/** Always names the zone, because the recipient's device zone is unknown. */
function formatAbsoluteTime(time: ZonedTime, { t, formatDate, formatTime }: Formatter): string {
    return t('format.dateWithTime', {
        date: formatDate(getLocalDate(time), 'weekdayDayMonth'),
        time: t('format.timeWithZone', {
            time: formatTime(getLocalTime(time)),
            zone: getZoneAbbreviation(time),
        }),
    });
}

function redactCodes(text: string, reservations: Reservation[]): string {
    return (
        reservations
            .map(({ confirmation }) => confirmation.trim())
            .filter((code) => code.length >= MIN_REDACTED_CODE_LENGTH)
            // One code can be a prefix of another.
            .sort((first, second) => second.length - first.length)
            .reduce(
                (redactedText, code) =>
                    redactedText.replace(createCodePattern(code), REDACTED_CODE),
                text,
            )
    );
}

/** Matches `code` literally, in any letter case. */
function createCodePattern(code: string): RegExp {
    return new RegExp(code.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'gi');
}
