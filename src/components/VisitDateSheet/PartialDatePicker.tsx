import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PartialDate } from '../../domain/dates';
import { truncateDate, type DatePrecision } from '../../domain/visitDateOptions';
import { DayGrid, MonthGrid, YearGrid } from './DateGrids';
import { PrecisionTabs } from './PrecisionTabs';
import { useStyles } from './style';

interface PartialDatePickerProps {
    value: PartialDate | null;
    referenceDate?: PartialDate;
    onChange(value: PartialDate): void;
}

/** Selecting a year clears the month and the day, and selecting a month clears the day. */
export function PartialDatePicker({
    value,
    referenceDate,
    onChange,
}: PartialDatePickerProps): ReactNode {
    const styles = useStyles();
    const [precision, setPrecision] = useState<DatePrecision>('year');
    const year = truncateDate(value, 'year');
    const month = truncateDate(value, 'month');

    function selectYear(date: PartialDate): void {
        onChange(date);
        setPrecision('month');
    }

    function selectMonth(date: PartialDate): void {
        onChange(date);
        setPrecision('day');
    }

    return (
        <>
            <PrecisionTabs date={value} value={precision} onChange={setPrecision} />
            <View style={styles.panel}>
                {precision === 'year' && (
                    <YearGrid value={year} referenceDate={referenceDate} onChange={selectYear} />
                )}
                {precision === 'month' && year !== null && (
                    <MonthGrid year={year} value={month} onChange={selectMonth} />
                )}
                {precision === 'day' && month !== null && (
                    <DayGrid month={month} value={value} onChange={onChange} />
                )}
            </View>
        </>
    );
}
