import * as v from 'valibot';
import { isLocalDate, isPartialDate, toInstant } from './dates';
import { isTimeZone } from './zonedTime';

// Each message is an error code. Screens translate the codes that a user can cause.

const INSTANT_PATTERN = /^.{10}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})$/;

/** Accepts a space for `T` and a UTC offset without a colon, as other tools write them. */
const dateTimeTextSchema = v.pipe(
    v.string(),
    v.transform((text) => text.replace(' ', 'T').replace(/([+-]\d{2})(\d{2})$/, '$1:$2')),
);

export const idSchema = v.pipe(v.string(), v.uuid('invalidId'), v.toLowerCase());

export const indexSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const localDateSchema = v.pipe(v.string(), v.check(isLocalDate, 'invalidDate'));

export const localTimeSchema = v.pipe(v.string(), v.isoTime('invalidDate'));

export const partialDateSchema = v.pipe(v.string(), v.check(isPartialDate, 'invalidDate'));

/** Accepts any UTC offset and normalizes it, so that instants compare as strings. */
export const instantSchema = v.pipe(
    dateTimeTextSchema,
    v.regex(INSTANT_PATTERN, 'invalidDate'),
    v.check((text) => startsWithDate(text) && !Number.isNaN(Date.parse(text)), 'invalidDate'),
    v.transform((text) => toInstant(Date.parse(text))),
    // An offset can move the instant out of the four-digit years.
    v.regex(INSTANT_PATTERN, 'invalidDate'),
);

export const zonedTimeSchema = v.object({
    dateTime: v.pipe(
        dateTimeTextSchema,
        // Removes seconds only when they are zero, so that no time is rounded.
        v.transform((text) => text.replace(/(T\d{2}:\d{2}):00$/, '$1')),
        v.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/, 'invalidDate'),
        v.check(startsWithDate, 'invalidDate'),
    ),
    timeZone: v.pipe(v.string(), v.check(isTimeZone, 'unknownTimeZone')),
});

export const httpsUrlSchema = v.pipe(v.string(), v.regex(/^https:\/\/\S+$/, 'invalidUrl'));

export const timestampEntries = { createdAt: instantSchema, updatedAt: instantSchema };

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
    return v.pipe(
        v.string(),
        v.maxLength(maxLength, 'tooLong'),
        // SQLite drivers truncate text at NUL, and UTF-8 cannot encode a lone surrogate.
        v.transform((text) => text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD')),
    );
}

function startsWithDate(text: string): boolean {
    return isLocalDate(text.slice(0, 10));
}
