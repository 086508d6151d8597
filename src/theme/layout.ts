import type { Insets, ViewStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 48;
export const TAB_BAR_HEIGHT = 50;
/** Wider windows center their content. */
export const MAX_CONTENT_WIDTH = 640;

export const RADII = { panel: 8, tile: 10, card: 12, tabBar: 20, sheet: 24, full: 999 };

/** The tab bar covers the last `RADII.tabBar` of a tab's content. */
export const TAB_CONTENT_BOTTOM_PADDING = RADII.tabBar + SCREEN_MARGIN;

export const CENTERED_COLUMN = {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
} satisfies ViewStyle;

/** Returns the space on each side of a `CENTERED_COLUMN`. */
export function getSideMargin(windowWidth: number): number {
    return Math.max(0, (windowWidth - MAX_CONTENT_WIDTH) / 2);
}

/** Returns the `hitSlop` that extends a control of the drawn size to `MIN_TOUCH_SIZE`. */
export function getHitSlop(height: number, width = MIN_TOUCH_SIZE): Insets {
    const vertical = (MIN_TOUCH_SIZE - height) / 2;
    const horizontal = (MIN_TOUCH_SIZE - width) / 2;
    return { top: vertical, bottom: vertical, left: horizontal, right: horizontal };
}

export const EMPTY_STATE_BUTTON = { minWidth: 176, maxWidth: '100%' } as const;
