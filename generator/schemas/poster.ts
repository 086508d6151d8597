import * as v from 'valibot';

import { textSchema } from './primitives';

const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** The format of content/illustrations/<id>.json. */
export const posterMetadataSchema = v.strictObject({
    subject: textSchema,
    altText: textSchema,
    focalPoint: v.strictObject({ x: fractionSchema, y: fractionSchema }),
    ringColor: v.picklist(['purple', 'rust', 'blue', 'green']),
});

export type PosterMetadata = v.InferOutput<typeof posterMetadataSchema>;
