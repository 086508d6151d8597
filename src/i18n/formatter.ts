import type { TFunction } from 'i18next';
import type { DeviceSettings } from '../domain/settings';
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
    /** "Idaho, Montana, Wyoming". */
    formatList(items: string[]): string;
    /** Joins independent facts and omits the absent ones: "235 sites · All year". */
    joinFacts(...facts: (string | false | null | undefined)[]): string;
    formatStates(stateCodes: string[]): string;
}

export function createFormatter(options: FormatterOptions): Formatter {
    const { t } = options;
    const formatList = (items: string[]): string => items.join(t('format.listSeparator'));
    return {
        ...createDateFormatter(options),
        ...createNumberFormatter(options),
        t,
        formatList,
        joinFacts: (...facts) => facts.filter(Boolean).join(' · '),
        formatStates: (stateCodes) =>
            formatList(stateCodes.map((code) => t(`states.${code as keyof Strings['states']}`))),
    };
}
