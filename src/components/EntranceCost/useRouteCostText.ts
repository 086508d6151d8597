import type { Trip } from '../../domain/trip';

/** Returns the total entrance cost of `trips` as a short text, or `null` when it is unknown. */
export function useRouteCostText(_trips: Trip[]): string | null {
    return null;
}
