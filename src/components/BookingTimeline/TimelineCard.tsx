import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BookingRule } from '../../domain/bookingRule';
import type { Timeline } from '../../domain/bookingTimeline';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { BookButton } from './BookButton';
import { OpeningRow } from './OpeningRow';
import { RowSourceLink } from './RowSourceLink';
import { useStyles } from './style';
import { TimelineItem } from './TimelineItem';
import type { BookingActions } from './useBookingActions';

interface TimelineCardProps {
    timeline: Timeline;
    /** Rules without a known sale date. */
    undatedRules: BookingRule[];
    actions: BookingActions;
    onShowDetails(rule: BookingRule, tripDayIndex: number | null): void;
}

export function TimelineCard({
    timeline,
    undatedRules,
    actions,
    onShowDetails,
}: TimelineCardProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const { rows, primaryRows, featuredRow } = timeline;
    const isCollapsible = primaryRows.length > 0 && primaryRows.length < rows.length;
    const visibleRows = isCollapsible && !isExpanded ? primaryRows : rows;
    const total = rows.length + undatedRules.length;

    return (
        <Card style={styles.card}>
            {visibleRows.map((row) => (
                <OpeningRow
                    key={row.key}
                    row={row}
                    isFeatured={row === featuredRow}
                    isLast={row === visibleRows.at(-1) && undatedRules.length === 0}
                    actions={actions}
                    onShowDetails={({ rule, tripDayIndex }) => onShowDetails(rule, tripDayIndex)}
                />
            ))}
            {undatedRules.map((rule) => (
                <TimelineItem
                    key={rule.id}
                    nodeKind="upcoming"
                    isLast={rule === undatedRules.at(-1)}
                    title={rule.name}
                    caption={
                        <Text preset="caption" color="textSecondary">
                            {t('booking.status.undated')}
                        </Text>
                    }
                    trailing={<BookButton rule={rule} actions={actions} />}
                    onPress={() => onShowDetails(rule, null)}
                >
                    <RowSourceLink rule={rule} actions={actions} />
                </TimelineItem>
            ))}
            {isCollapsible && (
                <View style={styles.cardFooter}>
                    <Button
                        variant="text"
                        aria-expanded={isExpanded}
                        label={
                            isExpanded ? t('booking.showFewer') : t('booking.showAll', { total })
                        }
                        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
                        onPress={() => setIsExpanded(!isExpanded)}
                        style={styles.footerButton}
                    />
                </View>
            )}
        </Card>
    );
}
