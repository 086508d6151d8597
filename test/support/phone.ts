import { randomUUID } from 'node:crypto';
import { noAdSlot } from '../../dev/adSlots';
import type { ChangeSet } from '../../src/domain/changeSet';
import type { Services } from '../../src/services/services';
import { migrateDatabase } from '../../src/storage/migrations';
import { readRecords, writeChanges } from '../../src/storage/records';
import { FakePickerDialog } from '../fakes/dateTimePicker.fake';
import { createFakes, type FakeOptions } from '../fakes/fakes';
import { createFakeView } from '../fakes/views.fake';
import { openTestDatabase } from './database';

export interface PhoneOptions extends FakeOptions {
    /** Stored before the app starts. */
    records?: ChangeSet;
    services?: Partial<Services>;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Returns the fakes of one simulated phone and the `services` that are backed by them. */
export async function createPhone(options: PhoneOptions = {}) {
    const database = openTestDatabase();
    if (options.records) {
        await migrateDatabase(database);
        await writeChanges(database, options.records);
    }
    const fakes = createFakes(async () => database, options);
    const pickerDialog = new FakePickerDialog();
    const loggedErrors: unknown[] = [];
    const services: Services = {
        ...fakes,
        openDatabase: () => fakes.storage.openDatabase(),
        createUuid: randomUUID,
        logError: (error) => void loggedErrors.push(error),
        adSlot: noAdSlot,
        dateTimePicker: pickerDialog,
        DirectionView: createFakeView('directionView'),
        WebView: createFakeView('webView'),
        MapView: createFakeView('mapView'),
        ...options.services,
    };
    return {
        ...fakes,
        database,
        pickerDialog,
        loggedErrors,
        services,
        readRecords: () => readRecords(database),
    };
}
