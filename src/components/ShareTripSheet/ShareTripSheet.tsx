import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import { hasConfirmation } from '../../domain/reservation';
import type { Trip } from '../../domain/trip';
import { formatTripShareText } from '../../i18n/tripShareText';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectTripPlanItems, selectTripReservations } from '../../store/records.selectors';
import { Button } from '../Button/Button';
import { CheckboxField } from '../Form/CheckboxField';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { useStyles } from './style';

/** Previews the text of `trip` and passes it to the system share sheet. */
export function ShareTripSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { system } = useServices();
    const { reportFailure } = useSystemActions();
    const styles = useStyles();
    const reservations = useAppSelector((state) => selectTripReservations(state, trip.id));
    const planItems = useAppSelector((state) => selectTripPlanItems(state, trip.id));
    const [shouldIncludeCodes, setShouldIncludeCodes] = useState(false);
    const text = formatTripShareText(
        { trip, park: getPark(trip.parkId), reservations, planItems, shouldIncludeCodes },
        formatter,
    );

    function shareText(): void {
        onClose();
        system.shareText(text).catch(reportFailure);
    }

    const footer = (
        <View style={styles.footer}>
            {reservations.some(hasConfirmation) && (
                <CheckboxField
                    label={t('tripShare.includeCodes')}
                    isChecked={shouldIncludeCodes}
                    onChange={setShouldIncludeCodes}
                />
            )}
            <Button icon="share-variant-outline" label={t('tripShare.share')} onPress={shareText} />
        </View>
    );
    return (
        <Sheet title={t('tripShare.title')} footer={footer} onClose={onClose}>
            <View style={styles.preview}>
                <Text preset="caption">{text}</Text>
            </View>
        </Sheet>
    );
}
