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

const REPOSITORIES = {
    settings: settingRepository,
    trips: tripRepository,
    reservations: reservationRepository,
    visits: visitRepository,
    planItems: planItemRepository,
    packingItems: packingItemRepository,
    calendarLinks: calendarLinkRepository,
};

type JsonByTable = Record<keyof typeof REPOSITORIES, string>;

// The first screen waits for this read. Each statement costs several native calls and each value
// a conversion, so one statement returns one JSON value for each table.
const SELECT_RECORDS_SQL = `SELECT ${Object.entries(REPOSITORIES)
    .map(([name, { selectAllSql }]) => `(${selectAllSql}) AS ${name}`)
    .join(', ')}`;

/** Returns the stored records as the changes to apply to an empty state. */
export async function readRecords(database: Database): Promise<ChangeSet> {
    const [row] = (await database.getAllAsync(SELECT_RECORDS_SQL, [])) as [JsonByTable];
    const settingRows = settingRepository.parseEntities(row.settings);
    return {
        settings: Object.fromEntries(
            settingRows.map(({ name, jsonValue }) => [name, JSON.parse(jsonValue)]),
        ),
        trips: tripRepository.parseEntities(row.trips),
        reservations: reservationRepository.parseEntities(row.reservations),
        visits: visitRepository.parseEntities(row.visits),
        planItems: planItemRepository.parseEntities(row.planItems),
        packingItems: packingItemRepository.parseEntities(row.packingItems),
        calendarLinks: calendarLinkRepository.parseEntities(row.calendarLinks),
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
