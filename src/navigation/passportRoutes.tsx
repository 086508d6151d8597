import type { ReactNode } from 'react';
import { AddVisits } from '../components/AddVisits/AddVisits';
import { BadgeEarned } from '../components/BadgeEarned/BadgeEarned';
import { VisitsAdded } from '../components/BadgeEarned/VisitsAdded';
import { SharePassport } from '../components/SharePassport/SharePassport';
import type { VisitDate } from '../domain/visitDates';
import { Stack } from './Stack';

const FADE_OPTIONS = { animation: 'fade', animationDuration: 150 } as const;

export type PassportRoutes = {
    AddVisits: undefined;
    /** `date` is the date that was just recorded. */
    BadgeEarned: { parkId: string; date: VisitDate; isReturnVisit: boolean };
    VisitsAdded: { newParkIds: string[]; revisitedParkIds: string[] };
    SharePassport: undefined;
};

export function renderPassportScreens(): ReactNode {
    return (
        <>
            <Stack.Screen name="AddVisits" getComponent={() => AddVisits} />
            <Stack.Screen
                name="BadgeEarned"
                getComponent={() => BadgeEarned}
                options={FADE_OPTIONS}
            />
            <Stack.Screen
                name="VisitsAdded"
                getComponent={() => VisitsAdded}
                options={FADE_OPTIONS}
            />
            <Stack.Screen name="SharePassport" getComponent={() => SharePassport} />
        </>
    );
}
