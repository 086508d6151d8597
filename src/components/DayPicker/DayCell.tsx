import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../domain/dates';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useFormatter } from '../../store/hooks';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

const BASE_WIDTH = 52;
const MAX_WIDTH_SCALE = 1.7;
const MAX_DOT_COUNT = 4;

interface DayCellProps {
    date: LocalDate;
    dayIndex: number;
    entryCount: number;
    isSelected: boolean;
    isToday: boolean;
    isMuted?: boolean;
    onSelect(dayIndex: number): void;
}

export const DayCell = memo(function DayCell({
    date,
    dayIndex,
    entryCount,
    isSelected,
    isToday,
    isMuted,
    onSelect,
}: DayCellProps): ReactNode {
    const { t, formatDate, joinFacts } = useFormatter();
    const styles = useStyles();
    const { fontScale } = useTextEnvironment();
    const minWidth = BASE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
    const captionColor = isSelected ? 'onAction' : 'textSecondary';

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={joinFacts(
                formatDate(date, 'weekdayDayMonthLong'),
                isToday && t('days.today'),
                entryCount > 0 && t('days.entryCount', { count: entryCount }),
            )}
            haptic="selection"
            onPress={() => onSelect(dayIndex)}
            style={[
                styles.cell,
                isMuted && styles.mutedCell,
                isSelected && styles.selectedCell,
                { minWidth },
            ]}
        >
            <Text
                preset="caption"
                color={isToday && !isSelected ? 'positiveText' : captionColor}
                isBold={isToday}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {isToday ? t('days.today') : formatDate(date, 'weekday')}
            </Text>
            <Text
                preset="heading"
                color={isSelected ? 'onAction' : 'textPrimary'}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {formatDate(date, 'day')}
            </Text>
            <View style={styles.dots}>
                {Array.from({ length: Math.min(entryCount, MAX_DOT_COUNT) }, (_, index) => (
                    <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
                ))}
            </View>
        </Touchable>
    );
});
