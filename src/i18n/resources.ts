import type { Language } from '../domain/language';
import core from './parts/core.json';
import device from './parts/device.json';
import parks from './parts/parks.json';
import parkDetail from './parts/parkDetail.json';
import trips from './parts/trips.json';
import booking from './parts/booking.json';
import days from './parts/days.json';
import passport from './parts/passport.json';
import settings from './parts/settings.json';

const english = {
    ...core,
    ...device,
    ...parks,
    ...parkDetail,
    ...trips,
    ...booking,
    ...days,
    ...passport,
    ...settings,
};

export type Strings = typeof english;

export function loadStrings(_language: Language): Strings {
    require('@formatjs/intl-pluralrules/locale-data/en.js');
    return english;
}
