import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import type { Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectPackingCategories } from '../../store/packing.selectors';
import { Checklist } from './Checklist';
import { EmptyPackingList } from './EmptyPackingList';
import { RestoreSuggestionsButton } from './RestoreSuggestionsButton';

/** Each part selects its own data, so a toggle renders only its row and the progress. */
export const TripPacking = memo(function TripPacking({ trip }: { trip: Trip }): ReactNode {
    const categories = useAppSelector(
        (state) => selectPackingCategories(state, trip),
        shallowEqual,
    );
    return (
        <>
            {categories.length > 0 ? (
                <Checklist trip={trip} categories={categories} />
            ) : (
                <EmptyPackingList tripId={trip.id} />
            )}
            <RestoreSuggestionsButton trip={trip} />
        </>
    );
});
