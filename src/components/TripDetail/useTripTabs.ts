import { useEffect, useRef, useState, type RefObject } from 'react';
import { getTripPhase, type Trip } from '../../domain/trip';
import type { StackRoutes } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import type { HeroScreenHandle } from '../HeroScreen/HeroScreen';

export const TRIP_TABS = ['bookings', 'days', 'packing'] as const;
type TripTab = (typeof TRIP_TABS)[number];

interface TripTabs {
    tab: TripTab;
    selectTab(tab: TripTab): void;
    screenRef: RefObject<HeroScreenHandle | null>;
    onContentLayout(): void;
}

/** A trip in progress opens on Days. A reminder selects Bookings and scrolls to it. */
export function useTripTabs(trip: Trip, params: StackRoutes['TripDetail']): TripTabs {
    const isInProgress = getTripPhase(trip, useAppSelector(selectToday)) === 'in_progress';
    const initialTab = isInProgress && !params.isFromReminder ? 'days' : 'bookings';
    const screenRef = useRef<HeroScreenHandle>(null);
    const [tab, setTab] = useState<TripTab>(initialTab);
    const [hasLayout, setHasLayout] = useState(false);

    // A reminder that is tapped while this screen is open replaces `params`.
    const [previousParams, setPreviousParams] = useState(params);
    if (params !== previousParams) {
        setPreviousParams(params);
        setTab(initialTab);
    }

    useEffect(() => {
        if (params.isFromReminder && hasLayout) {
            screenRef.current?.scrollToContent(0);
        }
    }, [params, hasLayout]);

    return {
        tab,
        screenRef,
        onContentLayout: () => setHasLayout(true),
        selectTab(selectedTab) {
            setTab(selectedTab);
            screenRef.current?.resetContentOffset();
        },
    };
}
