import type { Trip } from '../../domain/trip';

export interface VisitActions {
    markVisited(parkId: string, trip?: Trip): Promise<void>;
    unmarkVisited(parkId: string): Promise<void>;
}

export function useVisitActions(): VisitActions {
    return { markVisited: async () => {}, unmarkVisited: async () => {} };
}
