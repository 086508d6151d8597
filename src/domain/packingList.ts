import * as v from 'valibot';
import { compareIsoStrings } from './dates';
import { GEAR_CATEGORIES, GEAR_IDS, isGearId, type GearId } from './gear';
import { packingItemSchema, type PackingCategory, type PackingItem } from './packingItem';
import type { SuggestionReason, Suggestions } from './packingSuggestions';

export const packingFormSchema = v.object({
    name: v.pipe(v.unwrap(packingItemSchema.entries.name), v.trim(), v.nonEmpty('nameRequired')),
    category: packingItemSchema.entries.category,
});
export type PackingForm = v.InferOutput<typeof packingFormSchema>;

/** One row of the checklist. */
export interface PackingEntry {
    /** The `suggestionId`, or the `id` of an item that the user added. */
    key: string;
    /** `null` for an item that the user added, and for a `suggestionId` of another app version. */
    gearId: GearId | null;
    /** The label when `gearId` is `null`. */
    name: string;
    category: PackingCategory;
    /** `null` unless the entry is currently suggested. */
    reason: SuggestionReason | null;
    isPacked: boolean;
}

/** Returns `items` by entry key, oldest first. Of two with one key, the later `updatedAt` wins. */
export function indexPackingItems(items: PackingItem[]): Map<string, PackingItem> {
    const itemsByKey = new Map<string, PackingItem>();
    const sortedItems = [...items].sort((first, second) =>
        compareIsoStrings(first.createdAt, second.createdAt),
    );
    for (const item of sortedItems) {
        const key = item.suggestionId ?? item.id;
        const duplicate = itemsByKey.get(key);
        if (!duplicate || item.updatedAt > duplicate.updatedAt) {
            itemsByKey.set(key, item);
        }
    }
    return itemsByKey;
}

/** Returns the gear that is suggested or stored, then the other items. Omits removed entries. */
export function listPackingEntries(
    suggestions: Suggestions,
    itemsByKey: Map<string, PackingItem>,
): PackingEntry[] {
    const gearEntries = GEAR_IDS.filter(
        (gearId) => suggestions.has(gearId) || itemsByKey.has(gearId),
    ).map((gearId) => ({
        key: gearId,
        gearId,
        name: '',
        category: GEAR_CATEGORIES[gearId],
        reason: suggestions.get(gearId) ?? null,
        isPacked: itemsByKey.get(gearId)?.isPacked ?? false,
    }));
    const otherEntries = [...itemsByKey]
        .filter(([key]) => !isGearId(key))
        .map(([key, { name, category, isPacked }]) => ({
            key,
            gearId: null,
            name,
            category,
            reason: null,
            isPacked,
        }));
    return [...gearEntries, ...otherEntries].filter(({ key }) => !itemsByKey.get(key)?.isRemoved);
}

export function listRemovedSuggestions(
    suggestions: Suggestions,
    itemsByKey: Map<string, PackingItem>,
): GearId[] {
    return [...suggestions.keys()].filter((gearId) => itemsByKey.get(gearId)?.isRemoved);
}
