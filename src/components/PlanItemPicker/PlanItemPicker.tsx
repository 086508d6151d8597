import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import { addDays } from '../../domain/dates';
import type { OutingReference } from '../../domain/outings';
import type { Trip } from '../../domain/trip';
import { formatPlannedDates } from '../../i18n/dayText';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectEntriesByDay } from '../../store/planItems.selectors';
import { savePlanItem } from '../../store/planItems.thunks';
import { DeletedTripScreen } from '../DeletedTripScreen/DeletedTripScreen';
import { useEditor } from '../EditorScreen/useEditor';
import { OptionToggle } from '../OptionToggle/OptionToggle';
import { PLAN_ITEM_ICONS } from '../PlanItemSummary/planItemIcons';
import { StackScreen } from '../Screen/StackScreen';
import { OutingOption } from './OutingOption';
import { useStyles } from './style';

export function PlanItemPicker({ route: { params } }: ScreenProps<'PlanItemPicker'>): ReactNode {
    const trip = useAppSelector((state) => state.trips[params.tripId]);
    return trip ? <OutingList trip={trip} dayIndex={params.dayIndex} /> : <DeletedTripScreen />;
}

function OutingList({ trip, dayIndex }: { trip: Trip; dayIndex: number }): ReactNode {
    const formatter = useFormatter();
    const { t, formatDate } = formatter;
    const { createUuid } = useServices();
    const styles = useStyles();
    const { saveAndExit } = useEditor();
    const entriesByDay = useAppSelector((state) => selectEntriesByDay(state, trip));
    const { hikes, drives } = getPark(trip.parkId);
    const [kind, setKind] = useState<'hike' | 'drive'>(hikes.length > 0 ? 'hike' : 'drive');
    const date = formatDate(addDays(trip.startDate, dayIndex), 'weekdayDayMonth');

    function addOuting(outing: OutingReference): void {
        const draft = { ...outing, id: createUuid(), tripId: trip.id, dayIndex, startTime: null };
        void saveAndExit(savePlanItem(draft));
    }

    return (
        <StackScreen title={t('addToTrip.addToDay', { date })}>
            <View style={styles.content}>
                {hikes.length > 0 && drives.length > 0 && (
                    <OptionToggle<typeof kind>
                        label={t('days.addOuting')}
                        options={[
                            {
                                value: 'hike',
                                label: t('parkDetail.tabs.hikes'),
                                icon: PLAN_ITEM_ICONS.hike,
                            },
                            {
                                value: 'drive',
                                label: t('parkDetail.tabs.drives'),
                                icon: PLAN_ITEM_ICONS.drive,
                            },
                        ]}
                        value={kind}
                        onChange={setKind}
                    />
                )}
                <View style={styles.options}>
                    {(kind === 'hike' ? hikes : drives).map(({ id, name }) => (
                        <OutingOption
                            key={id}
                            parkId={trip.parkId}
                            outing={{ kind, catalogId: id, name }}
                            plannedDatesText={formatPlannedDates(id, trip, entriesByDay, formatter)}
                            onSelect={addOuting}
                        />
                    ))}
                </View>
            </View>
        </StackScreen>
    );
}
