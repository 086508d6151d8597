import type { MonthProfile } from '../../domain/monthProfile';
import type { ColorName } from '../../theme/colors';

export const BAR_COLORS = {
    peak: 'attentionFill',
    best: 'progressFill',
    other: 'chartMuted',
} satisfies Record<string, ColorName>;

export function getBarColor({ isPeak, isBest }: MonthProfile): ColorName {
    if (isPeak) {
        return BAR_COLORS.peak;
    }
    return isBest ? BAR_COLORS.best : BAR_COLORS.other;
}
