import { groupByKey } from './collections';
import type { EntryMode, EntryRate } from './fees';

const DISPLAY_ORDER: EntryMode[] = ['vehicle', 'person', 'motorcycle'];

/** Rates that share `validDays` and `season`. */
export interface RateGroup extends Pick<EntryRate, 'validDays' | 'season'> {
    rates: EntryRate[];
}

/** Returns the highest rate of each entry mode that the park charges for; none for a free park. */
export function listStandardRates(rates: EntryRate[]): EntryRate[] {
    const descendingRates = [...rates].sort((first, second) => second.usd - first.usd);
    return DISPLAY_ORDER.flatMap((mode) => descendingRates.find(({ kind }) => kind === mode) ?? []);
}

/** Returns the off-season and short-stay rates. */
export function groupReducedRates(rates: EntryRate[]): RateGroup[] {
    const standardRates = listStandardRates(rates);
    const reducedRates = DISPLAY_ORDER.flatMap((mode) =>
        rates.filter((rate) => rate.kind === mode && !standardRates.includes(rate)),
    );
    const groups = groupByKey(reducedRates, ({ validDays, season }) =>
        [validDays, season?.from, season?.to].join(),
    );
    return [...groups.values()].map((group) => {
        const { validDays, season } = group[0]!;
        return { validDays, season, rates: group };
    });
}
