import { buildReservation, buildTrip } from '../../test/support/builders';
import { findChosenTimeZone, listTimeZoneOptions } from './timeZoneOptions';

const PACIFIC = 'America/Los_Angeles';
const EASTERN = 'America/New_York';
const ARIZONA = 'America/Phoenix';
const JULY = '2027-07-15T04:00';

describe('listTimeZoneOptions on a device in Los Angeles', () => {
    function listKinds(
        fieldName: 'at' | 'opensAt',
        parkTimeZone: string,
        time = { dateTime: JULY, timeZone: PACIFIC },
    ) {
        const timeZones = { deviceTimeZone: PACIFIC, parkTimeZone };
        return listTimeZoneOptions(fieldName, time, timeZones).map(({ kind }) => kind);
    }

    test('offers the park and the device when their offsets differ', () => {
        expect(listKinds('at', EASTERN)).toEqual(['park', 'device']);
    });

    test('has one option for Arizona in summer', () => {
        expect(listKinds('at', ARIZONA)).toEqual(['device']);
    });

    test('has two options for Arizona in winter', () => {
        const time = { dateTime: '2027-12-15T04:00', timeZone: PACIFIC };
        expect(listKinds('at', ARIZONA, time)).toEqual(['park', 'device']);
    });

    test('adds US Eastern for a booking opening', () => {
        expect(listKinds('opensAt', 'America/Denver')).toEqual(['park', 'device', 'eastern']);
    });

    test('omits US Eastern when the park has that offset', () => {
        expect(listKinds('opensAt', EASTERN)).toEqual(['park', 'device']);
    });

    test('keeps the zone of a time that was stored elsewhere', () => {
        const time = { dateTime: JULY, timeZone: 'Europe/Berlin' };
        expect(listKinds('at', PACIFIC, time)).toEqual(['device', 'other']);
    });
});

describe('findChosenTimeZone', () => {
    const buildTimedReservation = (timeZone: string, updatedAt = '2027-01-01T00:00:00Z') =>
        buildReservation(buildTrip(), { at: { dateTime: JULY, timeZone }, updatedAt });

    test('returns the zone of the most recently updated reservation', () => {
        const reservations = [
            buildTimedReservation(EASTERN),
            buildTimedReservation(PACIFIC, '2027-02-01T00:00:00Z'),
        ];
        const timeZones = { deviceTimeZone: PACIFIC, parkTimeZone: EASTERN };
        expect(findChosenTimeZone(reservations, timeZones)).toBe(PACIFIC);
    });

    test('ignores a device zone that was stored without a prompt', () => {
        const timeZones = { deviceTimeZone: PACIFIC, parkTimeZone: ARIZONA };
        expect(findChosenTimeZone([buildTimedReservation(PACIFIC)], timeZones)).toBeNull();
    });

    test('ignores a zone that the device has left', () => {
        const timeZones = { deviceTimeZone: EASTERN, parkTimeZone: EASTERN };
        expect(findChosenTimeZone([buildTimedReservation(PACIFIC)], timeZones)).toBeNull();
    });
});
