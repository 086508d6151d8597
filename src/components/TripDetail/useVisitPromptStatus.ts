import { getTripPhase, type Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { selectIsTripVisited } from '../../store/trips.selectors';

/** Is `not_applicable` until `trip` has ended, and again once it is in the passport. */
export function useVisitPromptStatus(trip: Trip): 'not_applicable' | 'visible' | 'dismissed' {
    const today = useAppSelector(selectToday);
    const isVisited = useAppSelector((state) => selectIsTripVisited(state, trip));
    if (isVisited || getTripPhase(trip, today) !== 'past') {
        return 'not_applicable';
    }
    return trip.isVisitPromptDismissed ? 'dismissed' : 'visible';
}
