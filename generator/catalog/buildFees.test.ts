import type { ParkFeeRule } from '../schemas/feeRules';
import type { OfficialFees } from '../schemas/official';
import { FEE_RULES } from '../testing/fixtures';
import { buildFees } from './buildFees';

const HIGH_RATE = { kind: 'vehicle', usd: 30 } as const;
const LOW_RATE = { kind: 'vehicle', usd: 20 } as const;
const SUMMER_RATE = { ...HIGH_RATE, season: { from: '05-01', to: '10-31' } };
const WINTER_RATE = { ...LOW_RATE, season: { from: '11-01', to: '04-30' } };

function buildParkFees(
    officialFees: OfficialFees,
    rule: Partial<ParkFeeRule> = {},
): ReturnType<typeof buildFees> {
    return buildFees('exme', officialFees, {
        ...FEE_RULES,
        parks: { exme: { source: 'Fixture', ...rule } },
    });
}

test('gives a free park a zero fee for each entry mode', () => {
    expect(buildParkFees({ rates: [] }).fees).toEqual([
        { kind: 'vehicle', usd: 0 },
        { kind: 'motorcycle', usd: 0 },
        { kind: 'person', usd: 0 },
    ]);
});

test('omits the entry modes that a per-person park does not sell', () => {
    expect(buildParkFees({ rates: [{ kind: 'person', usd: 15 }] }).fees).toEqual([
        { kind: 'person', usd: 15 },
    ]);
});

test('prefers the validity of the park to the default', () => {
    expect(buildParkFees({ rates: [HIGH_RATE] }, { validDays: 3 }).feePolicy.rates).toEqual([
        { ...HIGH_RATE, validDays: 3 },
    ]);
});

test('uses the highest seasonal rate as the standard fee', () => {
    const { fees } = buildParkFees(
        { rates: [LOW_RATE, HIGH_RATE] },
        { classifiedRates: [WINTER_RATE, SUMMER_RATE] },
    );

    expect(fees).toEqual([HIGH_RATE]);
});

test('appends additional rates to the imported ones', () => {
    const { feePolicy } = buildParkFees(
        { rates: [HIGH_RATE] },
        { classifiedRates: [SUMMER_RATE], additionalRates: [WINTER_RATE] },
    );

    expect(feePolicy.rates).toMatchObject([SUMMER_RATE, WINTER_RATE]);
});

test('uses the authored annual pass when none is imported', () => {
    expect(buildParkFees({ rates: [HIGH_RATE] }, { annualPassUsd: 55 }).fees).toContainEqual({
        kind: 'annual',
        usd: 55,
    });
});

test('rejects a repeated rate that is not classified', () => {
    expect(() =>
        buildParkFees({ rates: [HIGH_RATE, LOW_RATE] }, { classifiedRates: [SUMMER_RATE] }),
    ).toThrow('parks.exme.classifiedRates: The imported vehicle rate of $20');
});

test('rejects a classification whose price is no longer imported', () => {
    expect(() => buildParkFees({ rates: [LOW_RATE] }, { classifiedRates: [SUMMER_RATE] })).toThrow(
        'No imported vehicle rate is $30',
    );
});

test('rejects seasons that leave a day without a rate', () => {
    expect(() => buildParkFees({ rates: [HIGH_RATE] }, { classifiedRates: [SUMMER_RATE] })).toThrow(
        'gap or overlap on 01-01',
    );
});

test('rejects overlapping seasons', () => {
    expect(() => buildParkFees({ rates: [LOW_RATE] }, { additionalRates: [SUMMER_RATE] })).toThrow(
        'gap or overlap on 05-01',
    );
});

test('marks a park that has an imported nonresident fee', () => {
    const { feePolicy } = buildParkFees({ rates: [HIGH_RATE], nonresidentFeeUsd: 100 });

    expect(feePolicy.hasNonresidentFee).toBe(true);
});

test('rejects a nonresident fee that differs from the national one', () => {
    expect(() => buildParkFees({ rates: [HIGH_RATE], nonresidentFeeUsd: 120 })).toThrow(
        'national.nonresidentFeeUsd: exme charges $120',
    );
});
