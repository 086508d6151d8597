import type { MonthProfile } from '../../domain/monthProfile';
import type { Formatter } from '../../i18n/formatter';

/** The counts are medians of estimates, so further digits carry no information. */
const VISITOR_COUNT_DIGITS = 3;

interface MonthText {
    name: string;
    /** Empty for a month that is neither a best month nor a peak. */
    tags: string;
    temperatures: string;
    precipitation: string;
    visitors: string;
}

export function formatMonthText(profile: MonthProfile, formatter: Formatter): MonthText {
    const { t, formatMonth, formatPrecipitation, formatTemperature, joinFacts } = formatter;
    return {
        name: formatMonth(profile.month),
        tags: joinFacts(
            profile.isBest && t('parkMonths.bestTime'),
            profile.isPeak && t('parkMonths.peakCrowds'),
        ),
        temperatures: joinFacts(
            t('parkMonths.high', { temperature: formatTemperature(profile.highF) }),
            t('parkMonths.low', { temperature: formatTemperature(profile.lowF) }),
        ),
        precipitation: t('parkMonths.precipitation', {
            amount: formatPrecipitation(profile.precipitationIn),
        }),
        visitors: t('parkMonths.visitors', {
            count: Number(profile.visitorCount.toPrecision(VISITOR_COUNT_DIGITS)),
        }),
    };
}

/** Returns every fact of the month, for a screen reader. */
export function formatMonthLabel(profile: MonthProfile, formatter: Formatter): string {
    return formatter.joinFacts(...Object.values(formatMonthText(profile, formatter)));
}
