import type { ChangeSet } from '../domain/changeSet';
import type { Database } from './database';
import {
    calendarLinkRepository,
    packingItemRepository,
    planItemRepository,
    reservationRepository,
    settingRepository,
    tripRepository,
    visitRepository,
} from './tables';

/** Returns the stored records as the changes to apply to an empty state. */
export async function readRecords(database: Database): Promise<ChangeSet> {
    const settingRows = await settingRepository.readAll(database);
    return {
        settings: Object.fromEntries(
            settingRows.map(({ name, jsonValue }) => [name, JSON.parse(jsonValue)]),
        ),
        trips: await tripRepository.readAll(database),
        reservations: await reservationRepository.readAll(database),
        visits: await visitRepository.readAll(database),
        planItems: await planItemRepository.readAll(database),
        packingItems: await packingItemRepository.readAll(database),
        calendarLinks: await calendarLinkRepository.readAll(database),
    };
}

/** Applies all of `changes` or, on rejection, none of them. */
export function writeChanges(database: Database, changes: ChangeSet): Promise<void> {
    const settingRows = Object.entries(changes.settings ?? {}).map(([name, value]) => ({
        name,
        jsonValue: JSON.stringify(value),
    }));
    return database.withTransactionAsync(async () => {
        await settingRepository.upsertMany(database, settingRows);
        await tripRepository.upsertMany(database, changes.trips);
        await reservationRepository.upsertMany(database, changes.reservations);
        await visitRepository.upsertMany(database, changes.visits);
        await planItemRepository.upsertMany(database, changes.planItems);
        await packingItemRepository.upsertMany(database, changes.packingItems);
        await calendarLinkRepository.upsertMany(database, changes.calendarLinks);

        await tripRepository.deleteMany(database, changes.deletedTripIds);
        await reservationRepository.deleteMany(database, changes.deletedReservationIds);
        await visitRepository.deleteMany(database, changes.deletedVisitParkIds);
        await planItemRepository.deleteMany(database, changes.deletedPlanItemIds);
        await packingItemRepository.deleteMany(database, changes.deletedPackingItemIds);
        await calendarLinkRepository.deleteMany(database, changes.deletedCalendarRecordIds);
    });
}
