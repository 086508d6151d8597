import { useState, type ReactNode } from 'react';
import { getPark } from '../../catalog/parks';
import { addDays } from '../../domain/dates';
import type { OutingReference } from '../../domain/outings';
import { getInitialDayIndex } from '../../domain/planDays';
import type { Trip } from '../../domain/trip';
import { resolveTripTitle } from '../../domain/tripTitle';
import { formatPlannedDates } from '../../i18n/dayText';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useSave } from '../../providers/useSave';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { selectEntriesByDay } from '../../store/planItems.selectors';
import { savePlanItem } from '../../store/planItems.thunks';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { DayPicker } from '../DayPicker/DayPicker';
import { FormField } from '../Form/FormField';
import { OutingHeader } from '../PlanItemSummary/OutingHeader';
import { RadioRow } from '../RadioRow/RadioRow';
import { Sheet } from '../Sheet/Sheet';

interface TripDaySheetProps {
    outing: OutingReference & { catalogId: string };
    trips: Trip[];
    /** The selected one of `trips`. */
    trip: Trip;
    onSelectTrip(tripIndex: number): void;
    onClose(): void;
}

export function TripDaySheet({
    outing,
    trips,
    trip,
    onSelectTrip,
    onClose,
}: TripDaySheetProps): ReactNode {
    const formatter = useFormatter();
    const { t, formatDate, formatDateRange, joinFacts } = formatter;
    const { createUuid, system } = useServices();
    const save = useSave();
    const showToast = useShowToast();
    const today = useAppSelector(selectToday);
    const entriesByDay = useAppSelector((state) => selectEntriesByDay(state, trip));
    // With one id for the sheet, a double tap stores one item.
    const [id] = useState(() => createUuid());
    const [selectedDayIndex, setSelectedDayIndex] = useState<number | null>(null);
    const park = getPark(trip.parkId);
    const dayIndex = selectedDayIndex ?? getInitialDayIndex(trip, today);
    const date = formatDate(addDays(trip.startDate, dayIndex), 'weekdayDayMonth');

    function selectTrip(tripIndex: number): void {
        onSelectTrip(tripIndex);
        setSelectedDayIndex(null);
    }

    async function addOuting(): Promise<void> {
        const draft = { ...outing, id, tripId: trip.id, dayIndex, startTime: null };
        if (await save(savePlanItem(draft))) {
            system.playHaptic('success');
            onClose();
            showToast({
                kind: 'success',
                title: t('addToTrip.added', { name: outing.name }),
                detail: joinFacts(resolveTripTitle(trip.title, park), date),
            });
        }
    }

    return (
        <Sheet
            title={t('parkOutings.addToTrip')}
            onClose={onClose}
            footer={
                <Button
                    label={t('addToTrip.addToDay', { date })}
                    onPress={() => void addOuting()}
                />
            }
        >
            <OutingHeader parkId={park.id} outing={outing} />
            <ListCard isMuted role="radiogroup" aria-label={t('tabs.trips')}>
                {trips.map((option, index) => (
                    <RadioRow
                        key={option.id}
                        title={resolveTripTitle(option.title, park)}
                        subtitle={formatDateRange(option.startDate, option.endDate)}
                        isSelected={option.id === trip.id}
                        onPress={() => selectTrip(index)}
                    />
                ))}
            </ListCard>
            <FormField
                label={t('days.day')}
                hint={
                    formatPlannedDates(outing.catalogId, trip, entriesByDay, formatter) ?? undefined
                }
            >
                <DayPicker
                    key={trip.id}
                    trip={trip}
                    dayIndex={dayIndex}
                    isInSheet
                    onChange={setSelectedDayIndex}
                />
            </FormField>
        </Sheet>
    );
}
