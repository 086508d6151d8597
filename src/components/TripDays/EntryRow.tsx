import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DayEntry } from '../../domain/dayEntries';
import type { DaylightWarning } from '../../domain/daylightWarnings';
import { formatItemName } from '../../i18n/dayText';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { DragHandle } from '../SortableList/DragHandle';
import { Text } from '../Text/Text';
import { PlanItemCard } from './PlanItemCard';
import { ReservationCard } from './ReservationCard';
import { useStyles } from './style';

interface EntryRowProps {
    parkId: string;
    entry: DayEntry;
    warning: DaylightWarning | undefined;
    /** Without the column, the time is inside the card. */
    hasTimeColumn: boolean;
    timeColumnWidth: number;
}

export const EntryRow = memo(function EntryRow({
    parkId,
    entry,
    warning,
    hasTimeColumn,
    timeColumnWidth,
}: EntryRowProps): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const cardTime = hasTimeColumn ? null : entry.time;
    return (
        <View style={styles.entryRow}>
            {hasTimeColumn && (
                <View style={[styles.timeColumn, { width: timeColumnWidth }]}>
                    {entry.time && (
                        <Text preset="label" color="textSecondary" align="end">
                            {formatter.formatTime(entry.time)}
                        </Text>
                    )}
                </View>
            )}
            {entry.kind === 'reservation' ? (
                <ReservationCard reservation={entry.record} time={cardTime} />
            ) : (
                <PlanItemCard
                    parkId={parkId}
                    item={entry.record}
                    time={cardTime}
                    trailing={<DragHandle itemName={formatItemName(entry.record, formatter)} />}
                    footer={warning && <WarningFooter warning={warning} />}
                />
            )}
        </View>
    );
});

function WarningFooter({ warning }: { warning: DaylightWarning }): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    return (
        <View style={styles.warning}>
            <Icon name="weather-sunset" size={16} color="warningText" />
            <Text preset="micro" color="warningText" style={styles.fill}>
                {t(`daylight.warnings.${warning}`)}
            </Text>
        </View>
    );
}
