import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { useStyles } from './style';

export function EmptyDay(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <ListCard style={styles.emptyDay}>
            <ListRow
                icon="sign-direction"
                title={t('days.emptyTitle')}
                subtitle={t('days.emptyMessage')}
            />
        </ListCard>
    );
}
