import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Reservation } from '../domain/reservation';
import { useServices } from '../providers/ServicesProvider';
import { useShowToast } from '../providers/ToastProvider';
import type { ReminderTap } from '../services/reminders.service';
import { useAppDispatch } from '../store/hooks';
import { resolveReminderTap } from '../store/reminderTaps.thunks';
import { useAppNavigation, type StackRoutes } from './routes';

/** Opens the trip of a tapped reminder. It must be mounted after the navigator. */
export function ReminderTapHandler(): null {
    const { t } = useTranslation();
    const { reminders } = useServices();
    const { dismissAll: dismissAllSheets } = useBottomSheetModal();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const showToast = useShowToast();

    function isTripFocused(tripId: string): boolean {
        const route = navigation.getState()?.routes.at(-1);
        return (
            route?.name === 'TripDetail' &&
            (route.params as StackRoutes['TripDetail']).tripId === tripId
        );
    }

    function openTrip({ id: reservationId, tripId }: Reservation): void {
        const params = { tripId, reservationId, isFromReminder: true };
        // Sheets and the keyboard are above the navigator, so they would cover the trip.
        dismissAllSheets();
        Keyboard.dismiss();
        if (isTripFocused(tripId)) {
            navigation.navigate('TripDetail', params);
        } else {
            // A push removes no screen, so an edited form keeps its input.
            navigation.dispatch(StackActions.push('TripDetail', params));
        }
    }

    const handleTap = useEffectEvent((tap: ReminderTap) => {
        const result = dispatch(resolveReminderTap(tap));
        if (result.status === 'found') {
            openTrip(result.reservation);
        } else if (result.status === 'deleted') {
            showToast({
                kind: 'error',
                title: t('reminderTap.deletedTitle'),
                detail: t('reminderTap.deletedDetail'),
            });
        }
    });

    useEffect(() => reminders.subscribeToTaps((tap) => handleTap(tap)), [reminders]);

    return null;
}
