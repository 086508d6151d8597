import { buildComputedBooking } from '../../test/support/bookings';
import { buildReservation, buildTrip } from '../../test/support/builders';
import { getPark } from '../catalog/parks';
import { getEntryNotice, hasTimedEntry } from './entryNotice';

function getNotice(parkId: string, startDate: string, endDate = startDate) {
    const { rules, ...notice } = getEntryNotice(getPark(parkId).reservation, {
        startDate,
        endDate,
    });
    return { ...notice, areas: rules.map(({ area }) => area) };
}

test.each([
    ['acad', '2026-07-01', 'announced', ['Cadillac Summit Road']],
    ['acad', '2026-12-01', 'announced', []],
    ['acad', '2027-07-01', 'not_announced', ['Cadillac Summit Road']],
    ['yose', '2027-07-01', 'not_announced', []],
    ['glac', '2027-07-01', 'announced', []],
    ['glac', '2028-07-01', 'not_announced', []],
    ['cave', '2027-07-01', 'standing_rule', ['Carlsbad Cavern']],
    ['zion', '2027-07-01', 'no_change_found', []],
    ['romo', '2026-10-15', 'announced', ['Bear Lake Road corridor']],
])('%s on %s is %s for the areas %j', (parkId, date, basis, areas) => {
    expect(getNotice(parkId, date)).toMatchObject({ basis, areas });
});

test('includes a season that starts on the last trip day', () => {
    expect(getNotice('acad', '2026-05-17', '2026-05-20').areas).toEqual(['Cadillac Summit Road']);
});

test('reports the unannounced year of a trip across the new year', () => {
    expect(getNotice('yose', '2026-12-30', '2027-01-02')).toMatchObject({
        basis: 'not_announced',
        year: 2027,
    });
});

describe('hasTimedEntry', () => {
    const trip = buildTrip({ parkId: 'acad' });
    const at = { dateTime: '2027-07-18T04:00', timeZone: 'America/New_York' };
    const pendingBooking = buildComputedBooking('acad-cadillac-summit-road', trip);

    test.each([
        ['a tour', buildReservation(trip, { confirmation: 'A1' }), false],
        ['a timed entry that is still to book', pendingBooking, false],
        ['a confirmed timed entry', { ...pendingBooking, confirmation: 'A1' }, true],
        [
            'a timed entry without a code or time',
            buildReservation(trip, { type: 'timed_entry' }),
            false,
        ],
        ['a timed entry with a time', buildReservation(trip, { type: 'timed_entry', at }), true],
        ['a timed entry with a time that is still to book', { ...pendingBooking, at }, false],
    ])('for %s', (_description, reservation, expectedResult) => {
        expect(hasTimedEntry([reservation])).toBe(expectedResult);
    });
});
