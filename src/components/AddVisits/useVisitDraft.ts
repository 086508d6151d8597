import { useCallback, useState } from 'react';
import type { VisitsByParkId } from '../../domain/progress';
import type { VisitDate } from '../../domain/visitDates';

/** The date of each selected park, by `parkId`, in the order of selection. */
export type SelectedDates = ReadonlyMap<string, VisitDate>;

interface VisitDraft {
    selectedDates: SelectedDates;
    /** The park whose date sheet is open. */
    editedParkId: string | null;
    setParkSelected(parkId: string, isSelected: boolean): void;
    openDateSheet(parkId: string): void;
    closeDateSheet(): void;
    /** Selects the park with `date`, and closes the date sheet. */
    setParkDate(parkId: string, date: VisitDate): void;
}

export function useVisitDraft(visits: VisitsByParkId): VisitDraft {
    const [selectedDates, setSelectedDates] = useState<SelectedDates>(new Map());
    const [editedParkId, setEditedParkId] = useState<string | null>(null);

    const setParkDate = useCallback((parkId: string, date: VisitDate) => {
        setSelectedDates((dates) => new Map(dates).set(parkId, date));
        setEditedParkId(null);
    }, []);

    const setParkSelected = useCallback(
        (parkId: string, isSelected: boolean) => {
            if (!isSelected) {
                setSelectedDates((dates) => new Map([...dates].filter(([id]) => id !== parkId)));
            } else if (parkId in visits) {
                // A return visit needs a date.
                setEditedParkId(parkId);
            } else {
                setParkDate(parkId, null);
            }
        },
        [setParkDate, visits],
    );

    return {
        selectedDates,
        editedParkId,
        setParkSelected,
        setParkDate,
        openDateSheet: setEditedParkId,
        closeDateSheet: () => setEditedParkId(null),
    };
}
