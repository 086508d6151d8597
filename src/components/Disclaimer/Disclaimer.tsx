import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { styles } from './style';

/** The wordmark is a logo, so it is not translated. */
const WORDMARK = 'Parkward';

export function Disclaimer(): ReactNode {
    const { t } = useTranslation();
    return (
        <View style={styles.disclaimer}>
            <Text preset="wordmark" color="actionFill" align="center">
                {WORDMARK}
            </Text>
            <Text preset="caption" color="textSecondary" align="center">
                {t('settings.disclaimer')}
            </Text>
        </View>
    );
}
