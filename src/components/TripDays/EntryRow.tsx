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
import { TimeColumn } from './TimeColumn';

interface EntryRowProps {
    parkId: string;
    entry: DayEntry;
    warning: DaylightWarning | undefined;
    /** Without the column, the time is inside the card. */
    hasTimeColumn: boolean;
}

export const EntryRow = memo(function EntryRow({
    parkId,
    entry,
    warning,
    hasTimeColumn,
}: EntryRowProps): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const cardTime = hasTimeColumn ? null : entry.time;
    return (
        <View style={styles.entryRow}>
            {hasTimeColumn && <TimeColumn time={entry.time} />}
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
