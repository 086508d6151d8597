import type { PlanItem } from '../../domain/planItem';
import type { IconName } from '../Icon/Icon';

export const PLAN_ITEM_ICONS: Record<PlanItem['kind'], IconName> = {
    hike: 'hiking',
    drive: 'car-side',
    note: 'note-text-outline',
};
