import { useState, type ReactNode } from 'react';
import { BadgeSheet } from '../BadgeSheet/BadgeSheet';
import { PassportList } from './PassportList';

export function PassportScreen(): ReactNode {
    const [selectedParkId, setSelectedParkId] = useState<string | null>(null);
    return (
        <>
            <PassportList onSelectPark={setSelectedParkId} />
            {selectedParkId !== null && (
                <BadgeSheet parkId={selectedParkId} onClose={() => setSelectedParkId(null)} />
            )}
        </>
    );
}
