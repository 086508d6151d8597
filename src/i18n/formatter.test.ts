import { createFormatter } from './formatter';
import { createI18n } from './i18n';

function buildFormatter(locale = 'en-US', options = {}) {
    return createFormatter({
        t: createI18n(locale.slice(0, 2), locale).t,
        locale,
        timeZone: 'Europe/Berlin',
        is24HourClock: true,
        distanceUnits: 'imperial',
        temperatureUnits: 'imperial',
        ...options,
    });
}

test('a date follows the regional variant', () => {
    expect(buildFormatter('en-GB').formatDate('2027-07-17')).toBe('17 Jul 2027');
});

test('a Thai date uses the Gregorian year', () => {
    expect(buildFormatter('th-TH').formatDate('2027-07-17')).toContain('2027');
});

test('a range across the new year shows both years', () => {
    expect(buildFormatter().formatDateRange('2027-12-30', '2028-01-02')).toBe(
        'Dec 30, 2027 – Jan 2, 2028',
    );
});

test('months are grouped across the new year', () => {
    expect(buildFormatter().formatMonthRanges([1, 2, 5, 11, 12])).toBe('May, Nov–Feb');
});

test('a standalone month name is capitalized', () => {
    expect(buildFormatter('fi-FI').formatMonth(9)).toBe('Syyskuu');
});

test('midnight on a 24-hour clock is hour 0', () => {
    expect(buildFormatter().formatTime('00:05')).toBe('00:05');
});

test('a time shows its zone when the offset differs from the device', () => {
    const time = { dateTime: '2027-03-15T07:00', timeZone: 'America/Los_Angeles' };
    expect(buildFormatter().formatZonedTime(time)).toBe('07:00 PDT');
});

test('a time omits its zone when the offset equals that of the device', () => {
    const time = { dateTime: '2027-03-15T07:00', timeZone: 'Europe/Paris' };
    expect(buildFormatter().formatZonedTime(time)).toBe('07:00');
});

test('a distance converts to kilometers', () => {
    expect(buildFormatter('de-DE', { distanceUnits: 'metric' }).formatDistance(5.4)).toMatch(
        /^8,7\skm$/,
    );
});

test('a temperature that rounds to zero has no sign', () => {
    expect(buildFormatter('en-US', { temperatureUnits: 'metric' }).formatTemperature(31.5)).toBe(
        '0°C',
    );
});

test('an interpolated value is not read as a translation expression', () => {
    const name = '$t(tabs.parks) {{name}} <b>&';
    expect(buildFormatter().t('reminders.opensNow', { name })).toBe(`Time to book: ${name}`);
});

test('each fact starts with a right-to-left mark in Arabic', () => {
    expect(buildFormatter('ar').joinFacts('Zion', '17 يوليو')).toBe('\u200FZion · \u200F17 يوليو');
});

test('the currency symbol stays left-to-right in Arabic', () => {
    expect(buildFormatter('ar').formatUsd(35)).toContain('\u2066US$\u2069');
});

test('a Japanese date range starts with the year', () => {
    expect(buildFormatter('ja').formatDateRange('2027-07-17', '2027-07-21')).toMatch(
        /^2027年7月17日.7月21日$/,
    );
});
