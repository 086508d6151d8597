import type { TFunction } from 'i18next';
import { resolveLanguage } from '../domain/language';
import type { DeviceSettings } from '../domain/settings';
import { getDirectionMark } from './bidi';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import type { Strings } from './resources';

export interface FormatterOptions extends Pick<
    DeviceSettings,
    'timeZone' | 'is24HourClock' | 'distanceUnits' | 'temperatureUnits'
> {
    t: TFunction;
    locale: string;
}

export interface Formatter extends DateFormatter, NumberFormatter {
    t: TFunction;
    /**
     * An invisible right-to-left character, or '' in a left-to-right language. It keeps a Latin
     * name from setting the direction of its line or of the number next to it.
     */
    directionMark: string;
    /** "Idaho, Montana, Wyoming". */
    formatList(items: string[]): string;
    /** Joins independent facts and omits the absent ones: "235 sites · All year". */
    joinFacts(...facts: (string | false | null | undefined)[]): string;
    formatStates(stateCodes: string[]): string;
}

export function createFormatter(options: FormatterOptions): Formatter {
    const { t, locale } = options;
    const directionMark = getDirectionMark(resolveLanguage([locale]));
    const formatList = (items: string[]): string => items.join(t('format.listSeparator'));
    return {
        ...createDateFormatter(options),
        ...createNumberFormatter(options),
        t,
        directionMark,
        formatList,
        joinFacts: (...facts) =>
            facts
                .filter(Boolean)
                .map((fact) => `${directionMark}${fact}`)
                .join(' · '),
        formatStates: (stateCodes) =>
            formatList(stateCodes.map((code) => t(`states.${code as keyof Strings['states']}`))),
    };
}
