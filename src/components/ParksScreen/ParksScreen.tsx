import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { countActiveFilters, NO_FILTERS, type ParkFilters } from '../../domain/parkFilters';
import type { ParkSortOrder } from '../../domain/parkSort';
import { useIsLargeText } from '../../store/hooks';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { Deferred } from '../Deferred/Deferred';
import { ParkCategories } from '../ParkCategories/ParkCategories';
import { CATEGORY_ROW_HEIGHT } from '../ParkCategories/style';
import { FilterButton } from '../ParkFilters/FilterButton';
import { FilterSheet, type FilterSheetScope } from '../ParkFilters/FilterSheet';
import { QuickFilters } from '../ParkFilters/QuickFilters';
import { NoResults } from './NoResults';
import { ParkSortButton } from './ParkSortButton';
import { ResultList } from './ResultList';
import { ResultMap } from './ResultMap';
import { ResultRow } from './ResultRow';
import { SearchRow } from './SearchRow';
import { useStyles } from './style';
import { useParkResults } from './useParkResults';
import { ViewModeToggle, type ViewMode } from './ViewModeToggle';

export function ParksScreen(): ReactNode {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const [viewMode, setViewMode] = useState<ViewMode>('list');
    const [query, setQuery] = useState('');
    const [filters, setFilters] = useState(NO_FILTERS);
    const [sortOrder, setSortOrder] = useState<ParkSortOrder>('name');
    const [sheetScope, setSheetScope] = useState<FilterSheetScope | null>(null);

    const trimmedQuery = query.trim();
    const results = useParkResults(trimmedQuery, filters, sortOrder);
    const filterCount = countActiveFilters(filters);
    const isList = viewMode === 'list';
    const hasCategories = isList && !isLargeText && trimmedQuery === '' && filterCount === 0;
    const deferredRowsHeight =
        (hasCategories ? CATEGORY_ROW_HEIGHT : 0) + (isList ? MIN_TOUCH_SIZE : 0);
    const ResultView = isList ? ResultList : ResultMap;

    const changeFilters = useCallback(
        (changes: Partial<ParkFilters>) => setFilters((current) => ({ ...current, ...changes })),
        [],
    );

    function clearSearchAndFilters(): void {
        setQuery('');
        setFilters(NO_FILTERS);
    }

    const controls = (
        <View>
            <SearchRow query={query} onChangeQuery={setQuery}>
                <FilterButton filterCount={filterCount} onPress={() => setSheetScope('all')} />
            </SearchRow>
            <QuickFilters filters={filters} onChange={changeFilters} onOpenSheet={setSheetScope} />
            {/* These rows format numbers and dates, and the first use of Intl is slow. */}
            <Deferred fallback={<View style={{ height: deferredRowsHeight }} />}>
                {hasCategories && <ParkCategories onSelect={setFilters} />}
                {isList && results.length > 0 && (
                    <ResultRow count={results.length}>
                        <ParkSortButton
                            sortOrder={sortOrder}
                            onPress={() => setSheetScope('sortOrder')}
                        />
                    </ResultRow>
                )}
            </Deferred>
        </View>
    );

    return (
        <View style={styles.screen}>
            <ResultView
                results={results}
                headerAction={<ViewModeToggle value={viewMode} onChange={setViewMode} />}
                controls={controls}
                emptyState={
                    <NoResults
                        query={trimmedQuery}
                        filterCount={filterCount}
                        onClear={clearSearchAndFilters}
                    />
                }
            />
            {sheetScope && (
                <FilterSheet
                    scope={sheetScope}
                    filters={filters}
                    sortOrder={sortOrder}
                    resultCount={results.length}
                    onChange={changeFilters}
                    onChangeSortOrder={setSortOrder}
                    onClose={() => setSheetScope(null)}
                />
            )}
        </View>
    );
}
