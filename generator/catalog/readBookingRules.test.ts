import type { BookingRule } from '../../src/domain/bookingRule';
import { BOOKING_RULES_PATH } from '../common/paths';
import { createTemporaryDirectory, writeJsonFiles } from '../testing/directories';
import { BOOKING_RULE, PARK_ID } from '../testing/fixtures';
import { readBookingRules } from './readBookingRules';

const [RELEASE] = BOOKING_RULE.releases;

function readRules(rules: object[]): BookingRule[] {
    const rootDirectory = createTemporaryDirectory();
    writeJsonFiles(rootDirectory, { [BOOKING_RULES_PATH]: rules });
    return readBookingRules(rootDirectory, [PARK_ID]);
}

test('sets omitted nullable fields to null', () => {
    expect(readRules([BOOKING_RULE])).toMatchObject([
        { season: null, note: null, releases: [{ arrivalFrom: null, year: null }] },
    ]);
});

test('omits the provenance', () => {
    expect(readRules([BOOKING_RULE])[0]).not.toHaveProperty('provenance');
});

test('keeps the sourceYear of the provenance', () => {
    expect(readRules([BOOKING_RULE])[0]?.sourceYear).toBe(2026);
});

test('rejects a duplicate rule id', () => {
    expect(() => readRules([BOOKING_RULE, BOOKING_RULE])).toThrow(
        'Duplicate id "exme-juniper-campground"',
    );
});

test('rejects a duplicate release id', () => {
    expect(() => readRules([{ ...BOOKING_RULE, releases: [RELEASE, RELEASE] }])).toThrow(
        'releases: Duplicate id "rolling"',
    );
});

test('rejects an unknown park id', () => {
    expect(() => readRules([{ ...BOOKING_RULE, parkId: 'none' }])).toThrow(
        'Unknown park id "none"',
    );
});

test.each([
    ['two rolling offsets', { daysAhead: 2 }, 'daysAhead'],
    ['a monthly block without its day', { kind: 'monthly_block' }, 'dayOfMonth'],
    ['a lottery without a schedule', { kind: 'lottery' }, 'schedule'],
    ['a closing date without an offset', { closes: { time: null } }, 'closes.daysAhead'],
    ['an arrival range without an end', { arrivalFrom: '05-01' }, 'arrivalTo'],
])('rejects %s', (_title, overrides, expectedField) => {
    const rule = { ...BOOKING_RULE, releases: [{ ...RELEASE, ...overrides }] };

    expect(() => readRules([rule])).toThrow(`releases.rolling.${expectedField}: `);
});
