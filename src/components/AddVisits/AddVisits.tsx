import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectVisitsByParkId } from '../../store/visits.selectors';
import { recordVisits } from '../../store/visits.thunks';
import { Button } from '../Button/Button';
import { DiscardGuard } from '../EditorScreen/DiscardGuard';
import { FormFooter } from '../EditorScreen/FormFooter';
import { useEditor } from '../EditorScreen/useEditor';
import { FieldError } from '../Form/FieldError';
import { CompactHeader } from '../Screen/CompactHeader';
import { VisitDateSheet } from '../VisitDateSheet/VisitDateSheet';
import { ParkOptionList } from './ParkOptionList';
import { useStyles } from './style';
import { useVisitDraft } from './useVisitDraft';

export function AddVisits({ navigation }: ScreenProps<'AddVisits'>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const visits = useAppSelector(selectVisitsByParkId);
    const draft = useVisitDraft(visits);
    const { selectedDates, editedParkId } = draft;
    const entries = [...selectedDates].map(([parkId, date]) => ({ parkId, date }));
    const hasSelection = entries.length > 0;
    const editor = useEditor();

    /** Runs after the write, with the `visits` from before it. */
    function showSummary(): void {
        const [firstEntry] = entries;
        if (firstEntry && entries.length === 1) {
            const isReturnVisit = firstEntry.parkId in visits;
            navigation.replace('BadgeEarned', { ...firstEntry, isReturnVisit });
            return;
        }
        const parkIds = [...selectedDates.keys()];
        navigation.replace('VisitsAdded', {
            newParkIds: parkIds.filter((parkId) => !(parkId in visits)),
            revisitedParkIds: parkIds.filter((parkId) => parkId in visits),
        });
    }

    return (
        <View style={styles.screen}>
            <CompactHeader title={t('addVisits.title')} />
            <ParkOptionList
                visits={visits}
                selectedDates={selectedDates}
                onChange={draft.setParkSelected}
                onEditDate={draft.openDateSheet}
            />
            <FormFooter>
                {editor.hasWriteFailed && <FieldError message={t('editor.notSaved')} />}
                <Button
                    label={
                        hasSelection
                            ? t('addVisits.save', { count: entries.length })
                            : t('addVisits.nothingSelected')
                    }
                    disabled={!hasSelection}
                    onPress={() => void editor.saveAndExit(recordVisits(entries), showSummary)}
                />
            </FormFooter>
            {editedParkId !== null && (
                <VisitDateSheet
                    parkId={editedParkId}
                    initialDate={selectedDates.get(editedParkId) ?? null}
                    referenceDate={draft.lastEnteredDate}
                    isDateOptional={!(editedParkId in visits)}
                    onSave={(date) => draft.setParkDate(editedParkId, date)}
                    onClose={draft.closeDateSheet}
                />
            )}
            <DiscardGuard editor={editor} isDirty={hasSelection} />
        </View>
    );
}
