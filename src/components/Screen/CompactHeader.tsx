import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../Button/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export interface CompactHeaderProps {
    title?: string;
    subtitle?: string;
    action?: ReactNode;
}

/** The header of a pushed screen: a back button, a title and one action. */
export function CompactHeader({ title, subtitle, action }: CompactHeaderProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useAppNavigation();
    return (
        <View pointerEvents="box-none" style={[styles.headerRow, { marginTop: insets.top }]}>
            <IconButton
                icon="arrow-left"
                tone="brand"
                label={t('common.back')}
                onPress={navigation.goBack}
            />
            <View style={styles.headerText}>
                {title ? (
                    <Text
                        role="heading"
                        preset={subtitle ? 'headline' : 'heading'}
                        isBold
                        numberOfLines={subtitle ? 1 : 2}
                    >
                        {title}
                    </Text>
                ) : null}
                {subtitle ? (
                    <Text preset="caption" color="textSecondary" numberOfLines={1}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {action}
        </View>
    );
}
