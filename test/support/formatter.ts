import { createFormatter, type Formatter } from '../../src/i18n/formatter';
import { createI18n } from '../../src/i18n/i18n';

/** Returns a US English formatter with a 24-hour clock, for a device in `timeZone`. */
export function createEnglishFormatter(timeZone: string): Formatter {
    return createFormatter({
        t: createI18n('en', 'en-US').t,
        locale: 'en-US',
        timeZone,
        is24HourClock: true,
        distanceUnits: 'imperial',
        temperatureUnits: 'imperial',
    });
}
