import * as v from 'valibot';

import { ENTRY_MODES } from '../../src/domain/fees';
import {
    countSchema,
    httpsUrlSchema,
    idSchema,
    integerSchema,
    positiveIntegerSchema,
    positiveNumberSchema,
    textSchema,
    timeZoneSchema,
} from './primitives';

const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
const phoneSchema = v.pipe(v.string(), v.regex(/^\+1\d{10}$/, 'Expected a US number in E.164'));

export const monthlyValuesSchema = v.pipe(v.array(v.number()), v.length(12));

export const registryEntrySchema = v.strictObject({
    /** The NPS API's `parkCode`. Sequoia and Kings Canyon share one. */
    agencyCode: idSchema,
    name: textSchema,
    fullName: textSchema,
    states: v.pipe(v.array(v.pipe(v.string(), v.length(2))), v.minLength(1)),
    lat: latitudeSchema,
    lon: longitudeSchema,
    timeZone: timeZoneSchema,
    established: positiveIntegerSchema,
});

export const contactSchema = v.strictObject({
    officialUrl: httpsUrlSchema,
    phone: v.optional(phoneSchema),
});

export const officialFeesSchema = v.strictObject({
    rates: v.array(v.strictObject({ kind: v.picklist(ENTRY_MODES), usd: positiveNumberSchema })),
    annualPassUsd: v.optional(positiveNumberSchema),
    nonresidentFeeUsd: v.optional(positiveNumberSchema),
});

export const officialCampgroundSchema = v.strictObject({
    id: textSchema,
    name: textSchema,
    sites: v.nullable(positiveIntegerSchema),
});

export const annualVisitorsSchema = v.strictObject({
    year: positiveIntegerSchema,
    visits: countSchema,
});

export const climateSchema = v.strictObject({
    stationName: v.nullable(textSchema),
    elevationFt: integerSchema,
    period: textSchema,
    highF: monthlyValuesSchema,
    lowF: monthlyValuesSchema,
    precipitationIn: monthlyValuesSchema,
});

/** An entry of content/rules/corrections.json: values that replace a park's imported ones. */
export const correctionSchema = v.strictObject({
    phone: v.optional(phoneSchema),
    coordinate: v.optional(v.strictObject({ lat: latitudeSchema, lon: longitudeSchema })),
    reason: textSchema,
});

export type RegistryEntry = v.InferOutput<typeof registryEntrySchema>;
export type Contact = v.InferOutput<typeof contactSchema>;
export type OfficialFees = v.InferOutput<typeof officialFeesSchema>;
export type OfficialCampground = v.InferOutput<typeof officialCampgroundSchema>;
export type AnnualVisitors = v.InferOutput<typeof annualVisitorsSchema>;
export type Correction = v.InferOutput<typeof correctionSchema>;
