import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { SHEET_PADDING } from '../Sheet/style';
import { GridOption, type Option } from './GridOption';
import { useStyles } from './style';

const OPTION_PADDING = 14;

interface OptionGridProps {
    options: Option[];
    value: string | null;
    /** The width of a label at font scale 1. The grid drops columns until it fits. */
    labelWidth: number;
    maxColumnCount: number;
    /** For options that only narrow down another grid. */
    isPlain?: boolean;
    onChange(value: string): void;
}

export function OptionGrid({
    options,
    value,
    labelWidth,
    maxColumnCount,
    isPlain = false,
    onChange,
}: OptionGridProps): ReactNode {
    const styles = useStyles();
    const fontScale = Math.min(useTextEnvironment().fontScale, MAX_FONT_SCALE);
    const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SHEET_PADDING;
    const optionWidth = labelWidth * fontScale + OPTION_PADDING;
    const columnCount = Math.max(1, Math.min(maxColumnCount, Math.floor(gridWidth / optionWidth)));
    // Rounded down, because a row that exceeds 100% by a rounding error wraps its last option.
    const widthPercent = Math.floor(9999 / columnCount) / 100;

    return (
        <View role="radiogroup" style={styles.grid}>
            {options.map((option) => (
                <GridOption
                    key={option.value}
                    option={option}
                    width={`${widthPercent}%`}
                    isSelected={option.value === value}
                    isPlain={isPlain}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}
