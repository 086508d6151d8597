import { useMemo } from 'react';
import { PARKS } from '../../catalog/parks';
import { listAllParks, searchParks, type ParkResult } from '../../domain/parkSearch';
import { useAppSelector } from '../../store/hooks';
import { selectSearchIndex } from '../../store/parks.selectors';

/** An empty `query` gives all parks by name, without building the index. */
export function useParkSearch(query: string): ParkResult[] {
    const index = useAppSelector((state) => (query === '' ? null : selectSearchIndex(state)));
    return useMemo(() => (index ? searchParks(index, query) : listAllParks(PARKS)), [index, query]);
}
