import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getFirstDate, type PartialDate } from '../../domain/dates';
import { DATE_PRECISIONS, truncateDate, type DatePrecision } from '../../domain/visitDateOptions';
import { useFormatter } from '../../store/hooks';
import { TAB_LIST_ROLE } from '../SegmentTabs/tabListRole';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

const DATE_STYLES = { year: 'year', month: 'monthShort', day: 'day' } as const;
const EMPTY_VALUE = '–';

interface PrecisionTabsProps {
    date: PartialDate | null;
    value: DatePrecision;
    onChange(value: DatePrecision): void;
}

/** Shows the year, month and day of `date`. A part is disabled until the one before it is set. */
export function PrecisionTabs({ date, value, onChange }: PrecisionTabsProps): ReactNode {
    const { t, formatDate, joinFacts } = useFormatter();
    const styles = useStyles();
    const dateParts = DATE_PRECISIONS.map((precision) => truncateDate(date, precision));

    return (
        <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
            {DATE_PRECISIONS.map((precision, index) => {
                const label = t(`visitDate.precisions.${precision}`);
                const datePart = dateParts[index];
                const text = datePart && formatDate(getFirstDate(datePart), DATE_STYLES[precision]);
                return (
                    <Touchable
                        key={precision}
                        role="tab"
                        aria-label={joinFacts(label, text)}
                        aria-selected={precision === value}
                        disabled={dateParts[index - 1] === null}
                        haptic="selection"
                        onPress={() => onChange(precision)}
                        style={[styles.tab, precision === value && styles.selectedTab]}
                    >
                        <Text preset="micro" color="textSecondary">
                            {label}
                        </Text>
                        <Text preset="headline" isBold>
                            {text ?? EMPTY_VALUE}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
