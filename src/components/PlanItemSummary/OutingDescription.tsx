import type { ReactNode } from 'react';
import { findDrive, findHike, type OutingReference } from '../../domain/outings';
import { Prose } from '../Prose/Prose';
import { useLocalizedPark } from '../Prose/useLocalizedPark';

interface OutingDescriptionProps {
    parkId: string;
    outing: OutingReference;
}

/** Renders nothing when the park's guide does not have `outing`. */
export function OutingDescription({ parkId, outing }: OutingDescriptionProps): ReactNode {
    const park = useLocalizedPark(parkId);
    const catalogOuting = findHike(park, outing) ?? findDrive(park, outing);
    if (!catalogOuting) {
        return null;
    }
    return (
        <Prose preset="caption" color="textSecondary">
            {catalogOuting.summary}
        </Prose>
    );
}
