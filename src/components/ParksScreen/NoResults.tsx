import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './style';

interface NoResultsProps {
    query: string;
    filterCount: number;
    onClear(): void;
}

export function NoResults({ query, filterCount, onClear }: NoResultsProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();

    function formatMessage(): string {
        if (query === '') {
            return t('parks.empty.filters');
        }
        return filterCount === 0
            ? t('parks.empty.query', { query })
            : t('parks.empty.queryWithFilters', { query, count: filterCount });
    }

    return (
        <EmptyState
            icon="binoculars"
            title={t('parks.empty.title')}
            message={formatMessage()}
            style={styles.emptyState}
        >
            <Button label={t('parks.empty.clear')} onPress={onClear} style={styles.clearButton} />
        </EmptyState>
    );
}
