import type { ReactNode } from 'react';
import type { Visit } from '../../domain/visit';
import type { VisitDate } from '../../domain/visitDates';
import { useServices } from '../../providers/ServicesProvider';
import { useSave } from '../../providers/useSave';
import { deleteVisitDate, updateVisitDate } from '../../store/visits.thunks';
import { VisitDateSheet } from './VisitDateSheet';

interface EditVisitDateSheetProps {
    visit: Visit;
    /** The date of `visit` to edit. */
    date: VisitDate;
    isRemovable?: boolean;
    onSaved?(date: VisitDate): void;
    onClose(): void;
}

/** Edits one stored date. The sheet stays open when the write fails. */
export function EditVisitDateSheet({
    visit,
    date,
    isRemovable,
    onSaved,
    onClose,
}: EditVisitDateSheetProps): ReactNode {
    const { system } = useServices();
    const save = useSave();

    async function saveDate(nextDate: VisitDate): Promise<void> {
        if (await save(updateVisitDate(visit.parkId, date, nextDate))) {
            system.playHaptic('success');
            onSaved?.(nextDate);
            onClose();
        }
    }

    async function removeDate(): Promise<void> {
        if (await save(deleteVisitDate(visit.parkId, date))) {
            onClose();
        }
    }

    return (
        <VisitDateSheet
            parkId={visit.parkId}
            initialDate={date}
            isDateOptional={date === visit.visitedOn}
            onSave={(nextDate) => void saveDate(nextDate)}
            onRemove={isRemovable ? () => void removeDate() : undefined}
            onClose={onClose}
        />
    );
}
