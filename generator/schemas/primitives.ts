import { IANAZone } from 'luxon';
import * as v from 'valibot';

import { isLocalDate, LEAP_YEAR } from '../../src/domain/dates';

export const textSchema = v.pipe(v.string(), v.nonEmpty('Expected a non-empty string'));

export const idSchema = v.pipe(
    v.string(),
    v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id'),
);

export const httpsUrlSchema = v.pipe(v.string(), v.url(), v.startsWith('https://'));

export const localDateSchema = v.pipe(
    v.string(),
    v.check(isLocalDate, 'Expected a YYYY-MM-DD date'),
);

export const monthDaySchema = v.pipe(
    v.string(),
    v.check(
        (monthDay) => v.is(localDateSchema, `${LEAP_YEAR}-${monthDay}`),
        'Expected an MM-DD date',
    ),
);

export const localTimeSchema = v.pipe(v.string(), v.isoTime());

export const timeZoneSchema = v.pipe(
    v.string(),
    v.check((name) => IANAZone.isValidZone(name), 'Expected an IANA time zone'),
);

export const integerSchema = v.pipe(v.number(), v.integer());
export const countSchema = v.pipe(integerSchema, v.minValue(0));
export const positiveIntegerSchema = v.pipe(integerSchema, v.minValue(1));
export const positiveNumberSchema = v.pipe(v.number(), v.gtValue(0));
export const monthSchema = v.pipe(positiveIntegerSchema, v.maxValue(12));

/** A number encoded as a string, as in CSV files and NPS API responses. */
export const numericStringSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));

export const evidenceSchema = v.picklist(['official', 'secondary']);
