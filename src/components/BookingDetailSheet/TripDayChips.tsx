import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { BookingRule } from '../../domain/bookingRule';
import { getBookingWindows } from '../../domain/bookingWindows';
import { listTripDates, type Trip } from '../../domain/trip';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Chip } from '../Chip/Chip';
import { FormField } from '../Form/FormField';
import { useStyles } from './style';

interface TripDayChipsProps {
    trip: Trip;
    rule: BookingRule;
    ruleOpenings: BookingOpening[];
    selectedDayIndex: number | undefined;
    onSelectDay(dayIndex: number): void;
}

/** A day that has passed or is out of season is disabled. One with a reservation has an icon. */
export function TripDayChips({
    trip,
    rule,
    ruleOpenings,
    selectedDayIndex,
    onSelectDay,
}: TripDayChipsProps): ReactNode {
    const { t, formatDate } = useFormatter();
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const reservedDayIndexes = ruleOpenings
        .filter(({ reservation }) => reservation)
        .map(({ tripDayIndex }) => tripDayIndex);

    return (
        <FormField label={t('booking.whichDay')}>
            <View role="radiogroup" aria-label={t('booking.whichDay')} style={styles.dayChips}>
                {listTripDates(trip).map((date, dayIndex) => (
                    <Chip
                        key={date}
                        role="radio"
                        isMuted
                        label={formatDate(date, 'weekdayDayMonth')}
                        icon={reservedDayIndexes.includes(dayIndex) ? 'bookmark-check' : undefined}
                        isSelected={dayIndex === selectedDayIndex}
                        disabled={date < today || getBookingWindows(rule, date).length === 0}
                        onPress={() => onSelectDay(dayIndex)}
                    />
                ))}
            </View>
        </FormField>
    );
}
