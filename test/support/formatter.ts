import { resolveLanguage } from '../../src/domain/language';
import { createFormatter, type Formatter } from '../../src/i18n/formatter';
import { createI18n } from '../../src/i18n/i18n';

/** Returns a formatter with a 24-hour clock, for a device in `timeZone`. */
export function createTestFormatter(timeZone: string, locale = 'en-US'): Formatter {
    return createFormatter({
        t: createI18n(resolveLanguage([locale]), locale).t,
        locale,
        timeZone,
        is24HourClock: true,
        distanceUnits: 'imperial',
        temperatureUnits: 'imperial',
    });
}
