import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PARKS } from '../../catalog/parks';
import { useChangeAnnouncement } from '../../providers/useAnnouncement';
import { Text } from '../Text/Text';
import { useStyles } from './style';

/** The number of results. `children` go at the end of the row. */
export function ResultRow({ count, children }: PropsWithChildren<{ count: number }>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const countText = t(count === PARKS.length ? 'parks.allCount' : 'parks.count', { count });
    useChangeAnnouncement(countText);
    return (
        <View style={styles.resultRow}>
            <Text role="heading" preset="headline" style={styles.wrappingText}>
                {countText}
            </Text>
            {children}
        </View>
    );
}
