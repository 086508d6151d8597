import { compareIsoStrings } from './dates';
import type { Reservation } from './reservation';
import { hasSameOffset, type ZonedTime } from './zonedTime';

/** Recreation.gov publishes its sale times in this zone. */
const US_EASTERN_TIME_ZONE = 'America/New_York';

export interface TimeZoneOption {
    /** `other` is the zone of a stored time that none of the remaining kinds matches. */
    kind: 'device' | 'park' | 'eastern' | 'other';
    timeZone: string;
}

export interface TripTimeZones {
    deviceTimeZone: string;
    parkTimeZone: string;
}

/**
 * Returns the zones in which the user can mean the wall-clock value of `time`, one for each UTC
 * offset. A single option means that no prompt is needed.
 */
export function listTimeZoneOptions(
    fieldName: 'at' | 'opensAt',
    time: ZonedTime,
    { deviceTimeZone, parkTimeZone }: TripTimeZones,
): TimeZoneOption[] {
    const candidates: TimeZoneOption[] = [
        { kind: 'device', timeZone: deviceTimeZone },
        { kind: 'park', timeZone: parkTimeZone },
    ];
    if (fieldName === 'opensAt') {
        candidates.push({ kind: 'eastern', timeZone: US_EASTERN_TIME_ZONE });
    }
    candidates.push({ kind: 'other', timeZone: time.timeZone });

    return candidates
        .filter((option) => {
            const optionTime = { dateTime: time.dateTime, timeZone: option.timeZone };
            return findTimeZoneOption(candidates, optionTime) === option;
        })
        .sort((first, second) => Number(second.kind === 'park') - Number(first.kind === 'park'));
}

/** Returns the first of `options` that has the UTC offset of `time`. */
export function findTimeZoneOption(
    options: TimeZoneOption[],
    time: ZonedTime,
): TimeZoneOption | undefined {
    return options.find(({ timeZone }) => hasSameOffset(time, timeZone));
}

/** Returns the zone that was last chosen for `at` in `tripReservations`, or `null`. */
export function findChosenTimeZone(
    tripReservations: Reservation[],
    { deviceTimeZone, parkTimeZone }: TripTimeZones,
): string | null {
    const chosenTime = [...tripReservations]
        .sort((first, second) => compareIsoStrings(second.updatedAt, first.updatedAt))
        .flatMap(({ at }) => at ?? [])
        .find(
            (at) =>
                at.timeZone === parkTimeZone ||
                // With equal offsets, the device zone was stored without a prompt.
                (at.timeZone === deviceTimeZone && !hasSameOffset(at, parkTimeZone)),
        );
    return chosenTime?.timeZone ?? null;
}
