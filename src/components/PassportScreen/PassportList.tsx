import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DEFAULT_BADGE_QUERY, type BadgeQuery } from '../../domain/badges';
import type { Region } from '../../domain/regions';
import { useAppSelector } from '../../store/hooks';
import { selectVisitsByParkId } from '../../store/visits.selectors';
import { AdBanner } from '../AdBanner/AdBanner';
import { useBadgeColumns } from '../BadgeGrid/useBadgeColumns';
import { ListCell } from '../ListCell/ListCell';
import type { ScrollProps } from '../Screen/useHeaderCollapse';
import { buildListItems, getItemKey, type ListItem } from './listItems';
import { PassportSection } from './PassportSection';
import { useStyles } from './style';

interface PassportListProps {
    scrollProps: ScrollProps;
    onSelectPark(parkId: string): void;
}

export const PassportList = memo(function PassportList({
    scrollProps,
    onSelectPark,
}: PassportListProps): ReactNode {
    const styles = useStyles();
    const { columnCount } = useBadgeColumns();
    const visits = useAppSelector(selectVisitsByParkId);
    const [query, setQuery] = useState(DEFAULT_BADGE_QUERY);
    const items = useMemo(
        () => buildListItems(visits, query, columnCount),
        [visits, query, columnCount],
    );
    const gridHeaderIndex = items.findIndex(({ type }) => type === 'gridHeader');
    const listRef = useRef<FlashListRef<ListItem>>(null);
    useScrollToTop(listRef);

    const updateQuery = useCallback(
        (fields: Partial<BadgeQuery>) => setQuery((current) => ({ ...current, ...fields })),
        [],
    );

    const showRegionBadges = useCallback(
        (region: Region) => {
            updateQuery({ region, visitStatus: 'all' });
            void listRef.current?.scrollToIndex({ index: gridHeaderIndex, animated: true });
        },
        [gridHeaderIndex, updateQuery],
    );

    const renderItem = useCallback(
        ({ item }: { item: ListItem }) => (
            <View style={styles.column}>
                <PassportSection
                    item={item}
                    query={query}
                    onChangeQuery={updateQuery}
                    onSelectRegion={showRegionBadges}
                    onSelectPark={onSelectPark}
                />
            </View>
        ),
        [onSelectPark, query, showRegionBadges, styles, updateQuery],
    );

    return (
        <FlashList
            ref={listRef}
            {...scrollProps}
            data={items}
            keyExtractor={getItemKey}
            getItemType={(item) => item.type}
            renderItem={renderItem}
            CellRendererComponent={ListCell}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListFooterComponent={AdBanner}
            ListFooterComponentStyle={styles.column}
        />
    );
});
