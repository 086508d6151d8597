import type { ReactNode } from 'react';
import { PackingItemEditor } from '../components/PackingItemEditor/PackingItemEditor';
import { PlanItemEditor } from '../components/PlanItemEditor/PlanItemEditor';
import { PlanItemPicker } from '../components/PlanItemPicker/PlanItemPicker';
import type { PackingCategory } from '../domain/packingItem';
import { Stack } from './Stack';

export type DayRoutes = {
    PlanItemPicker: { tripId: string; dayIndex: number };
    /** Without `itemId`, the editor creates a note on the day `dayIndex`. */
    PlanItemEditor: { tripId: string; dayIndex: number; itemId?: string };
    /** Without `itemId`, the editor creates an item. */
    PackingItemEditor: { tripId: string; category: PackingCategory; itemId?: string };
};

export function renderDayScreens(): ReactNode {
    return (
        <>
            <Stack.Screen name="PlanItemPicker" getComponent={() => PlanItemPicker} />
            <Stack.Screen name="PlanItemEditor" getComponent={() => PlanItemEditor} />
            <Stack.Screen name="PackingItemEditor" getComponent={() => PackingItemEditor} />
        </>
    );
}
