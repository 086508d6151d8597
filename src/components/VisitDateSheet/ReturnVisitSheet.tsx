import type { ReactNode } from 'react';
import type { VisitDate } from '../../domain/visitDates';
import { useServices } from '../../providers/ServicesProvider';
import { useSave } from '../../providers/useSave';
import { recordVisits } from '../../store/visits.thunks';
import { VisitDateSheet } from './VisitDateSheet';

interface ReturnVisitSheetProps {
    parkId: string;
    onClose(): void;
}

/** Stores a further date for a visited park. The sheet stays open when the write fails. */
export function ReturnVisitSheet({ parkId, onClose }: ReturnVisitSheetProps): ReactNode {
    const { system } = useServices();
    const save = useSave();

    async function saveDate(date: VisitDate): Promise<void> {
        if (await save(recordVisits([{ parkId, date }]))) {
            system.playHaptic('success');
            onClose();
        }
    }

    return (
        <VisitDateSheet
            parkId={parkId}
            initialDate={null}
            isDateOptional={false}
            onSave={(date) => void saveDate(date)}
            onClose={onClose}
        />
    );
}
