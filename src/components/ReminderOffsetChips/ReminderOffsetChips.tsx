import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { toggleItem } from '../../domain/collections';
import type { ReminderOffsetMin } from '../../domain/reminderOffsets';
import { Chip } from '../Chip/Chip';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { styles } from './style';

const MAX_SINGLE_ROW_CHARACTER_COUNT = 27;

interface ReminderOffsetChipsProps {
    options: readonly ReminderOffsetMin[];
    value: ReminderOffsetMin[];
    onChange(offsetsMin: ReminderOffsetMin[]): void;
    isMuted?: boolean;
}

export function ReminderOffsetChips({
    options,
    value,
    onChange,
    isMuted,
}: ReminderOffsetChipsProps): ReactNode {
    const { t } = useTranslation();
    const isStacked = useIsStackedLayout();
    const labels = options.map((offsetMin) => t(`reminderOffsets.${offsetMin}`));
    const columnStyle = getColumnStyle(labels, isStacked);
    return (
        <View style={styles.chips}>
            {options.map((offsetMin) => (
                <Chip
                    key={offsetMin}
                    label={t(`reminderOffsets.${offsetMin}`)}
                    icon={value.includes(offsetMin) ? 'check' : undefined}
                    isSelected={value.includes(offsetMin)}
                    isMuted={isMuted}
                    onPress={() =>
                        onChange(
                            toggleItem(value, offsetMin).sort((first, second) => second - first),
                        )
                    }
                    style={[styles.chip, columnStyle]}
                />
            ))}
        </View>
    );
}

/** Distributes chips that exceed one row evenly, so that no chip is alone in the last row. */
function getColumnStyle(labels: string[], isStacked: boolean): ViewStyle | null {
    if (labels.length > 4) {
        return styles.threeColumnChip;
    }
    const isSingleRow = !isStacked && labels.join('').length <= MAX_SINGLE_ROW_CHARACTER_COUNT;
    return isSingleRow ? null : styles.twoColumnChip;
}
