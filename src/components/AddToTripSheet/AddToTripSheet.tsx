import type { ReactNode } from 'react';

interface AddToTripSheetProps {
    parkId: string;
    kind: 'hike' | 'drive';
    catalogId: string;
    name: string;
    onClose(): void;
}

export function AddToTripSheet(_props: AddToTripSheetProps): ReactNode {
    return null;
}
