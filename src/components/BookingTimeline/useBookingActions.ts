import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { BookingRule } from '../../domain/bookingRule';
import { RESERVATION_TYPE_BY_RULE_TYPE } from '../../domain/computedBookings';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useSave } from '../../providers/useSave';
import { addBookingReminder, removeBookingReminder } from '../../store/bookings.thunks';
import { selectOpeningReservation } from '../../store/bookingWindows.selectors';
import { selectAreRemindersOff } from '../../store/records.selectors';
import type { RootState } from '../../store/store';

export interface BookingActions {
    addReminder(opening: BookingOpening): void;
    removeReminder(reservationId: string): void;
    openBookingSite(rule: BookingRule, opening?: BookingOpening): void;
    openOfficialPage(rule: BookingRule): void;
}

/** The content of a sheet cannot call this hook; pass it the result. */
export function useBookingActions(tripId: string): BookingActions {
    const { t } = useTranslation();
    const { system } = useServices();
    const store = useStore<RootState>();
    const openBrowser = useOpenBrowser();
    const save = useSave();
    const showToast = useShowToast();

    function removeReminder(reservationId: string): void {
        void save(removeBookingReminder(reservationId));
    }

    async function addReminder(opening: BookingOpening): Promise<void> {
        await save(addBookingReminder(opening));
        const state = store.getState();
        const reservation = selectOpeningReservation(state, opening);
        if (reservation) {
            system.playHaptic('success');
            showToast({
                kind: 'success',
                title: t(
                    selectAreRemindersOff(state)
                        ? 'booking.reminderBlocked'
                        : 'booking.reminderSet',
                ),
                detail: reservation.name,
                action: { label: t('common.undo'), onPress: () => removeReminder(reservation.id) },
            });
        }
    }

    return {
        addReminder: (opening) => void addReminder(opening),
        removeReminder,
        openBookingSite: (rule, opening) =>
            openBrowser({
                url: opening?.release.url ?? rule.url,
                title: rule.name,
                tripId,
                reservationType: RESERVATION_TYPE_BY_RULE_TYPE[rule.type],
                reservationId: opening?.reservation?.id,
            }),
        openOfficialPage: (rule) => openBrowser({ url: rule.officialUrl, title: rule.name }),
    };
}
