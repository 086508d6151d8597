import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalTime } from '../../domain/dates';
import { formatTimeLines } from '../../i18n/dayText';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useFormatter } from '../../store/hooks';
import { estimateTextWidth } from '../../theme/textWidth';
import { TEXT_PRESETS } from '../../theme/typography';
import { Text } from '../Text/Text';
import { useStyles } from './style';

/** Has a two-digit hour on both the 12-hour and the 24-hour clock. */
const WIDEST_TIME = '22:00';
/** Covers a font that is wider than the estimate. */
const WIDTH_TOLERANCE = 4;

/** The width does not depend on `time`, so the cards of all rows align. */
export function TimeColumn({ time }: { time: LocalTime | null }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const { fontScale } = useTextEnvironment();
    const fontSize = Math.round(TEXT_PRESETS.label.fontSize * fontScale);
    const lineWidths = formatTimeLines(WIDEST_TIME, formatter).map((line) =>
        estimateTextWidth(line, fontSize),
    );
    return (
        <View style={[styles.timeColumn, { width: Math.max(...lineWidths) + WIDTH_TOLERANCE }]}>
            {time && (
                <Text preset="label" color="textSecondary" align="end">
                    {formatTimeLines(time, formatter).join('\n')}
                </Text>
            )}
        </View>
    );
}
