import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../ListRow/ListRow';
import { useStyles } from './style';

export function EmptyDay(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.emptyDay}>
            <ListRow
                icon="sign-direction"
                iconTone="surface"
                title={t('days.emptyTitle')}
                subtitle={t('days.emptyMessage')}
            />
        </View>
    );
}
