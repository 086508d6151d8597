import { buildReservation, buildTrip } from '../../test/support/builders';
import { createTestFormatter } from '../../test/support/formatter';
import { planReminders } from '../domain/reminders';
import type { Reservation } from '../domain/reservation';
import { formatReminderText } from './reminderText';

const TIME = { dateTime: '2027-03-15T07:00', timeZone: 'America/Los_Angeles' };

/** Formats the earliest reminder of a reservation with `fields`. */
function formatText(fields: Partial<Reservation>, timeZone = 'America/Los_Angeles') {
    const reservation = buildReservation(buildTrip(), {
        name: 'Upper Pines',
        reminderOffsetsMin: [0],
        ...fields,
    });
    const [reminder] = planReminders([reservation], Date.parse('2027-03-10'), timeZone);
    const formatter = createTestFormatter(timeZone);
    return formatReminderText(
        reminder!,
        { tripTitle: 'Yosemite', deviceTimeZone: timeZone, isUsualHour: false },
        formatter,
    );
}

test('names the reservation, its time and its trip', () => {
    expect(formatText({ at: TIME })).toEqual({
        title: 'Upper Pines',
        body: 'Mon, Mar 15, 07:00 · Yosemite',
    });
});

test.each<[string, Partial<Reservation>]>([
    ['Time to book: Upper Pines', { opensAt: TIME }],
    ['Booking opens soon: Upper Pines', { opensAt: TIME, reminderOffsetsMin: [15] }],
    ['Booking expected to open: Upper Pines', { opensAt: TIME, isEstimate: true }],
    ['Applications close soon: Upper Pines', { opensOn: '2027-03-01', closesAt: TIME }],
])('uses the title "%s"', (expected, fields) => {
    expect(formatText(fields).title).toBe(expected);
});

test("states a booking time in the device's zone and the booking site's", () => {
    expect(formatText({ opensAt: TIME }, 'Europe/Berlin').body).toBe(
        'Mon, Mar 15, 15:00 your time · 07:00 PDT · Yosemite',
    );
});

test('states a start time only in its own zone', () => {
    expect(formatText({ at: TIME }, 'Europe/Berlin').body).toBe(
        'Mon, Mar 15, 07:00 PDT · Yosemite',
    );
});

test('states that the hour is unknown', () => {
    expect(formatText({ opensOn: '2027-03-15' }).body).toBe('Mon, Mar 15, hour unknown · Yosemite');
});

test('does not interpret interpolation syntax in a name', () => {
    const name = '{{name}} $t(common.done) $& <b>';

    expect(formatText({ opensAt: TIME, name }).title).toBe(`Time to book: ${name}`);
});
