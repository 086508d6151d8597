import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../store/hooks';
import { useAppTheme } from '../../theme/theme';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { getBarColor } from './barColor';
import type { MonthListProps } from './MonthColumns';
import { formatMonthText, formatMonthLabel } from './monthText';
import { useStyles } from './style';

/** The chart for large text or a narrow window. The selected row shows all its figures. */
export function MonthRows({ profiles, selectedMonth, onSelect }: MonthListProps): ReactNode {
    const formatter = useFormatter();
    const { colors } = useAppTheme();
    const styles = useStyles();
    return (
        <View>
            {profiles.map((profile) => {
                const text = formatMonthText(profile, formatter);
                const isSelected = profile.month === selectedMonth;
                return (
                    <Touchable
                        key={profile.month}
                        aria-label={formatMonthLabel(profile, formatter)}
                        aria-selected={isSelected}
                        haptic="selection"
                        onPress={() => onSelect(profile.month)}
                        style={[styles.row, isSelected && styles.selectedRow]}
                    >
                        <View style={styles.rowHeader}>
                            <Text preset="label">{text.name}</Text>
                            {text.tags ? (
                                <Text
                                    preset="micro"
                                    color={profile.isBest ? 'positiveText' : 'attentionText'}
                                    style={styles.shrink}
                                >
                                    {text.tags}
                                </Text>
                            ) : null}
                        </View>
                        <View
                            style={[
                                styles.rowBar,
                                {
                                    width: `${profile.crowdLevel * 100}%`,
                                    backgroundColor: colors[getBarColor(profile)],
                                },
                            ]}
                        />
                        <Text preset="caption" color="textSecondary">
                            {text.temperatures}
                        </Text>
                        {isSelected && (
                            <>
                                <Text preset="caption" color="textSecondary">
                                    {text.precipitation}
                                </Text>
                                <Text preset="caption" color="textSecondary">
                                    {text.visitors}
                                </Text>
                            </>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}
