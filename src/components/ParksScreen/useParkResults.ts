import { useMemo } from 'react';
import { matchesFilters, type ParkFilters } from '../../domain/parkFilters';
import type { ParkResult } from '../../domain/parkSearch';
import {
    sortResultsByState,
    sortResultsByVisitors,
    type ParkSortOrder,
} from '../../domain/parkSort';
import { useAppSelector } from '../../store/hooks';
import { selectSortedStateCodes } from '../../store/parks.selectors';
import { useParkSearch } from '../ParkSearch/useParkSearch';

/** Reads the visits and the state order only while a filter or the sort depends on them. */
export function useParkResults(
    query: string,
    filters: ParkFilters,
    sortOrder: ParkSortOrder,
): ParkResult[] {
    const searchResults = useParkSearch(query);
    const visits = useAppSelector((state) => (filters.visitStatus === 'all' ? null : state.visits));
    const stateCodes = useAppSelector((state) =>
        sortOrder === 'state' ? selectSortedStateCodes(state) : null,
    );

    return useMemo(() => {
        const results = searchResults.filter(({ park }) =>
            matchesFilters(park, filters, visits?.[park.id] !== undefined),
        );
        if (stateCodes) {
            return sortResultsByState(results, stateCodes);
        }
        return sortOrder === 'visitors' ? sortResultsByVisitors(results) : results;
    }, [filters, searchResults, sortOrder, stateCodes, visits]);
}
