import * as v from 'valibot';

import { SCHEDULE_KINDS, WEEKDAYS } from '../../src/domain/bookingRule';
import {
    countSchema,
    evidenceSchema,
    httpsUrlSchema,
    idSchema,
    integerSchema,
    localDateSchema,
    localTimeSchema,
    monthDaySchema,
    positiveIntegerSchema,
    positiveNumberSchema,
    textSchema,
    timeZoneSchema,
} from './primitives';

const dayOfMonthSchema = v.pipe(positiveIntegerSchema, v.maxValue(31));

const scheduleFieldsSchema = v.strictObject({
    daysAhead: v.optional(countSchema),
    monthsAhead: v.optional(countSchema),
    anchorWeekday: v.optional(v.picklist(WEEKDAYS)),
    dayOfMonth: v.optional(dayOfMonthSchema),
    blockStartDay: v.optional(dayOfMonthSchema),
    monthDay: v.optional(monthDaySchema),
    yearOffset: v.optional(integerSchema),
    time: v.nullable(localTimeSchema),
});

const releaseSchema = v.strictObject({
    id: idSchema,
    kind: v.picklist([...SCHEDULE_KINDS, 'lottery']),
    schedule: v.optional(v.picklist(SCHEDULE_KINDS)),
    ...scheduleFieldsSchema.entries,
    closes: v.nullish(scheduleFieldsSchema),
    results: v.nullish(textSchema),
    timeZone: timeZoneSchema,
    timeBasis: v.nullish(v.picklist(['stated', 'platform_default']), null),
    arrivalFrom: v.nullish(monthDaySchema, null),
    arrivalTo: v.nullish(monthDaySchema, null),
    year: v.nullish(positiveIntegerSchema, null),
    share: v.nullish(v.pipe(positiveNumberSchema, v.maxValue(1)), null),
    note: v.nullish(textSchema, null),
    url: v.optional(httpsUrlSchema),
});

const bookingRuleSchema = v.strictObject({
    id: idSchema,
    parkId: idSchema,
    name: textSchema,
    type: v.picklist(['campground', 'permit', 'tour', 'lodging', 'timed_entry', 'transport']),
    url: httpsUrlSchema,
    season: v.nullish(
        v.strictObject({
            from: monthDaySchema,
            to: monthDaySchema,
            year: v.nullish(positiveIntegerSchema, null),
        }),
        null,
    ),
    releases: v.array(releaseSchema),
    note: v.nullish(textSchema, null),
    needsRecheck: v.boolean(),
    evidence: evidenceSchema,
    checkedOn: localDateSchema,
    officialUrl: httpsUrlSchema,
    /** For maintainers: the build copies only `sourceYear` to the catalog. */
    provenance: v.strictObject({
        sourceYear: positiveIntegerSchema,
        sourceUrls: v.pipe(v.array(v.pipe(v.string(), v.url())), v.minLength(1)),
        caveat: v.optional(textSchema),
    }),
});

/** The format of content/rules/bookingRules.json. */
export const bookingRulesSchema = v.array(bookingRuleSchema);
