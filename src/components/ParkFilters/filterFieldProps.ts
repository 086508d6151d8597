import type { ParkFilters } from '../../domain/parkFilters';

export interface FilterFieldProps {
    filters: ParkFilters;
    onChange(changes: Partial<ParkFilters>): void;
}
