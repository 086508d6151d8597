import { buildReservation, buildTrip } from '../../test/support/builders';
import { planCalendarEvents } from './calendarEvents';

const LOCATION = 'Yosemite National Park';
const trip = buildTrip({ notes: 'private trip note' });
const timedReservation = buildReservation(trip, {
    at: { dateTime: '2027-07-18T14:00', timeZone: 'America/Los_Angeles' },
    confirmation: 'private code',
    notes: 'private reservation note',
});

test('plans one all-day event that includes both ends of the trip', () => {
    expect(planCalendarEvents(trip, [], LOCATION)).toEqual([
        {
            kind: 'all_day',
            recordId: trip.id,
            title: 'Summer in Yosemite',
            location: LOCATION,
            startDate: '2027-07-17',
            endDate: '2027-07-21',
        },
    ]);
});

test("plans a one-hour event in the reservation's zone", () => {
    expect(planCalendarEvents(trip, [timedReservation], LOCATION)[1]).toMatchObject({
        kind: 'timed',
        startMs: Date.parse('2027-07-18T21:00:00Z'),
        endMs: Date.parse('2027-07-18T22:00:00Z'),
        timeZone: 'America/Los_Angeles',
    });
});

test('plans no event for a reservation without a time', () => {
    expect(planCalendarEvents(trip, [buildReservation(trip)], LOCATION)).toHaveLength(1);
});

test('includes neither notes nor confirmation codes', () => {
    const events = planCalendarEvents(trip, [timedReservation], LOCATION);

    expect(JSON.stringify(events)).not.toContain('private');
});

test('uses the location as the title of an untitled trip', () => {
    expect(planCalendarEvents(buildTrip({ title: '' }), [], LOCATION)[0]?.title).toBe(LOCATION);
});
