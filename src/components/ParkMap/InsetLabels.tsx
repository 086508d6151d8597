import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAP } from '../../catalog/map';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function InsetLabels(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.insetLabels}>
            {MAP.insets.map(({ stateCode, width }) => (
                <Text
                    key={stateCode}
                    preset="fixedLabel"
                    color="textSecondary"
                    align="center"
                    style={[styles.insetLabel, { flexGrow: width }]}
                >
                    {t(`parkMap.insets.${stateCode}`)}
                </Text>
            ))}
        </View>
    );
}
