import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useIsLargeText } from '../../store/hooks';
import { selectProgress } from '../../store/visits.selectors';
import { AddButton } from '../Button/AddButton';
import { TabHeader } from '../Screen/TabHeader';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function PassportHeader({ isCollapsed }: { isCollapsed: boolean }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isLargeText = useIsLargeText();
    const { visitCount, parkCount } = useAppSelector(selectProgress);

    return (
        <TabHeader
            title={t('tabs.passport')}
            isCollapsed={isCollapsed}
            action={
                <View style={styles.headerActions}>
                    {isCollapsed && !isLargeText && (
                        <Text preset="label" color="positiveText">
                            {t('passport.progress', { visitCount, parkCount })}
                        </Text>
                    )}
                    <AddButton
                        label={t('passport.addVisit')}
                        isLabelHidden={isCollapsed || isLargeText}
                        onPress={() => navigation.navigate('AddVisits')}
                    />
                </View>
            }
        />
    );
}
