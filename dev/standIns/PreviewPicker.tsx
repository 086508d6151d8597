import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../src/components/Button/IconButton';
import { Chip } from '../../src/components/Chip/Chip';
import { Text } from '../../src/components/Text/Text';
import { addDays, addMonths, getFirstDate, getWeekday, isLocalDate } from '../../src/domain/dates';
import { listTripDates } from '../../src/domain/trip';
import type { InlinePickerProps } from '../../src/services/dateTimePicker.service';
import { useFormatter } from '../../src/store/hooks';
import { useAppTheme } from '../../src/theme/theme';

/** Stands in for the iOS picker: an input that browser tests can fill, and a month grid. */
export function PreviewPicker(props: InlinePickerProps): ReactNode {
    const { mode, value, isDark, onChange } = props;
    const { colors } = useAppTheme();

    function reportCompleteValue(text: string): void {
        if (mode === 'date' ? isLocalDate(text) : text !== '') {
            onChange(text);
        }
    }

    const input = (
        <input
            data-testid="pickerInput"
            type={mode}
            value={value}
            onChange={(event) => reportCompleteValue(event.target.value)}
            style={{
                alignSelf: 'center',
                padding: '10px 16px',
                border: 0,
                borderRadius: 12,
                font: `600 ${mode === 'time' ? 36 : 17}px Roboto, system-ui`,
                color: colors.textPrimary,
                background: colors.surfaceMuted,
                colorScheme: isDark ? 'dark' : 'light',
            }}
        />
    );
    if (mode === 'time') {
        return input;
    }
    return (
        <>
            <View style={styles.header}>
                <IconButton
                    icon="chevron-left"
                    tone="muted"
                    label="Previous month"
                    onPress={() => onChange(addMonths(value, -1))}
                />
                {input}
                <IconButton
                    icon="chevron-right"
                    tone="muted"
                    label="Next month"
                    onPress={() => onChange(addMonths(value, 1))}
                />
            </View>
            <MonthGrid {...props} />
        </>
    );
}

function MonthGrid({ value, onChange }: InlinePickerProps): ReactNode {
    const { formatDate } = useFormatter();
    const firstDate = getFirstDate(value.slice(0, 7));
    const dates = listTripDates({
        startDate: addDays(firstDate, 1 - getWeekday(firstDate)),
        endDate: addDays(addMonths(firstDate, 1), -1),
    });
    return (
        <View style={styles.grid}>
            {dates.slice(0, 7).map((date) => (
                <Text
                    key={date}
                    preset="fixedLabel"
                    color="textSecondary"
                    align="center"
                    style={styles.cell}
                >
                    {formatDate(date, 'weekday')}
                </Text>
            ))}
            {dates.map((date) => (
                <View key={date} style={styles.cell}>
                    {date >= firstDate && (
                        <Chip
                            role="radio"
                            label={String(Number(date.slice(8)))}
                            isSelected={date === value}
                            onPress={() => onChange(date)}
                            style={styles.day}
                        />
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
    cell: { width: '14.28%', paddingHorizontal: 2 },
    day: { minWidth: 0, paddingHorizontal: 0 },
});
