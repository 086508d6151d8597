import * as v from 'valibot';

import { ACTIVITIES, DIFFICULTIES, FAMILY_ACTIVITY_KINDS } from '../../src/domain/park';
import {
    countSchema,
    evidenceSchema,
    httpsUrlSchema,
    idSchema,
    localDateSchema,
    localTimeSchema,
    monthSchema,
    positiveIntegerSchema,
    positiveNumberSchema,
    textSchema,
} from './primitives';

function createTextSchema(maxLength: number): v.GenericSchema<string> {
    return v.pipe(textSchema, v.maxLength(maxLength));
}

const hikeSchema = v.strictObject({
    id: idSchema,
    name: textSchema,
    distanceMi: positiveNumberSchema,
    route: v.picklist(['out_and_back', 'loop', 'one_way']),
    elevationGainFt: v.optional(countSchema),
    difficulty: v.picklist(DIFFICULTIES),
    isPermitRequired: v.boolean(),
    summary: createTextSchema(150),
    sourceUrl: httpsUrlSchema,
    evidence: evidenceSchema,
});

const driveSchema = v.strictObject({
    id: idSchema,
    name: textSchema,
    lengthMi: positiveNumberSchema,
    season: textSchema,
    vehicleLimits: v.optional(textSchema),
    summary: createTextSchema(130),
    sourceUrl: httpsUrlSchema,
    evidence: evidenceSchema,
});

const campgroundSchema = v.pipe(
    v.strictObject({
        id: idSchema,
        name: textSchema,
        kind: v.picklist(['developed', 'primitive', 'backcountry', 'group']),
        officialId: v.optional(textSchema),
        sites: v.nullish(positiveIntegerSchema),
        season: textSchema,
        reservable: v.boolean(),
        reserveUrl: v.optional(httpsUrlSchema),
        isClosed: v.optional(v.boolean()),
        note: v.optional(createTextSchema(100)),
        bookingRuleId: v.optional(idSchema),
    }),
    v.forward(
        v.check(
            ({ reservable, reserveUrl }) => !reservable || reserveUrl !== undefined,
            'Required when reservable is true',
        ),
        ['reserveUrl'],
    ),
    v.forward(
        v.check(
            ({ isClosed, note }) => !isClosed || note !== undefined,
            'Required when isClosed is true',
        ),
        ['note'],
    ),
);

const entryRuleSchema = v.pipe(
    v.strictObject({
        area: textSchema,
        startDate: localDateSchema,
        endDate: localDateSchema,
        startTime: v.optional(localTimeSchema),
        endTime: v.optional(localTimeSchema),
        priceUsd: v.optional(v.pipe(v.number(), v.minValue(0))),
        pricePer: v.optional(v.picklist(['vehicle', 'person'])),
        bookingUrl: v.optional(httpsUrlSchema),
        bookingRuleId: v.optional(idSchema),
        note: v.optional(textSchema),
    }),
    v.forward(
        v.check(({ startDate, endDate }) => startDate <= endDate, 'Must not precede startDate'),
        ['endDate'],
    ),
);

const reservationSchema = v.pipe(
    v.strictObject({
        status: v.picklist(['required', 'not_required', 'dropped']),
        year: positiveIntegerSchema,
        details: textSchema,
        rules: v.array(entryRuleSchema),
        otherPermits: v.array(
            v.strictObject({
                name: textSchema,
                summary: textSchema,
                bookingRuleId: v.optional(idSchema),
            }),
        ),
        outlook: v.strictObject({
            year: positiveIntegerSchema,
            status: v.picklist([
                'not_announced',
                'no_change_found',
                'standing_rule',
                'not_required',
            ]),
            summary: v.optional(textSchema),
            checkedOn: v.optional(localDateSchema),
        }),
        evidence: evidenceSchema,
        officialUrl: v.optional(httpsUrlSchema),
    }),
    v.forward(
        v.check(
            ({ status, rules }) => status !== 'required' || rules.length > 0,
            'Expected at least one rule when status is "required"',
        ),
        ['rules'],
    ),
);

/** The format of content/parks/<id>.json. */
export const guideSchema = v.strictObject({
    id: idSchema,
    summary: createTextSchema(220),
    bestMonths: v.pipe(v.array(monthSchema), v.minLength(1)),
    bestMonthsReason: textSchema,
    activities: v.array(v.picklist(ACTIVITIES)),
    hikes: v.array(hikeSchema),
    drives: v.array(driveSchema),
    campgrounds: v.array(campgroundSchema),
    familyActivities: v.pipe(
        v.array(
            v.strictObject({ kind: v.picklist(FAMILY_ACTIVITY_KINDS), text: createTextSchema(60) }),
        ),
        v.minLength(4),
    ),
    emptySections: v.optional(
        v.strictObject({
            hikes: v.optional(textSchema),
            drives: v.optional(textSchema),
            campgrounds: v.optional(textSchema),
        }),
        {},
    ),
    feeNote: v.optional(textSchema),
    reservation: reservationSchema,
    gettingThere: textSchema,
    practicalTips: v.pipe(v.array(textSchema), v.minLength(2), v.maxLength(4)),
    visitorCenter: textSchema,
    stampLocations: v.pipe(v.array(textSchema), v.minLength(1), v.maxLength(5)),
});

export type Guide = v.InferOutput<typeof guideSchema>;
export type GuideCampground = v.InferOutput<typeof campgroundSchema>;
