import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './style';

export function EmptyPackingList({ tripId }: { tripId: string }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    return (
        <EmptyState
            icon="bag-personal-outline"
            title={t('packing.emptyTitle')}
            message={t('packing.emptyMessage')}
            style={styles.emptyState}
        >
            <Button
                icon="plus"
                label={t('packingEditor.newTitle')}
                onPress={() =>
                    navigation.navigate('PackingItemEditor', { tripId, category: 'essentials' })
                }
                style={styles.emptyStateButton}
            />
        </EmptyState>
    );
}
