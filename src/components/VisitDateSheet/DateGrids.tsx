import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFirstDate, getMonth, type PartialDate } from '../../domain/dates';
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
import { estimateTextWidth } from '../../theme/textWidth';
import { TEXT_PRESETS } from '../../theme/typography';
import { OptionGrid } from './OptionGrid';
import { useStyles } from './style';

interface DateGridProps {
    value: PartialDate | null;
    onChange(value: PartialDate): void;
}

interface YearGridProps extends DateGridProps {
    /** Selects the initial decade when `value` is `null`. The default is today. */
    referenceDate?: PartialDate;
}

/** Any year takes two taps: its decade, then the year. */
export function YearGrid({ value, referenceDate, onChange }: YearGridProps): ReactNode {
    const { t, formatPartialDate } = useFormatter();
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const [decade, setDecade] = useState(() =>
        findNearestDecade(value ?? referenceDate ?? today, today),
    );
    const decadeOptions = listDecades(today).map((year) => ({
        value: String(year),
        label: t('visitDate.decade', { year }),
    }));
    // Label widths vary by language: "1930s", "1930-luku", "1930年代", "1930年".
    const decadeLabelWidth = estimateTextWidth(
        t('visitDate.decade', { year: decade }),
        TEXT_PRESETS.label.fontSize,
    );
    const yearLabelWidth = estimateTextWidth(
        formatPartialDate(String(decade)),
        TEXT_PRESETS.headline.fontSize,
    );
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
                labelWidth={decadeLabelWidth}
                maxColumnCount={5}
                onChange={(year) => setDecade(Number(year))}
            />
            <View style={styles.divider} />
            <OptionGrid
                options={yearOptions}
                value={value}
                labelWidth={yearLabelWidth}
                maxColumnCount={5}
                onChange={onChange}
            />
        </>
    );
}

export function MonthGrid({ year, ...props }: DateGridProps & { year: PartialDate }): ReactNode {
    const { formatMonth } = useFormatter();
    const today = useAppSelector(selectToday);
    const options = listYearMonths(year).map((month) => ({
        value: month,
        label: formatMonth(getMonth(getFirstDate(month))),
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
        accessibilityLabel: formatDate(date, 'weekdayDayMonthLong'),
        isDisabled: isFutureDate(date, today),
    }));
    return <OptionGrid {...props} options={options} labelWidth={34} maxColumnCount={7} />;
}
