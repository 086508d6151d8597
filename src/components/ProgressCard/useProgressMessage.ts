import { getPark } from '../../catalog/parks';
import { getYear } from '../../domain/dates';
import type { Progress } from '../../domain/progress';
import { NO_BREAK_SPACE } from '../../i18n/whitespace';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { selectNextTrip } from '../../store/visits.selectors';

export function useProgressMessage({ visitCount, remainingCount }: Progress): string {
    const { t, formatDate } = useFormatter();
    const today = useAppSelector(selectToday);
    const nextTrip = useAppSelector(selectNextTrip);

    if (remainingCount === 0) {
        return t('passport.complete');
    }
    if (nextTrip) {
        const isThisYear = getYear(nextTrip.startDate) === getYear(today);
        const date = formatDate(nextTrip.startDate, isThisYear ? 'dayMonth' : 'dayMonthYear');
        return t('passport.nextTrip', {
            park: getPark(nextTrip.parkId).name,
            date: date.replaceAll(' ', NO_BREAK_SPACE),
        });
    }
    return visitCount === 0 ? t('passport.firstBadgeHint') : t('passport.nextBadgeHint');
}
