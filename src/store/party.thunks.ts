import * as v from 'valibot';
import { tripSchema, type Party } from '../domain/trip';
import { commitChanges } from './commit.thunks';
import { requireTrip } from './records.selectors';
import type { AppThunk } from './store';

export function saveParty(tripIds: string[], party: Party): AppThunk {
    return commitChanges((state, now) => ({
        trips: tripIds.map((tripId) =>
            v.parse(tripSchema, { ...requireTrip(state, tripId), party, updatedAt: now }),
        ),
    }));
}
