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

export function assertKnownParkIds(parkIds: string[], knownParkIds: string[]): void {
    const unknownIds = parkIds.filter((parkId) => !knownParkIds.includes(parkId));
    assertNoProblems(unknownIds.map((parkId) => `Unknown park id "${parkId}"`));
}
