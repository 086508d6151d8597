import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggleItem } from '../../domain/collections';
import type { ReminderOffsetMin } from '../../domain/reminderOffsets';
import { Chip } from '../Chip/Chip';
import { styles } from './style';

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
                    style={[styles.chip, options.length > 4 && styles.twoRowChip]}
                />
            ))}
        </View>
    );
}
