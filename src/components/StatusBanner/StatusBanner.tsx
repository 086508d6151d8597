import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

interface StatusBannerProps {
    icon: IconName;
    message: string;
    tone?: Tone;
    onPress?(): void;
    style?: StyleProp<ViewStyle>;
}

export function StatusBanner({
    icon,
    message,
    tone = 'warning',
    onPress,
    style,
}: StatusBannerProps): ReactNode {
    const { colors } = useAppTheme();
    const { foreground, background } = TONES[tone];
    const bannerStyle = [styles.banner, { backgroundColor: colors[background] }, style];
    const content = (
        <>
            <Icon name={icon} size={22} color={foreground} />
            <Text preset="label" color={foreground} style={styles.message}>
                {message}
            </Text>
        </>
    );
    if (!onPress) {
        return <View style={bannerStyle}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} style={bannerStyle}>
            {content}
            <Icon name="chevron-right" color={foreground} />
        </Touchable>
    );
}
