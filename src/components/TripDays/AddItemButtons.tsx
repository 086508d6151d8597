import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { useAppNavigation } from '../../navigation/routes';
import { AddButton } from '../Button/AddButton';
import { useStyles } from './style';

interface AddItemButtonsProps {
    trip: Trip;
    dayIndex: number;
}

export function AddItemButtons({ trip, dayIndex }: AddItemButtonsProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const { hikes, drives } = getPark(trip.parkId);
    const params = { tripId: trip.id, dayIndex };
    return (
        <View style={styles.addButtons}>
            {hikes.length + drives.length > 0 && (
                <AddButton
                    label={t('days.addOuting')}
                    onPress={() => navigation.navigate('PlanItemPicker', params)}
                />
            )}
            <AddButton
                label={t('days.addNote')}
                onPress={() => navigation.navigate('PlanItemEditor', params)}
            />
        </View>
    );
}
