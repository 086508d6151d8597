import { useWindowDimensions } from 'react-native';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useIsLargeText } from '../../store/hooks';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/layout';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { ROW_PADDING } from './style';

const BADGE_SIZE = 96;
const LARGE_BADGE_SIZE = 112;
const MIN_BADGE_GAP = 8;
/** Fits "Canyonlands", the widest word of any park name, at font scale 1. */
const MIN_CELL_WIDTH = 82;

interface BadgeColumns {
    columnCount: number;
    cellWidth: number;
    badgeSize: number;
}

/** Three columns, two with large text, and one more on a tablet. Fewer if a word would break. */
export function useBadgeColumns(): BadgeColumns {
    const isLargeText = useIsLargeText();
    const fontScale = Math.min(useTextEnvironment().fontScale, MAX_FONT_SCALE);
    const { width } = useWindowDimensions();
    const isTablet = width >= MAX_CONTENT_WIDTH;
    const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_MARGIN + ROW_PADDING);
    const preferredCount = (isLargeText ? 2 : 3) + (isTablet ? 1 : 0);
    const maxColumnCount = Math.max(1, Math.floor(rowWidth / (MIN_CELL_WIDTH * fontScale)));
    const columnCount = Math.min(preferredCount, maxColumnCount);
    const cellWidth = rowWidth / columnCount;
    const maxBadgeSize = isLargeText || isTablet ? LARGE_BADGE_SIZE : BADGE_SIZE;
    return { columnCount, cellWidth, badgeSize: Math.min(maxBadgeSize, cellWidth - MIN_BADGE_GAP) };
}
