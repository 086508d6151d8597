import type { EntryMode } from '../../domain/fees';
import type { IconName } from '../Icon/Icon';

export const ENTRY_MODE_ICONS: Record<EntryMode, IconName> = {
    vehicle: 'car-outline',
    motorcycle: 'motorbike',
    person: 'walk',
};
