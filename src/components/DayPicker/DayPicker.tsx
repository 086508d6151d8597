import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { getMonth } from '../../domain/dates';
import { listTripDates, type Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { selectEntriesByDay } from '../../store/planItems.selectors';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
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
    const viewportWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
    const scrollRef = useRef<ScrollView>(null);
    const isMonthVisible = getMonth(trip.startDate) !== getMonth(trip.endDate);

    const centerCell = useCallback(
        ({ x, width }: LayoutRectangle) => {
            const offset = Math.max(0, x + (width - viewportWidth) / 2);
            scrollRef.current?.scrollTo({ x: offset, animated: false });
        },
        [viewportWidth],
    );

    return (
        <ScrollView
            ref={scrollRef}
            role="radiogroup"
            aria-label={t('days.day')}
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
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
                    isMonthVisible={isMonthVisible}
                    isMuted={isInSheet}
                    onSelect={onChange}
                    onSelectedLayout={centerCell}
                />
            ))}
        </ScrollView>
    );
}
