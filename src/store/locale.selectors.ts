import { createSelector } from '@reduxjs/toolkit';
import { getDirection, resolveLanguage, resolveLocale, type Direction } from '../domain/language';
import type { UnitSystem } from '../domain/settings';
import { getLocalDate, toZonedTime } from '../domain/zonedTime';
import { createFormatter } from '../i18n/formatter';
import { createI18n } from '../i18n/i18n';
import type { RootState } from './store';

const selectLanguageTags = (state: RootState): string[] => state.environment.languageTags;

export const selectNowMs = (state: RootState): number => state.environment.nowMs;

export const selectTimeZone = (state: RootState): string => state.environment.timeZone;

export const selectToday = createSelector([selectNowMs, selectTimeZone], (nowMs, timeZone) =>
    getLocalDate(toZonedTime(nowMs, timeZone)),
);

export const selectLanguage = createSelector(
    [(state: RootState) => state.settings.language, selectLanguageTags],
    (setting, languageTags) => (setting === 'system' ? resolveLanguage(languageTags) : setting),
);

export const selectDirection = (state: RootState): Direction => getDirection(selectLanguage(state));

export const selectLocale = createSelector([selectLanguage, selectLanguageTags], resolveLocale);

export const selectI18n = createSelector([selectLanguage, selectLocale], createI18n);

const selectDistanceUnits = ({ settings, environment }: RootState): UnitSystem =>
    settings.units === 'system' ? environment.distanceUnits : settings.units;

const selectTemperatureUnits = ({ settings, environment }: RootState): UnitSystem =>
    settings.units === 'system' ? environment.temperatureUnits : settings.units;

export const selectFormatter = createSelector(
    [
        selectI18n,
        selectLocale,
        selectTimeZone,
        (state: RootState) => state.environment.is24HourClock,
        selectDistanceUnits,
        selectTemperatureUnits,
    ],
    ({ t }, locale, timeZone, is24HourClock, distanceUnits, temperatureUnits) =>
        createFormatter({ t, locale, timeZone, is24HourClock, distanceUnits, temperatureUnits }),
);
