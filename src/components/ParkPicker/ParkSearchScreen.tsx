import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Park } from '../../domain/park';
import type { ParkResult } from '../../domain/parkSearch';
import { useIsLargeText } from '../../store/hooks';
import { EMPTY_STATE_BUTTON } from '../../theme/layout';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { ListCell } from '../ListCell/ListCell';
import { useParkSearch } from '../ParkSearch/useParkSearch';
import { CompactHeader } from '../Screen/CompactHeader';
import { SearchField } from '../SearchField/SearchField';
import { Text } from '../Text/Text';
import { ParkOption } from './ParkOption';
import { useStyles } from './style';

type ParkItem = Pick<ParkResult, 'park' | 'match'>;

interface ParkSearchScreenProps {
    title: string;
    /** Shown above the list. */
    caption?: string;
    /** Listed while the query is empty. The default is every park by name. */
    suggestions?: ParkItem[];
    /** Each row shows its distance from this park. */
    origin?: Park;
    selectedParkId?: string;
    onSelect(parkId: string): void;
}

export function ParkSearchScreen({
    title,
    caption,
    suggestions,
    origin,
    selectedParkId,
    onSelect,
}: ParkSearchScreenProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isLargeText = useIsLargeText();
    const listRef = useRef<FlashListRef<ParkItem>>(null);
    const [query, setQuery] = useState('');
    const searchResults = useParkSearch(query);
    const items = suggestions && query === '' ? suggestions : searchResults;

    function changeQuery(text: string): void {
        setQuery(text);
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <CompactHeader title={title} />
            <View style={[styles.column, styles.search]}>
                <SearchField
                    placeholder={isLargeText ? t('parks.searchShort') : t('parks.search')}
                    value={query}
                    onChangeText={changeQuery}
                />
            </View>
            <FlashList
                ref={listRef}
                data={items}
                CellRendererComponent={ListCell}
                keyExtractor={({ park }) => park.id}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingBottom: insets.bottom }}
                renderItem={({ item: { park, match } }) => (
                    <ParkOption
                        park={park}
                        match={match}
                        origin={origin}
                        isSelected={park.id === selectedParkId}
                        onSelect={onSelect}
                    />
                )}
                ListHeaderComponent={
                    caption && items.length > 0 ? (
                        <Text preset="caption" color="textSecondary" style={styles.column}>
                            {caption}
                        </Text>
                    ) : null
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="binoculars"
                        title={t('parks.empty.title')}
                        message={t('parks.empty.query', { query })}
                        style={[styles.column, styles.emptyState]}
                    >
                        <Button
                            label={t('common.clearSearch')}
                            onPress={() => changeQuery('')}
                            style={EMPTY_STATE_BUTTON}
                        />
                    </EmptyState>
                }
            />
        </KeyboardAvoidingView>
    );
}
