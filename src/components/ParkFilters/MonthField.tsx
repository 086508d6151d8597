import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MONTHS } from '../../domain/dates';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { Chip } from '../Chip/Chip';
import type { FilterFieldProps } from './filterFieldProps';
import { useStyles } from './style';

/** Below this window width, six chips of the minimum touch size do not fit in a row. */
const MIN_SIX_COLUMN_WIDTH = 360;
/** Some languages, such as Arabic and Vietnamese, have longer abbreviations. */
const MAX_SHORT_LABEL_LENGTH = 5;

export function MonthField({ filters, onChange }: FilterFieldProps): ReactNode {
    const { formatMonth } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const { width } = useWindowDimensions();
    const options = MONTHS.map((month) => ({ month, label: formatMonth(month, 'monthShort') }));
    const hasLongLabels = options.some(({ label }) => label.length > MAX_SHORT_LABEL_LENGTH);
    const regularColumnCount = hasLongLabels || width < MIN_SIX_COLUMN_WIDTH ? 4 : 6;
    const columnCount = isLargeText ? regularColumnCount / 2 : regularColumnCount;

    return (
        <View style={styles.monthGrid}>
            {options.map(({ month, label }) => {
                const isSelected = month === filters.bestMonth;
                return (
                    <View
                        key={month}
                        style={[
                            styles.monthCell,
                            { flexBasis: `${Math.floor(100 / columnCount)}%` },
                        ]}
                    >
                        <Chip
                            label={label}
                            aria-label={formatMonth(month)}
                            isMuted
                            isSelected={isSelected}
                            onPress={() => onChange({ bestMonth: isSelected ? null : month })}
                            style={styles.monthChip}
                        />
                    </View>
                );
            })}
        </View>
    );
}
