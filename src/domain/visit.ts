import * as v from 'valibot';
import { idSchema, partialDateSchema, timestampEntries } from './fieldSchemas';

export const visitSchema = v.object({
    parkId: v.string(),
    visitedOn: v.nullish(partialDateSchema, null),
    returnVisitDates: v.nullish(v.array(partialDateSchema), () => []),
    tripId: v.nullish(idSchema, null),
    ...timestampEntries,
});
export type Visit = v.InferOutput<typeof visitSchema>;
