import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { addDays, toInstant } from '../../domain/dates';
import type { PlanItem } from '../../domain/planItem';
import {
    createPlanItem,
    noteFormSchema,
    outingFormSchema,
    type PlanItemForm,
} from '../../domain/planItemDraft';
import { MAX_NOTES_LENGTH, type Trip } from '../../domain/trip';
import { useAppNavigation, type ScreenProps, type StackRoutes } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { savePlanItem } from '../../store/planItems.thunks';
import { Card } from '../Card/Card';
import { DeletedTripScreen } from '../DeletedTripScreen/DeletedTripScreen';
import { EditorScreen } from '../EditorScreen/EditorScreen';
import { useEditor } from '../EditorScreen/useEditor';
import { useErrorScroll } from '../EditorScreen/useErrorScroll';
import { ControlledTextField } from '../Form/ControlledTextField';
import { OutingDescription } from '../PlanItemSummary/OutingDescription';
import { OutingHeader } from '../PlanItemSummary/OutingHeader';
import { RemoveItemButton } from './RemoveItemButton';
import { ScheduleFields } from './ScheduleFields';
import { useStyles } from './style';

type EditorParams = StackRoutes['PlanItemEditor'];

const BLANK_NOTE = { kind: 'note', catalogId: null, name: '', startTime: null } as const;

export function PlanItemEditor({ route: { params } }: ScreenProps<'PlanItemEditor'>): ReactNode {
    const trip = useAppSelector((state) => state.trips[params.tripId]);
    return trip ? <ItemForm trip={trip} params={params} /> : <DeletedTripScreen />;
}

function ItemForm({ trip, params }: { trip: Trip; params: EditorParams }): ReactNode {
    const { t, formatDate } = useFormatter();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const showToast = useShowToast();
    const item = useInitialItem(params);
    const { kind, name, dayIndex, startTime } = item;
    const isNew = item.id !== params.itemId;
    const form = useForm({
        defaultValues: { name, dayIndex, startTime, entryIndex: null },
        resolver: valibotResolver(kind === 'note' ? noteFormSchema : outingFormSchema),
    });
    const editor = useEditor();
    const { scrollRef, trackField, scrollToFirstError } = useErrorScroll<keyof PlanItemForm>();

    function saveItem({ entryIndex, ...fields }: PlanItemForm): Promise<void> {
        const write = savePlanItem({ ...item, ...fields }, entryIndex);
        return editor.saveAndExit(write, () => closeEditor(fields.dayIndex));
    }

    // The Days tab keeps its selected day, so it does not show an item that is saved to another.
    function closeEditor(savedDayIndex: number): void {
        navigation.goBack();
        if (savedDayIndex !== dayIndex) {
            const date = formatDate(addDays(trip.startDate, savedDayIndex), 'weekdayDayMonth');
            showToast({
                kind: 'success',
                title: t('planPicker.planned', { dates: date }),
                detail: kind === 'note' ? undefined : name,
            });
        }
    }

    return (
        <FormProvider {...form}>
            <EditorScreen
                editor={editor}
                scrollRef={scrollRef}
                title={isNew ? t('planEditor.newNote') : t(`planEditor.titles.${kind}`)}
                saveLabel={t('planEditor.save')}
                onSave={() => void form.handleSubmit(saveItem, scrollToFirstError)()}
            >
                {kind === 'note' ? (
                    <View onLayout={(event) => trackField('name', event)}>
                        <ControlledTextField
                            name="name"
                            label={t('planEditor.note')}
                            placeholder={t('planEditor.notePlaceholder')}
                            characterLimit={MAX_NOTES_LENGTH}
                            requiredMessage={t('planEditor.noteRequired')}
                            autoFocus={isNew}
                            multiline
                        />
                    </View>
                ) : (
                    <Card style={styles.outingCard}>
                        <OutingHeader parkId={trip.parkId} outing={item} />
                        <OutingDescription parkId={trip.parkId} outing={item} />
                    </Card>
                )}
                <ScheduleFields trip={trip} item={item} />
                {!isNew && <RemoveItemButton item={item} editor={editor} />}
            </EditorScreen>
        </FormProvider>
    );
}

/** Returns the item as it was when the editor opened, or a blank note. */
function useInitialItem({ tripId, dayIndex, itemId }: EditorParams): PlanItem {
    const { clock, createUuid } = useServices();
    const storedItem = useAppSelector((state) => (itemId ? state.planItems[itemId] : undefined));

    function createNote(): PlanItem {
        const draft = { ...BLANK_NOTE, id: createUuid(), tripId, dayIndex };
        return createPlanItem(draft, toInstant(clock.getNowMs()));
    }

    const [item] = useState(() => storedItem ?? createNote());
    return item;
}
