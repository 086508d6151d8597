import type { ReactNode } from 'react';

export interface ParkMapProps {
    /** The parks to draw. The default is all of them. Visited parks are read from the store. */
    parkIds?: string[];
    selectedParkId?: string;
    /** Without it, the map is a static picture. */
    onSelectPark?(parkId: string): void;
}

export function ParkMap(_props: ParkMapProps): ReactNode {
    return null;
}
