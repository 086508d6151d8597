import { createSelector } from '@reduxjs/toolkit';
import { createBookingTextFormatter, type BookingTextFormatter } from '../../i18n/bookingText';
import { useAppSelector } from '../../store/hooks';
import { selectFormatter, selectTimeZone, selectToday } from '../../store/locale.selectors';

const selectBookingText = createSelector(
    [selectFormatter, selectTimeZone, selectToday],
    createBookingTextFormatter,
);

export function useBookingText(): BookingTextFormatter {
    return useAppSelector(selectBookingText);
}
