import type { ReactNode } from 'react';

export type DayRoutes = { PlanItemPicker: { tripId: string; dayIndex: number } };

export function renderDayScreens(): ReactNode {
    return null;
}
