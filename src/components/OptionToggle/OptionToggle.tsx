import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../Chip/Chip';
import type { IconName } from '../Icon/Icon';
import { useStyles } from './style';

interface OptionToggleProps<Value> {
    /** The accessibility label of the group. */
    label: string;
    options: { value: Value; label: string; icon?: IconName }[];
    /** `null` selects no option. */
    value: Value | null;
    onChange(value: Value): void;
    /** For a toggle on a card or sheet. */
    isMuted?: boolean;
    /** In Yoga, growing options make the toggle take all of the available width. */
    isContentSized?: boolean;
}

export function OptionToggle<Value>({
    label,
    options,
    value,
    onChange,
    isMuted,
    isContentSized,
}: OptionToggleProps<Value>): ReactNode {
    const styles = useStyles();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, isMuted && styles.mutedTrack]}
        >
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    isSelected={option.value === value}
                    isMuted={isMuted}
                    onPress={() => onChange(option.value)}
                    style={[styles.option, !isContentSized && styles.growingOption]}
                />
            ))}
        </View>
    );
}
