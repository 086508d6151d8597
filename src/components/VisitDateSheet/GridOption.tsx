import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

const TEXT_COLORS = {
    filled: { selected: 'onAction', unselected: 'textPrimary' },
    plain: { selected: 'positiveText', unselected: 'textSecondary' },
} as const;

export interface Option {
    value: string;
    label: string;
    /** The default is `label`. */
    accessibilityLabel?: string;
    isDisabled?: boolean;
}

interface GridOptionProps {
    option: Option;
    width: DimensionValue;
    isSelected: boolean;
    isPlain: boolean;
    onPress(): void;
}

export function GridOption({
    option,
    width,
    isSelected,
    isPlain,
    onPress,
}: GridOptionProps): ReactNode {
    const styles = useStyles();
    const textColors = TEXT_COLORS[isPlain ? 'plain' : 'filled'];
    return (
        <Touchable
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            haptic="selection"
            onPress={onPress}
            style={[styles.option, { width }]}
        >
            <View
                style={[
                    styles.optionSurface,
                    isPlain && styles.plainOption,
                    isSelected && (isPlain ? styles.selectedPlainOption : styles.selectedOption),
                ]}
            >
                <Text
                    preset={isPlain ? 'label' : 'headline'}
                    color={isSelected ? textColors.selected : textColors.unselected}
                    align="center"
                >
                    {option.label}
                </Text>
            </View>
        </Touchable>
    );
}
