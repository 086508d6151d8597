import { useWindowDimensions } from 'react-native';

const MAX_BADGE_SIZE = 248;
const BADGE_HEIGHT_FRACTION = 0.3;

export function useEarnedBadgeSize(): number {
    return Math.min(MAX_BADGE_SIZE, useWindowDimensions().height * BADGE_HEIGHT_FRACTION);
}
