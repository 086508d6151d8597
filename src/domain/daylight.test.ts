import fc from 'fast-check';
import { dateArbitrary, parkArbitrary } from '../../test/support/dayPlans';
import { getPark } from '../catalog/parks';
import { addDays, MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './dates';
import { getDaylight, getDaylightProgress } from './daylight';
import { toZonedTime } from './zonedTime';

fc.configureGlobal({ seed: 20_270_718, numRuns: 500 });

const nonArcticParkArbitrary = parkArbitrary.filter(({ lat }) => lat < 66);

function getSunTimes(parkId: string, date: string) {
    const { sunriseMs, sunsetMs, timeZone } = getDaylight(getPark(parkId), date);
    return {
        sunrise: sunriseMs && toZonedTime(sunriseMs, timeZone).dateTime,
        sunset: sunsetMs && toZonedTime(sunsetMs, timeZone).dateTime,
    };
}

test('returns sunrise and sunset in park time', () => {
    expect(getSunTimes('yose', '2027-07-18')).toEqual({
        sunrise: '2027-07-18T05:50',
        sunset: '2027-07-18T20:18',
    });
});

test.each(['gaar', 'kova'])('%s has polar day at the June solstice', (parkId) => {
    expect(getDaylight(getPark(parkId), '2027-06-21')).toMatchObject({
        kind: 'polar_day',
        durationMin: MINUTES_PER_DAY,
    });
});

test('gaar has polar night at the December solstice', () => {
    expect(getDaylight(getPark('gaar'), '2027-12-21')).toMatchObject({
        kind: 'polar_night',
        durationMin: 0,
    });
});

test('kova has under an hour of daylight at the December solstice', () => {
    const { kind, durationMin } = getDaylight(getPark('kova'), '2027-12-21');
    expect(kind).toBe('regular');
    expect(durationMin).toBeLessThan(60);
});

test('the day that starts polar day has only a sunrise', () => {
    expect(getSunTimes('gaar', '2027-05-27')).toEqual({
        sunrise: expect.stringMatching(/^2027-05-27T02/),
        sunset: null,
    });
});

test('the day that ends polar day has only a sunset', () => {
    expect(getSunTimes('kova', '2027-07-13')).toEqual({
        sunrise: null,
        sunset: expect.stringMatching(/^2027-07-14T02/),
    });
});

test('a sunset after midnight belongs to the preceding date', () => {
    expect(getSunTimes('dena', '2027-06-21').sunset).toMatch(/^2027-06-22T00/);
});

test.each(['npsa', 'hale', 'havo'])('%s has both events on the local date', (parkId) => {
    expect(getSunTimes(parkId, '2027-12-31')).toEqual({
        sunrise: expect.stringMatching(/^2027-12-31T0[5-7]/),
        sunset: expect.stringMatching(/^2027-12-31T1[78]/),
    });
});

test('sunrise is an hour later on the clock once daylight saving starts', () => {
    expect(getSunTimes('yose', '2027-03-13').sunrise).toMatch(/T06:1/);
    expect(getSunTimes('yose', '2027-03-14').sunrise).toMatch(/T07:1/);
});

test('outside the Arctic, sunrise is on the morning of the date', () => {
    fc.assert(
        fc.property(nonArcticParkArbitrary, dateArbitrary, ({ id }, date) => {
            expect(getSunTimes(id, date).sunrise).toMatch(new RegExp(`^${date}T(0|1[01])`));
        }),
    );
});

test('outside the Arctic, consecutive sunsets are 24 hours apart, within 5 minutes', () => {
    fc.assert(
        fc.property(nonArcticParkArbitrary, dateArbitrary, (park, date) => {
            const intervalMs =
                getDaylight(park, addDays(date, 1)).sunsetMs! - getDaylight(park, date).sunsetMs!;
            expect(Math.abs(intervalMs - MS_PER_DAY)).toBeLessThanOrEqual(5 * MS_PER_MINUTE);
        }),
    );
});

test.each(['gaar', 'kova'])(
    '%s has 0 to 24 hours of daylight on every day of a leap year',
    (parkId) => {
        const durationsMin = Array.from(
            { length: 366 },
            (_, index) => getDaylight(getPark(parkId), addDays('2028-01-01', index)).durationMin,
        );
        expect(Math.min(...durationsMin)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...durationsMin)).toBe(MINUTES_PER_DAY);
    },
);

describe('getDaylightProgress', () => {
    const daylight = getDaylight(getPark('yose'), '2027-07-18');

    test('returns 0.5 at solar noon', () => {
        expect(getDaylightProgress(daylight, Date.parse('2027-07-18T13:04-07:00'))).toBeCloseTo(
            0.5,
        );
    });

    test('returns null after sunset', () => {
        expect(getDaylightProgress(daylight, Date.parse('2027-07-18T21:00-07:00'))).toBeNull();
    });
});
