import {
    BACKUP_V1_TEXT,
    buildBackupText,
    buildUserData,
    PARK_IDS,
} from '../../test/support/backups';
import {
    buildPackingItem,
    buildPlanItem,
    buildReservation,
    buildTrip,
    buildVisit,
} from '../../test/support/builders';
import { decodeBackup, MAX_BACKUP_BYTES, parseBackup, serializeBackup } from './backup';
import type { BackupErrorCode } from './backupError';

const NOW = '2027-03-12T18:00:00.000Z';
const fixture = JSON.parse(BACKUP_V1_TEXT);
const trip = buildTrip();
const reservation = buildReservation(trip);

function buildTripText(fields: object) {
    return buildBackupText({ trips: [{ ...trip, ...fields }] });
}

function buildReservationText(fields: object) {
    return buildBackupText({ trips: [trip], reservations: [{ ...reservation, ...fields }] });
}

function reverseKeys(_key: string, value: unknown) {
    const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseBackup', () => {
    test.each([
        ['no change', BACKUP_V1_TEXT],
        ['a byte order mark', `\uFEFF${BACKUP_V1_TEXT}`],
        ['CRLF line endings', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
        ['tab indentation', JSON.stringify(fixture, null, '\t')],
        ['no whitespace', JSON.stringify(fixture)],
        ['a space between date and time', BACKUP_V1_TEXT.replace(/(\d)T(\d)/g, '$1 $2')],
        ['UTC offsets without a colon', BACKUP_V1_TEXT.replaceAll('.000Z', '.000+0000')],
        ['reversed key order', JSON.stringify(fixture, reverseKeys)],
    ])('reads every field of a version 1 file with %s', (_description, text) => {
        expect(parseBackup(text, PARK_IDS)).toEqual(fixture);
    });

    test('accepts an iterator of park ids', () => {
        expect(parseBackup(BACKUP_V1_TEXT, PARK_IDS.values())).toEqual(fixture);
    });

    test.each([undefined, null])('applies the defaults of optional fields that are %s', (value) => {
        const text = buildReservationText({
            confirmation: value,
            at: value,
            reminderOffsetsMin: value,
            notes: value,
            isEstimate: value,
        });

        expect(parseBackup(text, PARK_IDS).reservations).toEqual([reservation]);
    });

    test.each([undefined, null])('reads arrays that are %s as empty', (value) => {
        const text = buildBackupText({
            trips: value,
            reservations: value,
            visits: value,
            planItems: value,
            packingItems: value,
        });

        expect(parseBackup(text, PARK_IDS)).toMatchObject({
            trips: [],
            reservations: [],
            visits: [],
            planItems: [],
            packingItems: [],
        });
    });

    test('removes zero seconds from a dateTime', () => {
        const text = buildReservationText({
            at: { dateTime: '2027-07-17T10:00:00', timeZone: 'UTC' },
        });

        expect(parseBackup(text, PARK_IDS).reservations[0]?.at?.dateTime).toBe('2027-07-17T10:00');
    });

    test('defaults the updatedAt of a visit to its createdAt', () => {
        const text = buildBackupText({ visits: [{ parkId: 'arch', createdAt: NOW }] });

        expect(parseBackup(text, PARK_IDS).visits[0]?.updatedAt).toBe(NOW);
    });

    test('drops device ids and other unknown fields', () => {
        const text = buildTripText({ calendarEventIds: ['17'], color: { name: 'red' } });

        expect(parseBackup(text, PARK_IDS).trips).toEqual([trip]);
    });

    test('converts an instant with a UTC offset to UTC', () => {
        const text = buildTripText({ updatedAt: '2027-01-02T01:00+02:00' });

        expect(parseBackup(text, PARK_IDS).trips[0]?.updatedAt).toBe('2027-01-01T23:00:00.000Z');
    });

    const deepArray = '['.repeat(100_000) + ']'.repeat(100_000);
    const unknownZoneTime = { dateTime: '2027-07-17T10:00', timeZone: 'Mars/Olympus_Mons' };

    test.each<[string, BackupErrorCode, string]>([
        ['an empty file', 'empty', ''],
        ['a blank file', 'empty', '\uFEFF \r\n'],
        ['a truncated file', 'invalidJson', BACKUP_V1_TEXT.slice(0, 500)],
        ['a backup below a comment', 'invalidJson', `// My parks\n${BACKUP_V1_TEXT}`],
        ['text that is not JSON', 'otherFormat', 'park,date\nyose,2020'],
        ['the JSON of another app', 'otherFormat', '{"version": 1, "trips": []}'],
        ['JSON null', 'otherFormat', 'null'],
        ['a newer version', 'newerVersion', buildBackupText({ version: 2, trips: {} })],
        ['a version that is text', 'invalidField', buildBackupText({ version: '1' })],
        ['version 0', 'invalidField', buildBackupText({ version: 0 })],
        ['trips that is not an array', 'invalidField', buildBackupText({ trips: {} })],
        ['a null record', 'invalidField', buildBackupText({ trips: [null] })],
        ['a URL that is not https', 'invalidField', buildReservationText({ url: 'tel:911' })],
        ['a trip to an unknown park', 'unknownPark', buildTripText({ parkId: 'chir' })],
        [
            'a visit to an unknown park',
            'unknownPark',
            buildBackupText({ visits: [buildVisit({ parkId: 'constructor' })] }),
        ],
        ['30 February', 'invalidDate', buildTripText({ startDate: '2027-02-30' })],
        ['an end before its start', 'endBeforeStart', buildTripText({ endDate: '2027-07-16' })],
        ['a trip of 61 days', 'tripTooLong', buildTripText({ endDate: '2027-09-15' })],
        ['notes of 2,001 characters', 'tooLong', buildTripText({ notes: 'a'.repeat(2001) })],
        ['an unknown time zone', 'unknownTimeZone', buildReservationText({ at: unknownZoneTime })],
        [
            'a reservation without its trip',
            'missingTrip',
            buildBackupText({ reservations: [reservation] }),
        ],
        [
            'a plan item without its trip',
            'missingTrip',
            buildBackupText({ planItems: [buildPlanItem(trip)] }),
        ],
        [
            'a packing item without its trip',
            'missingTrip',
            buildBackupText({ packingItems: [buildPackingItem(trip)] }),
        ],
        [
            'an id that repeats in uppercase',
            'duplicateId',
            buildBackupText({ trips: [trip, { ...trip, id: trip.id.toUpperCase() }] }),
        ],
        [
            'a reservation with the id of a trip',
            'duplicateId',
            buildReservationText({ id: trip.id }),
        ],
        [
            'two visits to one park',
            'duplicateId',
            buildBackupText({ visits: [buildVisit(), buildVisit()] }),
        ],
        [
            'deep nesting in an unknown field',
            'tooDeep',
            buildBackupText({ extra: 'VALUE' }).replace('"VALUE"', deepArray),
        ],
        ['more than 20 MB', 'tooLarge', BACKUP_V1_TEXT + ' '.repeat(MAX_BACKUP_BYTES)],
    ])('rejects %s as %s', (_description, code, text) => {
        expect(() => parseBackup(text, PARK_IDS)).toThrow(expect.objectContaining({ code }));
    });

    test('names the invalid record', () => {
        const text = buildTripText({ endDate: '2027-07-16' });

        expect(() => parseBackup(text, PARK_IDS)).toThrow(
            expect.objectContaining({ recordName: 'Summer in Yosemite' }),
        );
    });
});

describe('decodeBackup', () => {
    test('decodes UTF-8 that has a byte order mark', () => {
        expect(decodeBackup(Buffer.from('\uFEFFZoë 🏕'))).toBe('Zoë 🏕');
    });

    test.each([
        ['Latin-1', Buffer.from('"Zoë"', 'latin1')],
        ['UTF-16', Buffer.from('\uFEFF{}', 'utf16le')],
    ])('rejects %s', (_encoding, bytes) => {
        expect(() => decodeBackup(bytes)).toThrow(
            expect.objectContaining({ code: 'invalidEncoding' }),
        );
    });
});

describe('serializeBackup', () => {
    test('writes the version 1 format', () => {
        const text = serializeBackup(buildUserData(fixture), NOW, PARK_IDS);

        expect(JSON.parse(text)).toEqual(fixture);
    });

    test('rejects data whose UTF-8 size exceeds the import limit', () => {
        const trips = Array.from({ length: 3400 }, () => buildTrip({ notes: '山'.repeat(2000) }));

        expect(() => serializeBackup(buildUserData({ trips }), NOW, PARK_IDS)).toThrow(
            expect.objectContaining({ code: 'tooLarge' }),
        );
    });
});
