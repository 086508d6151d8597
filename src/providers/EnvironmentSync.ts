import { useEffect } from 'react';
import { MS_PER_MINUTE } from '../domain/dates';
import { updateEnvironment } from '../reducer/environment.reducer';
import { refreshComputedBookings } from '../store/bookings.thunks';
import { useAppDispatch } from '../store/hooks';
import { refreshClock, resumeApp } from '../store/lifecycle.thunks';
import { useServices } from './ServicesProvider';

/** Keeps the clock, connection, reminders and calendar current while the app is open. */
export function EnvironmentSync(): null {
    const { clock, device, logError, network } = useServices();
    const dispatch = useAppDispatch();

    useEffect(() => {
        void dispatch(resumeApp());
        // An app update can change the booking rule of a stored reservation.
        dispatch(refreshComputedBookings()).catch(logError);
    }, [dispatch, logError]);

    useEffect(
        () => device.subscribeToForeground(() => void dispatch(resumeApp())),
        [device, dispatch],
    );

    useEffect(
        () => network.subscribeToChanges((isOnline) => dispatch(updateEnvironment({ isOnline }))),
        [dispatch, network],
    );

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout>;
        function scheduleTick(): void {
            const msUntilNextMinute = MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE);
            timer = setTimeout(() => {
                void dispatch(refreshClock());
                scheduleTick();
            }, msUntilNextMinute);
        }
        scheduleTick();
        return () => clearTimeout(timer);
    }, [clock, dispatch]);

    return null;
}
