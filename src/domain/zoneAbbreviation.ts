import { FixedOffsetZone } from 'luxon';
import { getUtcOffsetMin, toEpochMs, type ZonedTime } from './zonedTime';

const EASTERN = { [-300]: 'EST', [-240]: 'EDT' };
const CENTRAL = { [-360]: 'CST', [-300]: 'CDT' };
const MOUNTAIN = { [-420]: 'MST', [-360]: 'MDT' };

// Booking sites use these abbreviations. Intl has them only in English, and Hermes on iOS cannot
// return a zone name separately from the time.
const ABBREVIATIONS_BY_OFFSET_MIN: Record<string, Record<number, string>> = {
    'America/St_Thomas': { [-240]: 'AST' },
    'America/New_York': EASTERN,
    'America/Detroit': EASTERN,
    'America/Chicago': CENTRAL,
    'America/Denver': MOUNTAIN,
    'America/Boise': MOUNTAIN,
    'America/Phoenix': MOUNTAIN,
    'America/Los_Angeles': { [-480]: 'PST', [-420]: 'PDT' },
    'America/Anchorage': { [-540]: 'AKST', [-480]: 'AKDT' },
    'America/Juneau': { [-540]: 'AKST', [-480]: 'AKDT' },
    'America/Nome': { [-540]: 'AKST', [-480]: 'AKDT' },
    'Pacific/Honolulu': { [-600]: 'HST' },
    'Pacific/Pago_Pago': { [-660]: 'SST' },
};

/** Returns "PDT" for a US zone and an offset such as "UTC+2" for any other. */
export function getZoneAbbreviation(time: ZonedTime): string {
    const offsetMin = getUtcOffsetMin(time.timeZone, toEpochMs(time));
    const abbreviation = ABBREVIATIONS_BY_OFFSET_MIN[time.timeZone]?.[offsetMin];
    return abbreviation ?? FixedOffsetZone.instance(offsetMin).name;
}
