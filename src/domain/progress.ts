import type { Park } from './park';
import type { Visit } from './visit';

export type VisitsByParkId = Readonly<Record<string, Visit>>;

export interface Progress {
    visitCount: number;
    parkCount: number;
    remainingCount: number;
    /** From 0 to 1. */
    fraction: number;
}

/** Counts each visited park once, however many dates its visit has. */
export function computeProgress(parks: readonly Park[], visits: VisitsByParkId): Progress {
    const parkCount = parks.length;
    const visitCount = parks.filter(({ id }) => id in visits).length;
    return {
        visitCount,
        parkCount,
        remainingCount: parkCount - visitCount,
        fraction: visitCount / parkCount,
    };
}
