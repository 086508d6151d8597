import { buildParty } from '../../test/support/bookings';
import { buildTrip } from '../../test/support/builders';
import { createParkStay, FEE_RULES } from '../catalog/feeRules';
import { addDays } from './dates';
import { getStayCosts, getTotalCostUsd, type ParkStay } from './entranceCost';
import { comparePass, listPassPeriodStays } from './passComparison';
import type { Party } from './trip';

const SUMMER_DATE = '2027-07-10';
const FEE_FREE_DATE = '2027-08-25';
const NONRESIDENT = { isUsResident: false };

function buildStay(
    parkId: string,
    startDate: string,
    dayCount: number,
    party: Partial<Party> = {},
) {
    const endDate = addDays(startDate, dayCount - 1);
    return createParkStay(buildTrip({ parkId, startDate, endDate }), buildParty(party));
}

const getTotalUsd = (...stays: ParkStay[]) => getTotalCostUsd(stays, FEE_RULES);

describe('Zion, Bryce Canyon, Arches, Grand Canyon and Yosemite in one car', () => {
    const buildRoute = (party: Partial<Party>) =>
        ['zion', 'brca', 'arch', 'grca', 'yose'].map((parkId, index) =>
            buildStay(parkId, addDays(SUMMER_DATE, 3 * index), 4, party),
        );

    test('cost residents $170, or $80 with a pass', () => {
        expect(comparePass(buildRoute({}), true, FEE_RULES)).toEqual({
            tripCount: 5,
            withoutPassUsd: 170,
            withPassUsd: 80,
        });
    });

    test('cost two nonresident adults $970, or $250 with a pass', () => {
        expect(comparePass(buildRoute(NONRESIDENT), false, FEE_RULES)).toEqual({
            tripCount: 5,
            withoutPassUsd: 970,
            withPassUsd: 250,
        });
    });
});

describe('validity', () => {
    test.each([
        ['yose', 7, 35],
        ['yose', 8, 70],
        ['hale', 4, 60],
        ['romo', 1, 30],
        ['romo', 2, 35],
        ['romo', 8, 65],
    ])('%s for %i days costs %i dollars', (parkId, dayCount, expectedUsd) => {
        expect(getTotalUsd(buildStay(parkId, SUMMER_DATE, dayCount))).toBe(expectedUsd);
    });
});

describe('rates', () => {
    test('charges the winter rate in winter', () => {
        expect(getTotalUsd(buildStay('glac', '2028-02-29', 2))).toBe(25);
    });

    test('charges each adult and no child on foot', () => {
        expect(
            getTotalUsd(buildStay('zion', SUMMER_DATE, 2, { entryMode: 'person', childCount: 3 })),
        ).toBe(40);
    });

    test('charges a party in a car per person where the park has no vehicle rate', () => {
        expect(getTotalUsd(buildStay('dena', SUMMER_DATE, 2, { adultCount: 3 }))).toBe(45);
    });

    test('charges per person and day at Isle Royale', () => {
        expect(getTotalUsd(buildStay('isro', SUMMER_DATE, 3))).toBe(42);
    });

    test.each([
        [4, 'zion', SUMMER_DATE, 30],
        [5, 'zion', SUMMER_DATE, 60],
        [4, 'bibe', SUMMER_DATE, 50],
        [4, 'lavo', SUMMER_DATE, 25],
        [4, 'lavo', '2027-12-10', 20],
    ])(
        'charges %i motorcycle riders at %s on %s %i dollars',
        (adultCount, parkId, date, expectedUsd) => {
            const stay = buildStay(parkId, date, 2, { entryMode: 'motorcycle', adultCount });
            expect(getTotalUsd(stay)).toBe(expectedUsd);
        },
    );

    test('charges nothing at a free park', () => {
        expect(getTotalUsd(buildStay('maca', SUMMER_DATE, 2, NONRESIDENT))).toBe(0);
    });
});

describe('Sequoia and Kings Canyon', () => {
    test('share one entrance fee and one nonresident fee, charged to the earlier stay', () => {
        const sequoia = buildStay('sequ', '2027-07-10', 3, NONRESIDENT);
        const kingsCanyon = buildStay('kica', '2027-07-12', 3, NONRESIDENT);
        expect(getStayCosts([kingsCanyon, sequoia], FEE_RULES)).toMatchObject([
            { stay: sequoia, totalUsd: 235, isPrepaid: false },
            { stay: kingsCanyon, totalUsd: 0, isPrepaid: true },
        ]);
    });

    test('charge again after the fee has expired', () => {
        expect(
            getTotalUsd(
                buildStay('sequ', '2027-07-10', 3, NONRESIDENT),
                buildStay('kica', '2027-07-17', 3, NONRESIDENT),
            ),
        ).toBe(470);
    });
});

describe('a fee-free day', () => {
    test('is free for residents', () => {
        expect(getTotalUsd(buildStay('zion', FEE_FREE_DATE, 1))).toBe(0);
    });

    test('does not cover the other days of a stay', () => {
        expect(getTotalUsd(buildStay('zion', FEE_FREE_DATE, 2))).toBe(35);
    });

    test('is not free for nonresidents', () => {
        expect(getTotalUsd(buildStay('zion', FEE_FREE_DATE, 1, NONRESIDENT))).toBe(235);
    });
});

describe('the nonresident fee', () => {
    test('is not charged for children', () => {
        expect(
            getTotalUsd(buildStay('zion', SUMMER_DATE, 2, { ...NONRESIDENT, childCount: 2 })),
        ).toBe(235);
    });

    test('is not charged before 2026', () => {
        expect(getTotalUsd(buildStay('zion', '2025-07-10', 2, NONRESIDENT))).toBe(35);
    });

    test('is counted once for a stay that needs two entrance fees', () => {
        expect(getTotalUsd(buildStay('zion', SUMMER_DATE, 10, NONRESIDENT))).toBe(270);
    });
});

describe('a pass', () => {
    const SIX_ADULTS_WITH_PASS = { ...NONRESIDENT, adultCount: 6, hasPass: true };

    test('covers everyone in one car', () => {
        expect(getTotalUsd(buildStay('zion', SUMMER_DATE, 2, SIX_ADULTS_WITH_PASS))).toBe(0);
    });

    test('covers four adults on foot', () => {
        expect(
            getTotalUsd(
                buildStay('zion', SUMMER_DATE, 2, { ...SIX_ADULTS_WITH_PASS, entryMode: 'person' }),
            ),
        ).toBe(240);
    });

    test('covers two motorcycles', () => {
        expect(
            getTotalUsd(
                buildStay('zion', SUMMER_DATE, 2, {
                    ...SIX_ADULTS_WITH_PASS,
                    entryMode: 'motorcycle',
                }),
            ),
        ).toBe(230);
    });

    test.each([
        [2, 10],
        [5, 15],
        [30, 40],
    ])(
        'does not cover the Smokies parking tag: %i days cost %i dollars',
        (dayCount, expectedUsd) => {
            expect(getTotalUsd(buildStay('grsm', SUMMER_DATE, dayCount, { hasPass: true }))).toBe(
                expectedUsd,
            );
        },
    );
});

describe('an ended stay', () => {
    const listTotalsUsd = (stays: ParkStay[], today: string) =>
        getStayCosts(stays, FEE_RULES, today).map(({ totalUsd }) => totalUsd);

    test('is not repriced to an annual parking tag by later stays', () => {
        const stays = ['2027-03-01', '2027-05-01', '2027-09-01'].map((date) =>
            buildStay('grsm', date, 5),
        );
        expect(listTotalsUsd(stays, '2027-07-01')).toEqual([15, 15, 15]);
    });

    test('covers a later stay while its purchase is valid', () => {
        const stays = [buildStay('grsm', '2027-07-01', 4), buildStay('grsm', '2027-07-06', 2)];
        expect(listTotalsUsd(stays, '2027-07-05')).toEqual([15, 0]);
    });
});

describe('the pass period', () => {
    const joshuaTree = buildStay('jotr', '2027-01-10', 3);
    const deathValley = buildStay('deva', '2027-12-20', 3);
    const laterStays = ['zion', 'brca', 'grca'].map((parkId, index) =>
        buildStay(parkId, addDays('2028-01-10', 3 * index), 3),
    );
    const stays = [joshuaTree, deathValley, ...laterStays];

    test('ends after 12 months', () => {
        expect(listPassPeriodStays(joshuaTree, stays, FEE_RULES)).toEqual([
            joshuaTree,
            deathValley,
        ]);
    });

    test('is the one in which a pass covers the most fees', () => {
        expect(listPassPeriodStays(deathValley, stays, FEE_RULES)).toEqual([
            deathValley,
            ...laterStays,
        ]);
    });
});
