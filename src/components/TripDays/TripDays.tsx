import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getInitialDayIndex } from '../../domain/planDays';
import { countTripDays, type Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { DayPicker } from '../DayPicker/DayPicker';
import { DayPlan } from './DayPlan';
import { useStyles } from './style';
import { UnscheduledItems } from './UnscheduledItems';

/** The Days tab. */
export const TripDays = memo(function TripDays({ trip }: { trip: Trip }): ReactNode {
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const dayCount = countTripDays(trip);
    // The trip can be shortened while a later day is selected.
    const dayIndex = Math.min(selectedIndex ?? getInitialDayIndex(trip, today), dayCount - 1);

    return (
        <>
            {dayCount > 1 && (
                <View style={styles.picker}>
                    <DayPicker trip={trip} dayIndex={dayIndex} onChange={setSelectedIndex} />
                </View>
            )}
            <DayPlan trip={trip} dayIndex={dayIndex} />
            <UnscheduledItems trip={trip} selectedDayIndex={dayIndex} />
        </>
    );
});
