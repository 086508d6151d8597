import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../domain/dates';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function GuideFooter({ contentDate }: { contentDate: LocalDate }): ReactNode {
    const { t, formatDate } = useFormatter();
    const styles = useStyles();
    return (
        <View style={styles.footer}>
            <View style={styles.offlineNote}>
                <Icon name="check-circle-outline" size={16} color="positiveText" />
                <Text preset="label" color="positiveText" style={styles.shrink}>
                    {t('parkDetail.worksOffline')}
                </Text>
            </View>
            <Text preset="caption" color="textSecondary" align="center">
                {t('parkDetail.sources', { date: formatDate(contentDate) })}
            </Text>
            <Text preset="caption" color="textSecondary" align="center">
                {t('parkDetail.independence')}
            </Text>
        </View>
    );
}
