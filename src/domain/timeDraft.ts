import * as v from 'valibot';
import { localDateSchema, localTimeSchema } from './fieldSchemas';
import { createZonedTime, getLocalDate, getLocalTime, type ZonedTime } from './zonedTime';

/** A `ZonedTime` whose parts are entered separately. `timeZone` is `null` until it is chosen. */
export const timeDraftSchema = v.object({
    date: v.nullable(localDateSchema),
    time: v.nullable(localTimeSchema),
    timeZone: v.nullable(v.string()),
});
export type TimeDraft = v.InferOutput<typeof timeDraftSchema>;

export const EMPTY_TIME_DRAFT: TimeDraft = { date: null, time: null, timeZone: null };

export function createTimeDraft(time: ZonedTime): TimeDraft {
    return { date: getLocalDate(time), time: getLocalTime(time), timeZone: time.timeZone };
}

/** Returns `null` unless the draft has both a date and a time. */
export function resolveTimeDraft(
    { date, time, timeZone }: TimeDraft,
    deviceTimeZone: string,
): ZonedTime | null {
    return date && time ? createZonedTime(date, time, timeZone ?? deviceTimeZone) : null;
}

export function isCompleteOrEmpty({ date, time }: TimeDraft): boolean {
    return (date === null) === (time === null);
}

export function isSameTimeDraft(first: TimeDraft, second: TimeDraft): boolean {
    return (
        first.date === second.date &&
        first.time === second.time &&
        first.timeZone === second.timeZone
    );
}
