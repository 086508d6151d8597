import { useCallback, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { getPark } from '../../catalog/parks';
import { addDays, type LocalTime } from '../../domain/dates';
import { getDaylight } from '../../domain/daylight';
import { getDaylightWarnings } from '../../domain/daylightWarnings';
import { findHike } from '../../domain/outings';
import type { PlanItem } from '../../domain/planItem';
import type { PlanItemForm } from '../../domain/planItemDraft';
import { positionItem } from '../../domain/planOrder';
import { countTripDays, type Trip } from '../../domain/trip';
import { formatDayTitle, formatParkTimeZone } from '../../i18n/dayText';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectDayEntries } from '../../store/planItems.selectors';
import { DayPicker } from '../DayPicker/DayPicker';
import { FormField } from '../Form/FormField';
import { DaylightAdvice } from './DaylightAdvice';
import { OrderField } from './OrderField';
import { StartTimeField } from './StartTimeField';

const SET_VALUE_OPTIONS = { shouldDirty: true };

interface ScheduleFieldsProps {
    trip: Trip;
    item: PlanItem;
}

/** The day, time and order. A change of day or time discards the chosen `entryIndex`. */
export function ScheduleFields({ trip, item }: ScheduleFieldsProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { control, setValue } = useFormContext<PlanItemForm>();
    const [dayIndex, startTime, entryIndex] = useWatch({
        control,
        name: ['dayIndex', 'startTime', 'entryIndex'],
    });
    const storedEntries = useAppSelector((state) => selectDayEntries(state, trip, dayIndex));
    const entries = positionItem(storedEntries, { ...item, dayIndex, startTime }, entryIndex);
    const park = getPark(trip.parkId);
    const hike = findHike(park, item);
    const isScheduled = dayIndex < countTripDays(trip);
    const daylight = isScheduled ? getDaylight(park, addDays(trip.startDate, dayIndex)) : undefined;

    const selectDay = useCallback(
        (selectedIndex: number) => {
            setValue('entryIndex', null, SET_VALUE_OPTIONS);
            setValue('dayIndex', selectedIndex, SET_VALUE_OPTIONS);
        },
        [setValue],
    );

    function selectTime(time: LocalTime | null): void {
        setValue('entryIndex', null, SET_VALUE_OPTIONS);
        setValue('startTime', time, SET_VALUE_OPTIONS);
    }

    return (
        <>
            <FormField
                label={t('days.day')}
                hint={
                    daylight ? formatDayTitle(daylight.date, formatter) : t('days.unscheduledTitle')
                }
            >
                <DayPicker trip={trip} dayIndex={dayIndex} onChange={selectDay} />
            </FormField>
            <FormField
                label={t('planEditor.startTime')}
                hint={daylight && formatParkTimeZone(daylight, formatter)}
            >
                <StartTimeField value={startTime} onChange={selectTime} />
                {hike && daylight && (
                    <DaylightAdvice
                        hike={hike}
                        daylight={daylight}
                        warning={getDaylightWarnings(entries, park, daylight).get(item.id)}
                    />
                )}
            </FormField>
            {entries.length > 1 && (
                <OrderField
                    entries={entries}
                    itemId={item.id}
                    onChange={(index) => setValue('entryIndex', index, SET_VALUE_OPTIONS)}
                />
            )}
        </>
    );
}
