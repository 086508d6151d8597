import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFirstDate, type PartialDate } from '../../domain/dates';
import {
    findNearestDecade,
    isFutureDate,
    listDecades,
    listDecadeYears,
    listMonthDays,
    listYearMonths,
} from '../../domain/visitDateOptions';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { OptionGrid } from './OptionGrid';
import { useStyles } from './style';

/** The length of a decade's label varies by language: "1930s", "1930-talet". */
const DECADE_CHARACTER_WIDTH = 8.4;

interface DateGridProps {
    value: PartialDate | null;
    onChange(value: PartialDate): void;
}

/** Any year takes two taps: its decade, then the year. */
export function YearGrid({ value, onChange }: DateGridProps): ReactNode {
    const { t, formatPartialDate } = useFormatter();
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const [decade, setDecade] = useState(() => findNearestDecade(value ?? today, today));
    const decadeOptions = listDecades(today).map((year) => ({
        value: String(year),
        label: t('visitDate.decade', { year }),
    }));
    const yearOptions = listDecadeYears(decade).map((year) => ({
        value: year,
        label: formatPartialDate(year),
        isDisabled: isFutureDate(year, today),
    }));

    return (
        <>
            <OptionGrid
                isPlain
                options={decadeOptions}
                value={String(decade)}
                labelWidth={t('visitDate.decade', { year: decade }).length * DECADE_CHARACTER_WIDTH}
                maxColumnCount={5}
                onChange={(year) => setDecade(Number(year))}
            />
            <View style={styles.divider} />
            <OptionGrid
                options={yearOptions}
                value={value}
                labelWidth={42}
                maxColumnCount={5}
                onChange={onChange}
            />
        </>
    );
}

export function MonthGrid({ year, ...props }: DateGridProps & { year: PartialDate }): ReactNode {
    const { formatDate } = useFormatter();
    const today = useAppSelector(selectToday);
    const options = listYearMonths(year).map((month) => ({
        value: month,
        label: formatDate(getFirstDate(month), 'month'),
        isDisabled: isFutureDate(month, today),
    }));
    return <OptionGrid {...props} options={options} labelWidth={88} maxColumnCount={3} />;
}

export function DayGrid({ month, ...props }: DateGridProps & { month: PartialDate }): ReactNode {
    const { formatDate, formatNumber } = useFormatter();
    const today = useAppSelector(selectToday);
    const options = listMonthDays(month).map((date, index) => ({
        value: date,
        label: formatNumber(index + 1),
        caption: formatDate(date, 'weekday'),
        accessibilityLabel: formatDate(date, 'weekdayDayMonthLong'),
        isDisabled: isFutureDate(date, today),
    }));
    return <OptionGrid {...props} options={options} labelWidth={34} maxColumnCount={7} />;
}
