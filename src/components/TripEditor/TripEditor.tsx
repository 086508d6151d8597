import {
    CommonActions,
    type NavigationAction,
    type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_NOTES_LENGTH, type TripForm } from '../../domain/trip';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { createTrip, deleteTrip, updateTrip } from '../../store/trips.thunks';
import { DeletedTripScreen } from '../DeletedTripScreen/DeletedTripScreen';
import { EditorScreen } from '../EditorScreen/EditorScreen';
import { useEditor } from '../EditorScreen/useEditor';
import { useErrorScroll } from '../EditorScreen/useErrorScroll';
import { ControlledTextField } from '../Form/ControlledTextField';
import { DateFields } from './DateFields';
import { DeleteTripButton } from './DeleteTripButton';
import { ParkField } from './ParkField';
import { TitleField } from './TitleField';
import { useTripForm } from './useTripForm';

export function TripEditor({
    route: { params },
    navigation,
}: ScreenProps<'TripEditor'>): ReactNode {
    const { t } = useTranslation();
    const { createUuid } = useServices();
    const [tripId] = useState(() => params.tripId ?? createUuid());
    const [initialParkId] = useState(params.parkId);
    const [isDeleting, setIsDeleting] = useState(false);
    const trip = useAppSelector((state) => state.trips[tripId]);
    const isNew = params.tripId === undefined;
    const isDeleted = !isNew && !trip;
    const form = useTripForm(trip, params);
    const editor = useEditor();
    const { scrollRef, trackField, scrollToFirstError } = useErrorScroll<keyof TripForm>();

    function saveTrip(values: TripForm): Promise<void> {
        if (!isNew) {
            return editor.saveAndExit(updateTrip(tripId, values));
        }
        const outing = values.parkId === initialParkId ? params.outing : undefined;
        return editor.saveAndExit(createTrip(tripId, values, outing), openNewTrip);
    }

    function openNewTrip(): void {
        const { previousTripId } = params;
        if (previousTripId) {
            navigation.dispatch((state) => removeTripScreens(state, previousTripId));
        }
        navigation.replace('TripDetail', { tripId });
    }

    function confirmDeletion(): void {
        setIsDeleting(true);
        void editor.saveAndExit(deleteTrip(tripId), () =>
            navigation.dispatch((state) => removeTripScreens(state, tripId)),
        );
    }

    // After its own deletion, the form stays visible during the closing transition.
    if (isDeleted && !isDeleting) {
        return <DeletedTripScreen />;
    }
    return (
        <FormProvider {...form}>
            <EditorScreen
                editor={editor}
                scrollRef={scrollRef}
                title={isNew ? t('trips.newTrip') : t('tripDetail.edit')}
                saveLabel={t('tripEditor.save')}
                onSave={() => void form.handleSubmit(saveTrip, scrollToFirstError)()}
            >
                <ParkField />
                <View onLayout={(event) => trackField('title', event)}>
                    <TitleField />
                </View>
                <View onLayout={(event) => trackField('endDate', event)}>
                    <DateFields isNew={isNew} />
                </View>
                <View onLayout={(event) => trackField('notes', event)}>
                    <ControlledTextField
                        name="notes"
                        label={t('tripDetail.notes')}
                        hint={t('common.optional')}
                        characterLimit={MAX_NOTES_LENGTH}
                        isCounterVisible
                        multiline
                    />
                </View>
                {!isNew && trip && <DeleteTripButton trip={trip} onConfirm={confirmDeletion} />}
            </EditorScreen>
        </FormProvider>
    );
}

/** Returns the action that removes every screen whose `tripId` parameter is `tripId`. */
function removeTripScreens(state: NavigationState, tripId: string): NavigationAction {
    const routes = state.routes.filter(
        ({ params = {} }) => !('tripId' in params && params.tripId === tripId),
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
