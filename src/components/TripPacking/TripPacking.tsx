import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import type { Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectPackingCategories } from '../../store/packing.selectors';
import { EmptyPackingList } from './EmptyPackingList';
import { PackingFooter } from './PackingFooter';
import { PackingProgress } from './PackingProgress';
import { PackingSection } from './PackingSection';

/** Each part selects its own data, so a toggle renders only its row and the progress. */
export const TripPacking = memo(function TripPacking({ trip }: { trip: Trip }): ReactNode {
    const categories = useAppSelector(
        (state) => selectPackingCategories(state, trip),
        shallowEqual,
    );
    return (
        <>
            {categories.length > 0 ? (
                <PackingProgress trip={trip} />
            ) : (
                <EmptyPackingList tripId={trip.id} />
            )}
            {categories.map((category) => (
                <PackingSection key={category} trip={trip} category={category} />
            ))}
            <PackingFooter trip={trip} />
        </>
    );
});
