import { weakMapMemoize } from '@reduxjs/toolkit';
import { getDirection, resolveLanguage } from '../domain/language';
import { isolateLeftToRight } from './bidi';
import type { FormatterOptions } from './formatter';

const KM_PER_MILE = 1.609344;
const METERS_PER_FOOT = 0.3048;
const MM_PER_INCH = 25.4;

/** Each measurement takes the catalog's imperial value and shows the user's units. */
export interface NumberFormatter {
    formatNumber(value: number, maxFractionDigits?: number): string;
    /** `fraction` 0.19 gives "19%". */
    formatPercent(fraction: number): string;
    formatUsd(usd: number): string;
    /** "5.4 mi". */
    formatDistance(distanceMi: number): string;
    /** "5.4", for a layout that shows `getDistanceUnit` separately. */
    formatDistanceValue(distanceMi: number): string;
    getDistanceUnit(): string;
    formatElevation(elevationFt: number): string;
    /** "72°F". */
    formatTemperature(temperatureF: number): string;
    /** "72", for a layout that shows `getTemperatureUnit` separately. */
    formatTemperatureValue(temperatureF: number): string;
    getTemperatureUnit(): string;
    formatPrecipitation(precipitationIn: number): string;
}

// On iOS, Hermes converts `style: 'unit'` to the locale's own unit, so units are translations.
export function createNumberFormatter(options: FormatterOptions): NumberFormatter {
    const { t, locale } = options;
    const isRightToLeft = getDirection(resolveLanguage([locale])) === 'rtl';
    const isMetric = options.distanceUnits === 'metric';
    const isCelsius = options.temperatureUnits === 'metric';
    const distanceUnit = isMetric ? 'kilometers' : 'miles';
    const temperatureUnit = isCelsius ? 'celsius' : 'fahrenheit';

    const getFormat = weakMapMemoize(
        (style: 'decimal' | 'percent' | 'currency', fractionDigits: number) =>
            new Intl.NumberFormat(locale, {
                style,
                currency: 'USD',
                minimumFractionDigits: style === 'currency' ? fractionDigits : 0,
                maximumFractionDigits: fractionDigits,
            }),
    );

    function formatUsd(usd: number): string {
        const price = getFormat('currency', Number.isInteger(usd) ? 0 : 2).format(usd);
        // Right-to-left text would display the symbol "US$" as "$US".
        return isRightToLeft ? price.replace('US$', isolateLeftToRight) : price;
    }

    function formatNumber(value: number, maxFractionDigits = 0): string {
        return getFormat('decimal', maxFractionDigits).format(value);
    }

    function formatDistanceValue(distanceMi: number): string {
        const value = isMetric ? distanceMi * KM_PER_MILE : distanceMi;
        return formatNumber(value, value < 50 ? 1 : 0);
    }

    function formatTemperatureValue(temperatureF: number): string {
        const value = isCelsius ? ((temperatureF - 32) * 5) / 9 : temperatureF;
        // `|| 0` replaces negative zero, which would print as "-0".
        return formatNumber(Math.round(value) || 0);
    }

    return {
        formatNumber,
        formatDistanceValue,
        formatTemperatureValue,
        formatPercent: (fraction) => getFormat('percent', 0).format(fraction),
        formatUsd,
        formatDistance: (distanceMi) =>
            t(`units.${distanceUnit}`, { value: formatDistanceValue(distanceMi) }),
        getDistanceUnit: () => t(`units.symbols.${distanceUnit}`),
        formatTemperature: (temperatureF) =>
            t(`units.${temperatureUnit}`, { value: formatTemperatureValue(temperatureF) }),
        getTemperatureUnit: () => t(`units.symbols.${temperatureUnit}`),
        formatElevation: (elevationFt) =>
            isMetric
                ? t('units.meters', { value: formatNumber(elevationFt * METERS_PER_FOOT) })
                : t('units.feet', { value: formatNumber(elevationFt) }),
        formatPrecipitation: (precipitationIn) =>
            isMetric
                ? t('units.millimeters', { value: formatNumber(precipitationIn * MM_PER_INCH) })
                : t('units.inches', { value: formatNumber(precipitationIn, 2) }),
    };
}
