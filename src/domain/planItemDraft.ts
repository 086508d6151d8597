import * as v from 'valibot';
import type { Instant } from './dates';
import { indexSchema } from './fieldSchemas';
import { planItemSchema, type PlanItem } from './planItem';

/** A plan item without the fields that are assigned when it is saved. */
export type PlanItemDraft = Omit<PlanItem, 'sortIndex' | 'createdAt' | 'updatedAt'>;

export const outingFormSchema = v.object({
    ...v.pick(planItemSchema, ['name', 'dayIndex', 'startTime']).entries,
    /** The index among the day's entries; `null` unless the user chose one. */
    entryIndex: v.nullable(indexSchema),
});

export const noteFormSchema = v.object({
    ...outingFormSchema.entries,
    name: v.pipe(planItemSchema.entries.name, v.trim(), v.nonEmpty('nameRequired')),
});

export type PlanItemForm = v.InferOutput<typeof outingFormSchema>;

export function createPlanItem(draft: PlanItemDraft, now: Instant): PlanItem {
    return v.parse(planItemSchema, { ...draft, sortIndex: 0, createdAt: now, updatedAt: now });
}
