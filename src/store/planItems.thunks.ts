import type { PlanItem } from '../domain/planItem';
import { createPlanItem, type PlanItemDraft } from '../domain/planItemDraft';
import { assignSortIndexes, positionItem } from '../domain/planOrder';
import { commitChanges } from './commit.thunks';
import { selectDayEntries } from './planItems.selectors';
import { requireTrip } from './records.selectors';
import type { AppThunk } from './store';

/** Creates or replaces an item, at `entryIndex` among the entries of its day if that is given. */
export function savePlanItem(draft: PlanItemDraft, entryIndex: number | null = null): AppThunk {
    return commitChanges((state, now) => {
        const createdAt = state.planItems[draft.id]?.createdAt ?? now;
        const item = { ...createPlanItem(draft, now), createdAt };
        const entries = selectDayEntries(state, requireTrip(state, item.tripId), item.dayIndex);
        const changedItems = assignSortIndexes(positionItem(entries, item, entryIndex)).filter(
            ({ id, sortIndex }) => id === item.id || sortIndex !== state.planItems[id]?.sortIndex,
        );
        return { planItems: changedItems.map((record) => ({ ...record, updatedAt: now })) };
    });
}

export function deletePlanItem(itemId: string): AppThunk {
    return commitChanges(() => ({ deletedPlanItemIds: [itemId] }));
}

/** Reverts the deletion of `item`, unless its trip has been deleted since. */
export function restorePlanItem(item: PlanItem): AppThunk {
    return commitChanges((state, now) =>
        item.tripId in state.trips ? { planItems: [{ ...item, updatedAt: now }] } : {},
    );
}
