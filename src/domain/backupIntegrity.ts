import { BackupError } from './backupError';
import type { UserData } from './changeSet';

/** Ids are unique across record types, because calendar events are keyed by the id alone. */
export function assertUniqueIds(userData: UserData): void {
    const { trips, reservations, planItems, packingItems, visits } = userData;
    const keys = new Set<string>();
    for (const record of [...trips, ...reservations, ...planItems, ...packingItems, ...visits]) {
        const key = 'id' in record ? record.id : record.parkId;
        if (keys.has(key)) {
            throw new BackupError('duplicateId', `key "${key}" occurs more than once`, record);
        }
        keys.add(key);
    }
}

export function assertKnownParks({ trips, visits }: UserData, parkIds: Set<string>): void {
    const record = [...trips, ...visits].find(({ parkId }) => !parkIds.has(parkId));
    if (record) {
        throw new BackupError('unknownPark', `unknown parkId "${record.parkId}"`, record);
    }
}

/** A visit is exempt: it remains valid without its trip. */
export function assertKnownTrips({ trips, reservations, planItems, packingItems }: UserData): void {
    const tripIds = new Set(trips.map(({ id }) => id));
    const childRecords = [...reservations, ...planItems, ...packingItems];
    const record = childRecords.find(({ tripId }) => !tripIds.has(tripId));
    if (record) {
        throw new BackupError('missingTrip', `unknown tripId "${record.tripId}"`, record);
    }
}
