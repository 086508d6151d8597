import { formatTimeLines } from './dayText';
import { createFormatter } from './formatter';
import { createI18n } from './i18n';

function buildFormatter(locale: string, is24HourClock: boolean) {
    return createFormatter({
        t: createI18n('en', locale).t,
        locale,
        timeZone: 'UTC',
        is24HourClock,
        distanceUnits: 'metric',
        temperatureUnits: 'metric',
    });
}

test.each([
    ['en-US', ['6:30', 'PM']],
    ['tr-TR', ['ÖS', '6:30']],
    ['es-ES', ['6:30', expect.stringMatching(/^p\.\sm\.$/)]],
])('a 12-hour time in %s has its day period on a separate line', (locale, expectedLines) => {
    expect(formatTimeLines('18:30', buildFormatter(locale, false))).toEqual(expectedLines);
});

test.each(['de-DE', 'fr-CA'])('a 24-hour time in %s has one line', (locale) => {
    expect(formatTimeLines('18:30', buildFormatter(locale, true))).toHaveLength(1);
});
