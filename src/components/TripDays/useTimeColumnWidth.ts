import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useFormatter } from '../../store/hooks';
import { estimateTextWidth } from '../../theme/textWidth';
import { TEXT_PRESETS } from '../../theme/typography';

/** Has a two-digit hour on both the 12-hour and the 24-hour clock. */
const WIDEST_TIME = '22:00';
/** Covers a font that is wider than the estimate. */
const WIDTH_TOLERANCE = 4;

/** Fits a time in the user's format and font scale: "22:00", "10:00 p.m.", "오후 10:00". */
export function useTimeColumnWidth(): number {
    const { formatTime } = useFormatter();
    const { fontScale } = useTextEnvironment();
    const fontSize = Math.round(TEXT_PRESETS.label.fontSize * fontScale);
    return estimateTextWidth(formatTime(WIDEST_TIME), fontSize) + WIDTH_TOLERANCE;
}
