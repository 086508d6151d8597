import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import type { ParkResult } from '../../domain/parkSearch';
import type { VisitsByParkId } from '../../domain/progress';
import { EMPTY_STATE_BUTTON } from '../../theme/layout';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { ListCell } from '../ListCell/ListCell';
import { useParkSearch } from '../ParkSearch/useParkSearch';
import { SearchField } from '../SearchField/SearchField';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { Text } from '../Text/Text';
import { ParkOptionRow } from './ParkOptionRow';
import { useStyles } from './style';
import type { SelectedDates } from './useVisitDraft';

type ListItem = { type: 'hint' | 'visitedHeader' } | { type: 'park'; park: Park };

interface ParkOptionListProps {
    visits: VisitsByParkId;
    selectedDates: SelectedDates;
    onChange(parkId: string, isSelected: boolean): void;
    onEditDate(parkId: string): void;
}

/** A searchable list of the unvisited parks, followed by the visited ones. */
export function ParkOptionList({
    visits,
    selectedDates,
    ...rowProps
}: ParkOptionListProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [query, setQuery] = useState('');
    const results = useParkSearch(query);
    const items = useMemo(() => buildListItems(results, visits), [results, visits]);
    const listRef = useRef<FlashListRef<ListItem>>(null);

    function changeQuery(text: string): void {
        setQuery(text);
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    function renderItem({ item }: { item: ListItem }): ReactElement {
        return (
            <View style={styles.column}>
                {item.type === 'hint' && (
                    <Text preset="caption" color="textSecondary" style={styles.hint}>
                        {t('addVisits.hint')}
                    </Text>
                )}
                {item.type === 'visitedHeader' && (
                    <SectionHeader
                        title={t('addVisits.visitedSection')}
                        caption={t('addVisits.visitedSectionCaption')}
                    />
                )}
                {item.type === 'park' && (
                    <ParkOptionRow
                        {...rowProps}
                        park={item.park}
                        isVisited={item.park.id in visits}
                        isSelected={selectedDates.has(item.park.id)}
                        date={selectedDates.get(item.park.id) ?? null}
                    />
                )}
            </View>
        );
    }

    return (
        <>
            <View style={[styles.column, styles.search]}>
                <SearchField
                    placeholder={t('addVisits.search')}
                    value={query}
                    onChangeText={changeQuery}
                />
            </View>
            <FlashList
                ref={listRef}
                data={items}
                keyExtractor={(item) => (item.type === 'park' ? item.park.id : item.type)}
                getItemType={(item) => item.type}
                renderItem={renderItem}
                CellRendererComponent={ListCell}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.listContent}
                ListEmptyComponent={
                    <EmptyState
                        icon="binoculars"
                        title={t('addVisits.noMatchTitle')}
                        message={t('addVisits.noMatchMessage')}
                        style={styles.emptyState}
                    >
                        <Button
                            label={t('common.clearSearch')}
                            onPress={() => changeQuery('')}
                            style={EMPTY_STATE_BUTTON}
                        />
                    </EmptyState>
                }
            />
        </>
    );
}

function buildListItems(results: ParkResult[], visits: VisitsByParkId): ListItem[] {
    const unvisitedResults = results.filter(({ park }) => !(park.id in visits));
    const visitedResults = results.filter(({ park }) => park.id in visits);
    return [
        ...buildSection({ type: 'hint' }, unvisitedResults),
        ...buildSection({ type: 'visitedHeader' }, visitedResults),
    ];
}

function buildSection(header: ListItem, results: ParkResult[]): ListItem[] {
    const parkItems = results.map(({ park }): ListItem => ({ type: 'park', park }));
    return parkItems.length > 0 ? [header, ...parkItems] : [];
}
