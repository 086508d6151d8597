import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../store/hooks';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/layout';
import { ROW_PADDING } from './style';

const BADGE_SIZE = 96;
const LARGE_TEXT_BADGE_SIZE = 112;
const MIN_BADGE_GAP = 8;

interface BadgeColumns {
    columnCount: number;
    cellWidth: number;
    badgeSize: number;
}

/** Three columns, or two with large text. A tablet has one more. */
export function useBadgeColumns(): BadgeColumns {
    const isLargeText = useIsLargeText();
    const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
    const phoneColumnCount = isLargeText ? 2 : 3;
    const columnCount = contentWidth < MAX_CONTENT_WIDTH ? phoneColumnCount : phoneColumnCount + 1;
    const cellWidth = (contentWidth - 2 * (SCREEN_MARGIN + ROW_PADDING)) / columnCount;
    const maxBadgeSize = isLargeText ? LARGE_TEXT_BADGE_SIZE : BADGE_SIZE;
    return { columnCount, cellWidth, badgeSize: Math.min(maxBadgeSize, cellWidth - MIN_BADGE_GAP) };
}
