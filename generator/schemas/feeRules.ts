import * as v from 'valibot';

import { ENTRY_MODES } from '../../src/domain/fees';
import {
    httpsUrlSchema,
    idSchema,
    localDateSchema,
    monthDaySchema,
    positiveIntegerSchema,
    positiveNumberSchema,
    textSchema,
} from './primitives';

const rateSchema = v.strictObject({
    kind: v.picklist(ENTRY_MODES),
    usd: positiveNumberSchema,
    validDays: v.optional(positiveIntegerSchema),
    motorcycleCount: v.optional(positiveIntegerSchema),
    season: v.optional(v.strictObject({ from: monthDaySchema, to: monthDaySchema })),
});

const parkFeeRuleSchema = v.strictObject({
    validDays: v.optional(positiveIntegerSchema),
    /** The season, validity or capacity of imported rates, each matched by `kind` and `usd`. */
    classifiedRates: v.optional(v.array(rateSchema)),
    /** Rates that the NPS API does not list as rows. */
    additionalRates: v.optional(v.array(rateSchema)),
    /** Applies when the NPS API lists no annual pass. */
    annualPassUsd: v.optional(positiveNumberSchema),
    parkingTag: v.optional(
        v.strictObject({
            dailyUsd: positiveNumberSchema,
            weeklyUsd: positiveNumberSchema,
            annualUsd: positiveNumberSchema,
            url: httpsUrlSchema,
        }),
    ),
    source: textSchema,
});

/** The format of content/rules/fees.json. `parks` is keyed by agency code. */
export const feeRulesSchema = v.strictObject({
    national: v.strictObject({
        residentPassUsd: positiveNumberSchema,
        nonresidentPassUsd: positiveNumberSchema,
        nonresidentFeeUsd: positiveNumberSchema,
        nonresidentFeeStartDate: localDateSchema,
        freeUnderAge: positiveIntegerSchema,
        passAdultCount: positiveIntegerSchema,
        feeFreeDates: v.array(localDateSchema),
        checkedOn: localDateSchema,
        officialUrl: httpsUrlSchema,
    }),
    defaultValidDays: positiveIntegerSchema,
    parks: v.record(idSchema, parkFeeRuleSchema),
});

export type Rate = v.InferOutput<typeof rateSchema>;
export type ParkFeeRule = v.InferOutput<typeof parkFeeRuleSchema>;
export type FeeRules = v.InferOutput<typeof feeRulesSchema>;
