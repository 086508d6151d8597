import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionStatus } from '../../domain/permission';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { addTripToCalendar } from '../../store/calendar.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsTripOnCalendar } from '../../store/records.selectors';
import { TripActionButton } from '../TripDetail/TripActionButton';
import { CalendarDeniedSheet } from './CalendarDeniedSheet';

/** Adds the trip to the device calendar. A later press updates its events. */
export function CalendarButton({ tripId }: { tripId: string }): ReactNode {
    const { t } = useTranslation();
    const { logError, system } = useServices();
    const dispatch = useAppDispatch();
    const showToast = useShowToast();
    const isOnCalendar = useAppSelector((state) => selectIsTripOnCalendar(state, tripId));
    const [isWriting, setIsWriting] = useState(false);
    const [deniedStatus, setDeniedStatus] = useState<PermissionStatus | null>(null);

    function reportWriteSuccess(): void {
        system.playHaptic('success');
        showToast({
            kind: 'success',
            title: isOnCalendar ? t('tripCalendar.updated') : t('tripCalendar.added'),
            detail: t('tripCalendar.addedDetail'),
        });
    }

    async function writeEvents(): Promise<void> {
        setIsWriting(true);
        try {
            const status = await dispatch(addTripToCalendar(tripId));
            if (status === 'granted') {
                reportWriteSuccess();
            } else {
                setDeniedStatus(status);
            }
        } catch (error) {
            logError(error);
            system.playHaptic('error');
            showToast({
                kind: 'error',
                title: t('tripCalendar.failed'),
                detail: t('tripCalendar.failedDetail'),
            });
        } finally {
            setIsWriting(false);
        }
    }

    return (
        <>
            <TripActionButton
                icon={isOnCalendar ? 'calendar-check' : 'calendar-plus'}
                label={isOnCalendar ? t('tripCalendar.isAdded') : t('tripCalendar.add')}
                accessibilityHint={isOnCalendar ? t('tripCalendar.updateHint') : undefined}
                disabled={isWriting}
                onPress={() => void writeEvents()}
            />
            {deniedStatus && (
                <CalendarDeniedSheet
                    canRequestAgain={deniedStatus === 'requestable'}
                    onRequestAgain={() => void writeEvents()}
                    onClose={() => setDeniedStatus(null)}
                />
            )}
        </>
    );
}
