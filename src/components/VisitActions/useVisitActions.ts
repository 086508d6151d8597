import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import type { Visit } from '../../domain/visit';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useSave } from '../../providers/useSave';
import type { RootState } from '../../store/store';
import {
    deleteVisit,
    recordTripVisit,
    recordVisitToday,
    restoreVisit,
} from '../../store/visits.thunks';

interface VisitActions {
    /** Records today or the start of `trip`, and opens `BadgeEarned`. A repeat does nothing. */
    markVisited(parkId: string, trip?: Trip): Promise<void>;
    /** Deletes the visit with all its dates, and offers Undo. */
    unmarkVisited(parkId: string): Promise<void>;
}

export function useVisitActions(): VisitActions {
    const { t } = useTranslation();
    const { system } = useServices();
    const navigation = useAppNavigation();
    const store = useStore<RootState>();
    const save = useSave();
    const showToast = useShowToast();
    const isWritePending = useRef(false);

    async function markVisited(parkId: string, trip?: Trip): Promise<void> {
        if (isWritePending.current) {
            return;
        }
        const previousVisit = store.getState().visits[parkId];
        isWritePending.current = true;
        await save(trip ? recordTripVisit(trip) : recordVisitToday(parkId));
        isWritePending.current = false;

        const visit = store.getState().visits[parkId];
        if (visit && visit !== previousVisit) {
            system.playHaptic('success');
            navigation.navigate('BadgeEarned', {
                parkId,
                date: trip?.startDate ?? visit.visitedOn,
                isReturnVisit: previousVisit !== undefined,
            });
        }
    }

    async function unmarkVisited(parkId: string): Promise<void> {
        const visit = store.getState().visits[parkId];
        if (visit && (await save(deleteVisit(parkId)))) {
            showToast({
                kind: 'success',
                title: t('badge.removed'),
                detail: getPark(parkId).name,
                action: { label: t('common.undo'), onPress: () => void undoRemoval(visit) },
            });
        }
    }

    async function undoRemoval(visit: Visit): Promise<void> {
        // This callback holds the only copy of `visit`, so a failure must offer a retry.
        if (!(await save(restoreVisit(visit)))) {
            showToast({
                kind: 'error',
                title: t('common.saveFailed'),
                detail: t('common.saveFailedDetail'),
                action: { label: t('common.tryAgain'), onPress: () => void undoRemoval(visit) },
            });
        }
    }

    return { markVisited, unmarkVisited };
}
