import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listTripDates, type Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { selectEntriesByDay } from '../../store/planItems.selectors';
import { HorizontalList } from '../HorizontalList/HorizontalList';
import { DayCell } from './DayCell';
import { useStyles } from './style';

interface DayPickerProps {
    trip: Trip;
    /** An index outside the trip selects no day. */
    dayIndex: number;
    isInSheet?: boolean;
    onChange(dayIndex: number): void;
}

/** The days of `trip` in a row that extends over its parent's padding and scrolls. */
export function DayPicker({ trip, dayIndex, isInSheet, onChange }: DayPickerProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const entriesByDay = useAppSelector((state) => selectEntriesByDay(state, trip));

    return (
        <HorizontalList
            role="radiogroup"
            accessibilityLabel={t('days.day')}
            visibleIndex={dayIndex}
            shouldFillWidth
            style={[styles.viewport, isInSheet && styles.sheetViewport]}
            contentContainerStyle={[styles.cells, isInSheet && styles.sheetCells]}
        >
            {listTripDates(trip).map((date, index) => (
                <DayCell
                    key={date}
                    date={date}
                    dayIndex={index}
                    entryCount={entriesByDay[index]?.length ?? 0}
                    isSelected={index === dayIndex}
                    isToday={date === today}
                    isMuted={isInSheet}
                    onSelect={onChange}
                />
            ))}
        </HorizontalList>
    );
}
