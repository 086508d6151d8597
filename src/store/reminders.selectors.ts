import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { hasFutureReminder } from '../domain/reminders';
import { selectNowMs, selectTimeZone } from './locale.selectors';
import type { RootState } from './store';

const selectHasFutureReminder = createSelector(
    [(state: RootState) => state.reservations, selectNowMs, selectTimeZone],
    (reservations, nowMs, timeZone) =>
        hasFutureReminder(Object.values(reservations), nowMs, timeZone),
    // The default memoizer would retain one result for every value of `nowMs`.
    { memoize: lruMemoize },
);

/** Is `true` from the first scheduled reminder until the user has answered the prompt. */
export function selectShouldRequestExactAlarms(state: RootState): boolean {
    return (
        !state.settings.hasRequestedExactAlarms &&
        state.environment.reminderPermission === 'granted' &&
        selectHasFutureReminder(state)
    );
}
