import { useCallback, useState } from 'react';
import type { PartialDate } from '../../domain/dates';
import type { VisitsByParkId } from '../../domain/progress';
import type { VisitDate } from '../../domain/visitDates';

/** The date of each selected park, by `parkId`, in the order of selection. */
export type SelectedDates = ReadonlyMap<string, VisitDate>;

interface VisitDraft {
    selectedDates: SelectedDates;
    /** The park whose date sheet is open. */
    editedParkId: string | null;
    /** The date that was entered most recently. */
    lastEnteredDate: PartialDate | undefined;
    setParkSelected(parkId: string, isSelected: boolean): void;
    openDateSheet(parkId: string): void;
    closeDateSheet(): void;
    /** Selects the park with `date`, and closes the date sheet. */
    setParkDate(parkId: string, date: VisitDate): void;
}

export function useVisitDraft(visits: VisitsByParkId): VisitDraft {
    const [selectedDates, setSelectedDates] = useState<SelectedDates>(new Map());
    const [editedParkId, setEditedParkId] = useState<string | null>(null);
    const [lastEnteredDate, setLastEnteredDate] = useState<PartialDate>();

    const setParkDate = useCallback((parkId: string, date: VisitDate) => {
        setSelectedDates((dates) => new Map(dates).set(parkId, date));
        setLastEnteredDate((previousDate) => date ?? previousDate);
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
        lastEnteredDate,
        setParkSelected,
        setParkDate,
        openDateSheet: setEditedParkId,
        closeDateSheet: () => setEditedParkId(null),
    };
}
