import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { getPark } from '../../catalog/parks';
import { addDays, type LocalDate } from '../../domain/dates';
import { tripFormSchema, type Trip, type TripForm } from '../../domain/trip';
import type { StackRoutes } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';

const DEFAULT_NIGHT_COUNT = 2;

type EditorParams = StackRoutes['TripEditor'];

/** Without `trip`, the form starts from `params`. */
export function useTripForm(
    trip: Trip | undefined,
    params: EditorParams,
): UseFormReturn<v.InferInput<typeof tripFormSchema>, unknown, TripForm> {
    const today = useAppSelector(selectToday);
    const form = useForm({
        resolver: valibotResolver(tripFormSchema),
        // Otherwise the date range is checked only when every other field is valid.
        criteriaMode: 'all',
        defaultValues: trip ? getStoredValues(trip) : getNewValues(params, today),
    });

    // The park picker returns its selection as a route parameter.
    const { getValues, setValue } = form;
    useEffect(() => {
        if (params.parkId && params.parkId !== getValues('parkId')) {
            setValue('parkId', params.parkId, { shouldDirty: true, shouldValidate: true });
        }
    }, [params.parkId, getValues, setValue]);

    return form;
}

/** A default title is edited as a blank one, so that it follows a change of park. */
function getStoredValues({ parkId, title, startDate, endDate, notes }: Trip): TripForm {
    const isDefaultTitle = title === getPark(parkId).name;
    return { parkId, title: isDefaultTitle ? '' : title, startDate, endDate, notes };
}

function getNewValues(params: EditorParams, today: LocalDate): TripForm {
    const { parkId = '', startDate = addDays(today, 1) } = params;
    const endDate = addDays(startDate, DEFAULT_NIGHT_COUNT);
    return { parkId, title: '', startDate, endDate, notes: '' };
}
