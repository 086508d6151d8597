import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { getDirection } from '../../domain/language';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { styles } from './style';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons that point along the reading direction. */
const MIRRORED_ICONS: IconName[] = [
    'arrow-left',
    'arrow-right',
    'arrow-top-right',
    'chevron-left',
    'chevron-right',
    'open-in-new',
];

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the control or text beside the icon carries its meaning. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
    const { colors } = useAppTheme();
    const { language } = useTextEnvironment();
    const isMirrored = getDirection(language) === 'rtl' && MIRRORED_ICONS.includes(name);
    return (
        <MaterialCommunityIcons
            aria-hidden
            accessible={false}
            name={name}
            size={size}
            color={colors[color]}
            style={isMirrored && styles.mirrored}
        />
    );
}
