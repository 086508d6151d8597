import { getOpening, HALF_DOME, UPPER_PINES } from '../../test/support/bookings';
import { buildTrip } from '../../test/support/builders';
import { getOpeningStatus } from './bookingStatus';
import { toEpochMs } from './zonedTime';

const trip = buildTrip();

test.each([
    ['2027-03-15T13:59:00Z', 'upcoming'],
    ['2027-03-15T14:00:00Z', 'open'],
    ['2027-07-16T00:00:00Z', 'open'],
])('at %s, a sale at 07:00 PDT on 15 March is %s', (now, expectedStatus) => {
    expect(getOpeningStatus(getOpening(UPPER_PINES, trip), Date.parse(now))).toBe(expectedStatus);
});

test.each([
    ['2027-03-01T23:59', 'upcoming'],
    ['2027-03-02T00:00', 'open'],
    ['2027-03-31T23:59', 'open'],
    ['2027-04-01T00:00', 'closed'],
])('at %s site time, a March lottery with unknown hours is %s', (dateTime, expectedStatus) => {
    const opening = getOpening(HALF_DOME, trip);
    const nowMs = toEpochMs({ dateTime, timeZone: opening.release.timeZone });
    expect(getOpeningStatus(opening, nowMs)).toBe(expectedStatus);
});

test.each([
    ['2027-07-15T22:59:00Z', 'open'],
    ['2027-07-15T23:00:00Z', 'closed'],
])('at %s, a lottery that closes at 16:00 PDT is %s', (now, expectedStatus) => {
    const opening = getOpening(HALF_DOME, trip, { releaseId: 'daily-lottery' });
    expect(getOpeningStatus(opening, Date.parse(now))).toBe(expectedStatus);
});
