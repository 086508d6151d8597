import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CONFIRMATION_LENGTH } from '../../domain/reservation';
import { applyReservationDraft, type ReservationDraft } from '../../domain/reservationDraft';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type Trip } from '../../domain/trip';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectTimeZone } from '../../store/locale.selectors';
import { deleteReservation, saveReservation } from '../../store/reservations.thunks';
import { DeletedTripScreen } from '../DeletedTripScreen/DeletedTripScreen';
import { EditorScreen } from '../EditorScreen/EditorScreen';
import { useEditor } from '../EditorScreen/useEditor';
import { useErrorScroll } from '../EditorScreen/useErrorScroll';
import { ControlledTextField } from '../Form/ControlledTextField';
import { DeleteReservationButton } from './DeleteReservationButton';
import { OpeningField } from './OpeningField';
import { ReminderField } from './ReminderField';
import { StartField } from './StartField';
import { TypeField } from './TypeField';
import { useReservationForm } from './useReservationForm';

export function ReservationEditor({ route }: ScreenProps<'ReservationEditor'>): ReactNode {
    const trip = useAppSelector((state) => state.trips[route.params.tripId]);
    return trip ? <ReservationForm trip={trip} params={route.params} /> : <DeletedTripScreen />;
}

interface ReservationFormProps {
    trip: Trip;
    params: StackRoutes['ReservationEditor'];
}

function ReservationForm({ trip, params }: ReservationFormProps): ReactNode {
    const { t } = useTranslation();
    const deviceTimeZone = useAppSelector(selectTimeZone);
    const { form, reservation, isNew } = useReservationForm(trip, params);
    const editor = useEditor();
    const { scrollRef, trackField, scrollToFirstError } = useErrorScroll<keyof ReservationDraft>();

    function saveDraft(draft: ReservationDraft): Promise<void> {
        const editedReservation = applyReservationDraft(reservation, draft, deviceTimeZone);
        return editor.saveAndExit(saveReservation(editedReservation));
    }

    return (
        <FormProvider {...form}>
            <EditorScreen
                editor={editor}
                scrollRef={scrollRef}
                title={isNew ? t('reservationEditor.newTitle') : t('reservationEditor.editTitle')}
                saveLabel={t('reservationEditor.save')}
                onSave={() => void form.handleSubmit(saveDraft, scrollToFirstError)()}
            >
                <TypeField />
                <View onLayout={(event) => trackField('name', event)}>
                    <ControlledTextField
                        name="name"
                        label={t('reservationEditor.name')}
                        characterLimit={MAX_NAME_LENGTH}
                        requiredMessage={t('reservationEditor.nameRequired')}
                        autoCapitalize="words"
                        enterKeyHint="done"
                    />
                </View>
                <View onLayout={(event) => trackField('confirmation', event)}>
                    <ControlledTextField
                        name="confirmation"
                        label={t('reservationTicket.confirmationCode')}
                        hint={t('common.optional')}
                        preset="code"
                        characterLimit={MAX_CONFIRMATION_LENGTH}
                        isCounterVisible
                        autoFocus={params.shouldFocusConfirmation}
                        autoCapitalize="characters"
                        autoCorrect={false}
                        enterKeyHint="done"
                    />
                </View>
                <View onLayout={(event) => trackField('at', event)}>
                    <StartField trip={trip} tripDayIndex={reservation.tripDayIndex ?? 0} />
                </View>
                <View onLayout={(event) => trackField('opensAt', event)}>
                    <OpeningField parkId={trip.parkId} reservation={reservation} />
                </View>
                <ReminderField trip={trip} reservation={reservation} />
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
                {!isNew && (
                    <DeleteReservationButton
                        name={reservation.name}
                        onConfirm={() => void editor.saveAndExit(deleteReservation(reservation.id))}
                    />
                )}
            </EditorScreen>
        </FormProvider>
    );
}
