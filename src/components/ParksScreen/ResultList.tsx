import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ParkResult } from '../../domain/parkSearch';
import { useIsLargeText } from '../../store/hooks';
import { getSideMargin } from '../../theme/layout';
import { AdBanner } from '../AdBanner/AdBanner';
import { Deferred } from '../Deferred/Deferred';
import { ListCell } from '../ListCell/ListCell';
import { ParkCard } from '../ParkCard/ParkCard';
import { TabHeader } from '../Screen/TabHeader';
import { useHeaderCollapse } from '../Screen/useHeaderCollapse';
import type { ResultViewProps } from './resultViewProps';
import { GRID_PADDING, useStyles } from './style';

const MIN_TABLET_WIDTH = 600;

export function ResultList({
    results,
    headerAction,
    controls,
    emptyState,
}: ResultViewProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { isCollapsed, scrollProps } = useHeaderCollapse();
    const listRef = useRef<FlashListRef<ParkResult>>(null);
    useScrollToTop(listRef);

    const isLargeText = useIsLargeText();
    const { width } = useWindowDimensions();
    const phoneColumnCount = isLargeText ? 1 : 2;
    const columnCount = width < MIN_TABLET_WIDTH ? phoneColumnCount : phoneColumnCount + 1;
    const sideMargin = getSideMargin(width);

    const renderCard: ListRenderItem<ParkResult> = useCallback(
        ({ item: { park, match } }) => (
            <View style={styles.cell}>
                <ParkCard park={park} match={match} layout={isLargeText ? 'wide' : 'grid'} />
            </View>
        ),
        [isLargeText, styles],
    );

    return (
        <>
            <TabHeader title={t('tabs.parks')} action={headerAction} isCollapsed={isCollapsed} />
            <FlashList
                ref={listRef}
                {...scrollProps}
                data={results}
                keyExtractor={getParkId}
                renderItem={renderCard}
                numColumns={columnCount}
                CellRendererComponent={ListCell}
                // Scroll anchoring would move the search field off screen after a new sort.
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={controls}
                ListHeaderComponentStyle={styles.listHeader}
                ListEmptyComponent={emptyState}
                ListFooterComponent={DeferredAdBanner}
                // Hidden, not unmounted: a new banner can open the consent sheet over the filters.
                ListFooterComponentStyle={results.length > 0 ? styles.listFooter : styles.hidden}
                contentContainerStyle={{ paddingHorizontal: sideMargin + GRID_PADDING }}
            />
        </>
    );
}

function DeferredAdBanner(): ReactNode {
    return (
        <Deferred>
            <AdBanner />
        </Deferred>
    );
}

function getParkId({ park }: ParkResult): string {
    return park.id;
}
