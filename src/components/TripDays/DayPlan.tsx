import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import { addDays } from '../../domain/dates';
import type { DayEntry } from '../../domain/dayEntries';
import { getDaylight } from '../../domain/daylight';
import { getDaylightWarnings } from '../../domain/daylightWarnings';
import type { Trip } from '../../domain/trip';
import { formatDayTitle, formatParkTimeZone } from '../../i18n/dayText';
import { useSave } from '../../providers/useSave';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectDayEntries } from '../../store/planItems.selectors';
import { savePlanItem } from '../../store/planItems.thunks';
import { DayConditions } from '../DayConditions/DayConditions';
import { DaylightCard } from '../DaylightCard/DaylightCard';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { SortableList } from '../SortableList/SortableList';
import { AddItemButtons } from './AddItemButtons';
import { EmptyDay } from './EmptyDay';
import { EntryRow } from './EntryRow';
import { useStyles } from './style';

interface DayPlanProps {
    trip: Trip;
    dayIndex: number;
}

export function DayPlan({ trip, dayIndex }: DayPlanProps): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const save = useSave();
    const isStacked = useIsStackedLayout();
    const entries = useAppSelector((state) => selectDayEntries(state, trip, dayIndex));
    const park = getPark(trip.parkId);
    const daylight = useMemo(
        () => getDaylight(getPark(trip.parkId), addDays(trip.startDate, dayIndex)),
        [trip, dayIndex],
    );
    const warnings = getDaylightWarnings(entries, park, daylight);
    const hasTimeColumn = !isStacked && entries.some(({ time }) => time);

    async function moveEntry({ kind, record }: DayEntry, entryIndex: number): Promise<void> {
        if (kind === 'item') {
            await save(savePlanItem(record, entryIndex));
        }
    }

    return (
        <>
            <SectionHeader
                title={formatDayTitle(daylight.date, formatter)}
                caption={formatParkTimeZone(daylight, formatter)}
            />
            <DaylightCard parkId={park.id} daylight={daylight} />
            <View style={styles.entries}>
                {entries.length === 0 && <EmptyDay />}
                <SortableList
                    key={dayIndex}
                    items={entries}
                    renderItem={(entry) => (
                        <EntryRow
                            parkId={park.id}
                            entry={entry}
                            warning={warnings.get(entry.id)}
                            hasTimeColumn={hasTimeColumn}
                        />
                    )}
                    onMove={moveEntry}
                />
            </View>
            <AddItemButtons trip={trip} dayIndex={dayIndex} />
            <DayConditions park={park} date={daylight.date} />
        </>
    );
}
