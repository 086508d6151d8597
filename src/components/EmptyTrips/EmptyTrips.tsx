import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button/Button';
import { TabScreen } from '../Screen/TabScreen';
import { Text } from '../Text/Text';
import { ParkPostcards } from './ParkPostcards';
import { SeasonSuggestions } from './SeasonSuggestions';
import { useStyles } from './style';

export function EmptyTrips(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    return (
        <TabScreen title={t('tabs.trips')}>
            <View style={styles.introduction}>
                <ParkPostcards />
                <View style={styles.text}>
                    <Text role="heading" preset="title" align="center">
                        {t('trips.emptyTitle')}
                    </Text>
                    <Text color="textSecondary" align="center">
                        {t('trips.emptyMessage')}
                    </Text>
                </View>
                <Button
                    icon="plus"
                    label={t('trips.newTrip')}
                    onPress={() => navigation.navigate('NewTripParkPicker')}
                    style={styles.button}
                />
            </View>
            <SeasonSuggestions />
        </TabScreen>
    );
}
