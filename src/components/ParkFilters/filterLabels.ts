import type { TFunction } from 'i18next';
import type { Strings } from '../../i18n/resources';

// Each month has its own string, because many languages inflect the month's name after "in".
type MonthKey = keyof Strings['parkFilters']['bestIn'];

export function formatBestMonth(month: number, t: TFunction): string {
    return t(`parkFilters.bestIn.${String(month) as MonthKey}`);
}

export function formatQuietMonth(month: number, t: TFunction): string {
    return t(`parkFilters.quietIn.${String(month) as MonthKey}`);
}
