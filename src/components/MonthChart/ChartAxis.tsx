import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const AXIS_ICONS = {
    busy: 'account-group',
    quiet: 'account-outline',
    high: 'thermometer-chevron-up',
    low: 'thermometer-chevron-down',
} satisfies Record<string, IconName>;
type AxisLabel = keyof typeof AXIS_ICONS;

const AXIS_LABELS = Object.keys(AXIS_ICONS) as AxisLabel[];
const MAX_WORD_LENGTH = 5;
const MIN_WINDOW_WIDTH_FOR_WORDS = 375;

/** Icons replace the words where those would leave the 12 columns too narrow for their values. */
export function ChartAxis(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const shouldShowWords =
        width >= MIN_WINDOW_WIDTH_FOR_WORDS &&
        AXIS_LABELS.every((label) => t(`parkMonths.axis.${label}`).length <= MAX_WORD_LENGTH);

    function renderLabel(label: AxisLabel): ReactNode {
        const color = label === 'high' ? 'textPrimary' : 'textSecondary';
        return shouldShowWords ? (
            <Text preset="fixedLabel" color={color} isBold={label === 'high'}>
                {t(`parkMonths.axis.${label}`)}
            </Text>
        ) : (
            <Icon name={AXIS_ICONS[label]} size={14} color={color} />
        );
    }

    return (
        <View aria-hidden style={shouldShowWords && styles.axis}>
            <View style={styles.nameCell} />
            <View style={[styles.barCell, styles.axisCell, styles.axisScale]}>
                {renderLabel('busy')}
                {renderLabel('quiet')}
            </View>
            <View style={[styles.valueCell, styles.axisCell]}>{renderLabel('high')}</View>
            <View style={[styles.valueCell, styles.axisCell]}>{renderLabel('low')}</View>
        </View>
    );
}
