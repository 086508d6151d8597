import type { ReactElement } from 'react';
import type { ParkResult } from '../../domain/parkSearch';

export interface ResultViewProps {
    results: ParkResult[];
    headerAction: ReactElement;
    /** The search and filter controls, which scroll with the results. */
    controls: ReactElement;
    emptyState: ReactElement;
}
