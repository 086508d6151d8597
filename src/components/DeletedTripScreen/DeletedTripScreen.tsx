import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState/EmptyState';
import { StackScreen } from '../Screen/StackScreen';
import { styles } from './style';

/** Replaces a screen that is still in the stack after its trip was deleted. */
export function DeletedTripScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <StackScreen>
            <EmptyState
                icon="bag-personal-off-outline"
                title={t('trips.deletedTitle')}
                message={t('trips.deletedMessage')}
                style={styles.emptyState}
            />
        </StackScreen>
    );
}
