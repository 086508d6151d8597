import type { ViewStyle } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/layout';
import type { AppTheme } from '../../theme/theme';

/** The card surface without padding, for a pressable or picture-led card. */
export function getCardSurface({ colors, shadows }: AppTheme): ViewStyle {
    return { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadows.card };
}

export const useStyles = createStyleHook((theme) => ({
    card: { ...getCardSurface(theme), padding: 16 },
    mutedCard: { borderRadius: RADII.card, backgroundColor: theme.colors.surfaceMuted },
    featureCard: { overflow: 'hidden', backgroundColor: theme.colors.brandSurface },
    listCard: { paddingHorizontal: 16, paddingVertical: 2 },
    divider: { height: 1, backgroundColor: theme.colors.divider },
}));
