import * as v from 'valibot';

import { type RegistryEntry, registryEntrySchema } from '../schemas/official';
import { localDateSchema, textSchema } from '../schemas/primitives';
import { assertNoProblems } from './ContentError';
import { readJson } from './files';
import { getOfficialPath } from './paths';

/** One file of content/official. `records` is keyed by park id or by agency code. */
export interface OfficialDataSet<Entry> {
    source: string;
    retrievedOn: string;
    records: Record<string, Entry>;
}

export function readDataSet<Entry>(
    rootDirectory: string,
    dataSetName: string,
    entrySchema: v.GenericSchema<unknown, Entry>,
): OfficialDataSet<Entry> {
    const schema = v.strictObject({
        source: textSchema,
        retrievedOn: localDateSchema,
        records: v.record(v.string(), entrySchema),
    });
    return readJson(rootDirectory, getOfficialPath(dataSetName), schema);
}

export function readRegistry(rootDirectory: string): Record<string, RegistryEntry> {
    return readDataSet(rootDirectory, 'registry', registryEntrySchema).records;
}

/** Returns `requestedIds` after validating them, or every park id when it is empty. */
export function selectParkIds(
    registry: Record<string, RegistryEntry>,
    requestedIds: string[],
): string[] {
    const allIds = Object.keys(registry);
    const unknownIds = requestedIds.filter((parkId) => !allIds.includes(parkId));
    assertNoProblems(unknownIds.map((parkId) => `Unknown park id "${parkId}"`));
    return requestedIds.length > 0 ? requestedIds : allIds;
}
