import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { getPark } from '../../catalog/parks';
import type { TripForm } from '../../domain/trip';
import { useAppNavigation } from '../../navigation/routes';
import { useFormatter } from '../../store/hooks';
import { FormField } from '../Form/FormField';
import { ParkImage } from '../ParkImage/ParkImage';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

export const ParkField = memo(function ParkField(): ReactNode {
    const { t } = useFormatter();
    const navigation = useAppNavigation();
    const { field } = useController<TripForm, 'parkId'>({ name: 'parkId' });

    function openPicker(): void {
        Keyboard.dismiss();
        navigation.navigate('ParkPicker', { selectedParkId: field.value });
    }

    return (
        <FormField label={t('tripEditor.park')}>
            <SelectedPark parkId={field.value} onPress={openPicker} />
        </FormField>
    );
});

function SelectedPark({ parkId, onPress }: { parkId: string; onPress(): void }): ReactNode {
    const { t, formatStates } = useFormatter();
    const styles = useStyles();
    const { name, states } = getPark(parkId);
    return (
        <Touchable
            aria-label={t('tripEditor.changePark', { park: name })}
            onPress={onPress}
            style={styles.parkCard}
        >
            <ParkImage parkId={parkId} size="card" style={styles.parkPicture} />
            <View style={styles.parkRow}>
                <View style={styles.shrink}>
                    <Text preset="headline">{name}</Text>
                    <Text preset="caption" color="textSecondary">
                        {formatStates(states)}
                    </Text>
                </View>
                <View style={styles.changeLabel}>
                    <Text preset="label" color="positiveText">
                        {t('tripEditor.change')}
                    </Text>
                </View>
            </View>
        </Touchable>
    );
}
