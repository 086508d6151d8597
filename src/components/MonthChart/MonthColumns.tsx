import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MONTHS } from '../../domain/dates';
import type { MonthProfile } from '../../domain/monthProfile';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../store/hooks';
import { useAppTheme } from '../../theme/theme';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { getBarColor } from './barColor';
import { ChartAxis } from './ChartAxis';
import { formatMonthLabel } from './monthText';
import { MAX_BAR_HEIGHT, useStyles } from './style';

const MAX_NAME_LENGTH = 2;

export interface MonthListProps {
    profiles: MonthProfile[];
    selectedMonth: number;
    onSelect(month: number): void;
}

export function MonthColumns({ profiles, selectedMonth, onSelect }: MonthListProps): ReactNode {
    const formatter = useFormatter();
    const { colors } = useAppTheme();
    const styles = useStyles();
    const names = listColumnNames(formatter);
    return (
        <View style={styles.columns}>
            <ChartAxis />
            {profiles.map((profile, index) => {
                const { month, isBest, crowdLevel, highF, lowF } = profile;
                const isSelected = month === selectedMonth;
                // Adjacent best months share one pill.
                const corners = [
                    !profiles[index - 1]?.isBest && styles.rangeStart,
                    !profiles[index + 1]?.isBest && styles.rangeEnd,
                ];
                const barStyle = {
                    height: crowdLevel * MAX_BAR_HEIGHT,
                    backgroundColor: colors[getBarColor(profile)],
                };
                return (
                    <Touchable
                        key={month}
                        aria-label={formatMonthLabel(profile, formatter)}
                        aria-selected={isSelected}
                        haptic="selection"
                        onPress={() => onSelect(month)}
                        style={[
                            styles.column,
                            isSelected && !isBest && styles.selectedColumn,
                            isBest && [styles.bestColumn, corners],
                        ]}
                    >
                        <View style={[styles.nameCell, isBest && [styles.bestNameCell, corners]]}>
                            <Text
                                preset="fixedLabel"
                                color={isBest ? 'surface' : 'textSecondary'}
                                isBold
                            >
                                {names[index]}
                            </Text>
                        </View>
                        <View style={styles.barCell}>
                            <View style={[styles.bar, barStyle]} />
                        </View>
                        <View style={styles.valueCell}>
                            <Text preset="fixedLabel" isBold>
                                {formatter.formatTemperatureValue(highF)}
                            </Text>
                        </View>
                        <View style={styles.valueCell}>
                            <Text preset="fixedLabel" color="textSecondary">
                                {formatter.formatTemperatureValue(lowF)}
                            </Text>
                        </View>
                        {isSelected && <View style={styles.pointer} />}
                    </Touchable>
                );
            })}
        </View>
    );
}

/** Returns the month numbers for a language whose narrow month names do not fit a column. */
function listColumnNames({ formatMonth, formatNumber }: Formatter): string[] {
    const names = MONTHS.map((month) => formatMonth(month, 'monthNarrow'));
    return names.every((name) => name.length <= MAX_NAME_LENGTH)
        ? names
        : MONTHS.map((month) => formatNumber(month));
}
