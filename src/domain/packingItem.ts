import * as v from 'valibot';
import { createTextSchema, idSchema, timestampEntries } from './fieldSchemas';
import { MAX_NAME_LENGTH } from './trip';

export const PACKING_CATEGORIES = ['essentials', 'clothing', 'trail', 'camp'] as const;
export type PackingCategory = (typeof PACKING_CATEGORIES)[number];

/** An item that the user added, or the user's change to a suggestion. */
export const packingItemSchema = v.object({
    id: idSchema,
    tripId: idSchema,
    /** `null` for an item that the user added. */
    suggestionId: v.nullish(v.string(), null),
    name: v.nullish(createTextSchema(MAX_NAME_LENGTH), ''),
    category: v.picklist(PACKING_CATEGORIES),
    isPacked: v.nullish(v.boolean(), false),
    /** Hides a suggestion. */
    isRemoved: v.nullish(v.boolean(), false),
    ...timestampEntries,
});
export type PackingItem = v.InferOutput<typeof packingItemSchema>;
