import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { packingFormSchema, type PackingForm } from '../../domain/packingList';
import { MAX_NAME_LENGTH } from '../../domain/trip';
import { useAppNavigation, type ScreenProps, type StackRoutes } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useSave } from '../../providers/useSave';
import { useAppSelector } from '../../store/hooks';
import { savePackingItem } from '../../store/packing.thunks';
import { Button } from '../Button/Button';
import { DeletedTripScreen } from '../DeletedTripScreen/DeletedTripScreen';
import { EditorScreen } from '../EditorScreen/EditorScreen';
import { useEditor } from '../EditorScreen/useEditor';
import { ControlledTextField } from '../Form/ControlledTextField';
import { CategoryField } from './CategoryField';

export function PackingItemEditor({ route }: ScreenProps<'PackingItemEditor'>): ReactNode {
    const hasTrip = useAppSelector((state) => route.params.tripId in state.trips);
    return hasTrip ? <ItemForm params={route.params} /> : <DeletedTripScreen />;
}

function ItemForm({ params }: { params: StackRoutes['PackingItemEditor'] }): ReactNode {
    const { t } = useTranslation();
    const { createUuid, system } = useServices();
    const navigation = useAppNavigation();
    const save = useSave();
    // With the keyboard open, a toast would cover the form.
    const [successMessage, setSuccessMessage] = useState<string>();
    const [itemId, setItemId] = useState(() => params.itemId ?? createUuid());
    const storedName = useAppSelector((state) => state.packingItems[itemId]?.name);
    const isNew = params.itemId === undefined;
    const form = useForm({
        defaultValues: { name: storedName ?? '', category: params.category },
        resolver: valibotResolver(packingFormSchema),
    });
    const { dirtyFields } = form.formState;
    const isEverythingSaved = successMessage !== undefined && !dirtyFields.name;
    const editor = useEditor();

    function submitForm(onValid: (values: PackingForm) => Promise<void>): void {
        void form.handleSubmit(onValid, () => system.playHaptic('error'))();
    }

    function saveItemAndClose(values: PackingForm): Promise<void> {
        return editor.saveAndExit(savePackingItem(params.tripId, itemId, values));
    }

    async function saveItemAndReset(values: PackingForm): Promise<void> {
        if (await save(savePackingItem(params.tripId, itemId, values))) {
            system.playHaptic('success');
            const message = t('packingEditor.added', { name: values.name });
            AccessibilityInfo.announceForAccessibility(message);
            setSuccessMessage(message);
            setItemId(createUuid());
            form.reset({ name: '', category: values.category });
        }
    }

    function finishEditing(): void {
        if (isEverythingSaved) {
            navigation.goBack();
        } else {
            submitForm(saveItemAndClose);
        }
    }

    return (
        <FormProvider {...form}>
            <EditorScreen
                editor={editor}
                isEverythingSaved={isEverythingSaved}
                title={isNew ? t('packingEditor.newTitle') : t('packingEditor.editTitle')}
                saveLabel={isEverythingSaved ? t('common.done') : t('packingEditor.save')}
                onSave={finishEditing}
            >
                <ControlledTextField
                    name="name"
                    label={t('packingEditor.name')}
                    hint={successMessage}
                    placeholder={t('packingEditor.namePlaceholder')}
                    characterLimit={MAX_NAME_LENGTH}
                    requiredMessage={t('packingEditor.nameRequired')}
                    autoFocus={isNew}
                    enterKeyHint="done"
                    onSubmitEditing={finishEditing}
                />
                <CategoryField />
                {isNew && (
                    <Button
                        variant="text"
                        icon="plus"
                        label={t('packingEditor.saveAndAdd')}
                        onPress={() => submitForm(saveItemAndReset)}
                    />
                )}
            </EditorScreen>
        </FormProvider>
    );
}
