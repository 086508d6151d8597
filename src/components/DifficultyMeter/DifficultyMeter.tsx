import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DIFFICULTIES, type Difficulty } from '../../domain/park';
import { useAppTheme } from '../../theme/theme';
import { Text } from '../Text/Text';
import { styles } from './style';

const COLORS = {
    easy: 'positiveText',
    moderate: 'warningText',
    strenuous: 'attentionText',
} as const;

interface DifficultyMeterProps {
    difficulty: Difficulty;
    preset?: 'micro' | 'headline';
}

export function DifficultyMeter({ difficulty, preset = 'micro' }: DifficultyMeterProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const color = COLORS[difficulty];
    const lastFilledIndex = DIFFICULTIES.indexOf(difficulty);
    return (
        <View style={styles.meter}>
            {DIFFICULTIES.map((level, index) => (
                <View
                    key={level}
                    style={[
                        styles.dot,
                        { backgroundColor: colors[index <= lastFilledIndex ? color : 'divider'] },
                    ]}
                />
            ))}
            <Text preset={preset} color={color} style={styles.label}>
                {t(`difficulty.${difficulty}`)}
            </Text>
        </View>
    );
}
