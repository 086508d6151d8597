import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './style';

interface PillProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
    style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactNode {
    const { colors } = useAppTheme();
    const { foreground, background } = TONES[tone];
    return (
        <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
            {icon && <Icon name={icon} size={14} color={foreground} />}
            <Text preset="micro" color={foreground} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}
