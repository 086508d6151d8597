import type { Park } from './park';
import type { ParkResult } from './parkSearch';

/** Search results are in `name` order, which also breaks the ties of the other orders. */
export const PARK_SORT_ORDERS = ['name', 'state', 'visitors'] as const;
export type ParkSortOrder = (typeof PARK_SORT_ORDERS)[number];

/** Returns the keys of `stateNames` in the alphabetical order of their names in `locale`. */
export function sortStateCodes(stateNames: Record<string, string>, locale: string): string[] {
    const collator = new Intl.Collator(locale);
    return Object.entries(stateNames)
        .sort(([, firstName], [, secondName]) => collator.compare(firstName, secondName))
        .map(([stateCode]) => stateCode);
}

/** A park in several states sorts by the state that it lists first. */
export function sortResultsByState(results: ParkResult[], stateCodes: string[]): ParkResult[] {
    return sortWithinRanks(results, (park) => stateCodes.indexOf(park.states[0] ?? ''));
}

/** Most visited first. */
export function sortResultsByVisitors(results: ParkResult[]): ParkResult[] {
    return sortWithinRanks(results, (park) => -park.annualVisitors);
}

function sortWithinRanks(results: ParkResult[], getKey: (park: Park) => number): ParkResult[] {
    return [...results].sort(
        (first, second) => first.rank - second.rank || getKey(first.park) - getKey(second.park),
    );
}
