import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { ParkSearchScreen } from './ParkSearchScreen';

/** Returns the selected park to the trip editor below it. */
export function ParkPicker({ route, navigation }: ScreenProps<'ParkPicker'>): ReactNode {
    const { t } = useTranslation();
    return (
        <ParkSearchScreen
            title={t('parkPicker.title')}
            selectedParkId={route.params.selectedParkId}
            onSelect={(parkId) => navigation.popTo('TripEditor', { parkId }, { merge: true })}
        />
    );
}
