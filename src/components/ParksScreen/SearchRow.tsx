import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { SearchField } from '../SearchField/SearchField';
import { useStyles } from './style';

/** The window width that the full placeholder needs at a font scale of 1. */
const MIN_FULL_PLACEHOLDER_WIDTH = 360;

interface SearchRowProps {
    query: string;
    onChangeQuery(query: string): void;
}

/** `children` go at the end of the row. */
export function SearchRow({
    query,
    onChangeQuery,
    children,
}: PropsWithChildren<SearchRowProps>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const { fontScale } = useTextEnvironment();
    const isNarrow = width < MIN_FULL_PLACEHOLDER_WIDTH * fontScale;
    return (
        <View style={styles.searchRow}>
            <SearchField
                placeholder={t(isNarrow ? 'parks.searchShort' : 'parks.search')}
                value={query}
                onChangeText={onChangeQuery}
                style={styles.searchField}
            />
            {children}
        </View>
    );
}
