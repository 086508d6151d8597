import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { Wordmark } from '../Wordmark/Wordmark';
import { styles } from './style';

export function Disclaimer(): ReactNode {
    const { t } = useTranslation();
    return (
        <View style={styles.disclaimer}>
            <Wordmark />
            <Text preset="caption" color="textSecondary" align="center">
                {t('settings.disclaimer')}
            </Text>
        </View>
    );
}
