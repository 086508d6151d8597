import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { styles } from './style';

interface IconTileProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export function IconTile({ icon, tone = 'positive', size = 36 }: IconTileProps): ReactNode {
    const { colors } = useAppTheme();
    const { foreground, background } = TONES[tone];
    return (
        <View
            style={[
                styles.tile,
                { width: size, height: size, backgroundColor: colors[background] },
            ]}
        >
            <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
        </View>
    );
}
