import * as v from 'valibot';
import {
    createTextSchema,
    idSchema,
    indexSchema,
    localTimeSchema,
    timestampEntries,
} from './fieldSchemas';
import { MAX_NOTES_LENGTH } from './trip';

export const planItemSchema = v.object({
    id: idSchema,
    tripId: idSchema,
    /** Days after the trip's start. It can exceed the last day after the trip is shortened. */
    dayIndex: indexSchema,
    /** Orders the item among the items and reservations of its day; see dayEntries.ts. */
    sortIndex: indexSchema,
    kind: v.picklist(['hike', 'drive', 'note']),
    /** The id of the hike or drive; `null` for a note. */
    catalogId: v.nullish(v.string(), null),
    /** The name of the hike or drive, or the text of the note. */
    name: createTextSchema(MAX_NOTES_LENGTH),
    /** In the park's time zone. */
    startTime: v.nullish(localTimeSchema, null),
    ...timestampEntries,
});
export type PlanItem = v.InferOutput<typeof planItemSchema>;
