import type { ReservationType } from '../../domain/reservation';
import type { IconName } from './Icon';

export const RESERVATION_TYPE_ICONS: Record<ReservationType, IconName> = {
    campsite: 'tent',
    permit: 'file-sign',
    tour: 'bus-side',
    lodging: 'bed-outline',
    timed_entry: 'clock-outline',
    other: 'dots-horizontal',
};
