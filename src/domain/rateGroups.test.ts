import { PARKS } from '../catalog/parks';
import type { EntryRate } from './fees';
import { groupReducedRates, listStandardRates } from './rateGroups';

const WINTER = { from: '11-01', to: '04-30' };
const VEHICLE: EntryRate = { kind: 'vehicle', usd: 35, validDays: 7 };
const PERSON: EntryRate = { kind: 'person', usd: 20, validDays: 7 };
const ONE_DAY_VEHICLE: EntryRate = { kind: 'vehicle', usd: 30, validDays: 1 };
const WINTER_VEHICLE: EntryRate = { ...VEHICLE, usd: 25, season: WINTER };
const WINTER_PERSON: EntryRate = { ...PERSON, usd: 15, season: WINTER };

test('the standard rate of a mode is its highest', () => {
    expect(listStandardRates([ONE_DAY_VEHICLE, VEHICLE, WINTER_VEHICLE])).toEqual([VEHICLE]);
});

test('the vehicle rate comes first', () => {
    expect(listStandardRates([PERSON, VEHICLE])).toEqual([VEHICLE, PERSON]);
});

test('a mode without a rate is omitted', () => {
    expect(listStandardRates([PERSON])).toEqual([PERSON]);
});

test('reduced rates are grouped by validity and season', () => {
    expect(
        groupReducedRates([VEHICLE, PERSON, WINTER_PERSON, ONE_DAY_VEHICLE, WINTER_VEHICLE]),
    ).toEqual([
        { validDays: 1, rates: [ONE_DAY_VEHICLE] },
        { validDays: 7, season: WINTER, rates: [WINTER_VEHICLE, WINTER_PERSON] },
    ]);
});

// The fee card states one validity for all standard rates.
test('the standard rates of each catalog park share one validity', () => {
    const mixedParks = PARKS.filter(({ feePolicy }) => {
        const validities = listStandardRates(feePolicy.rates).map(({ validDays }) => validDays);
        return new Set(validities).size > 1;
    });

    expect(mixedParks.map(({ id }) => id)).toEqual([]);
});
