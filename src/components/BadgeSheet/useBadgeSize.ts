import { useWindowDimensions } from 'react-native';

const MAX_BADGE_SIZE = 200;
const BADGE_HEIGHT_FRACTION = 0.24;

export function useBadgeSize(): number {
    return Math.min(MAX_BADGE_SIZE, useWindowDimensions().height * BADGE_HEIGHT_FRACTION);
}
