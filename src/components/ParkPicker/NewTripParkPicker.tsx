import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { ParkSearchScreen } from './ParkSearchScreen';

/** Starts a new trip to the selected park. */
export function NewTripParkPicker({ navigation }: ScreenProps<'NewTripParkPicker'>): ReactNode {
    const { t } = useTranslation();
    return (
        <ParkSearchScreen
            title={t('parkPicker.title')}
            onSelect={(parkId) => navigation.replace('TripEditor', { parkId })}
        />
    );
}
