import * as v from 'valibot';

import { readCsv } from '../common/files';
import { SNAPSHOT_PATHS } from '../common/paths';
import type { RegistryEntry } from '../schemas/official';
import {
    idSchema,
    localDateSchema,
    numericStringSchema,
    textSchema,
    timeZoneSchema,
} from '../schemas/primitives';

const registryRowSchema = v.object({
    park_id: idSchema,
    nps_api_code: idSchema,
    name: textSchema,
    short_name: textSchema,
    states: textSchema,
    designated_on: localDateSchema,
    time_zone: timeZoneSchema,
    nps_latitude: numericStringSchema,
    nps_longitude: numericStringSchema,
    visitor_center_latitude: numericStringSchema,
    visitor_center_longitude: numericStringSchema,
});
type RegistryRow = v.InferOutput<typeof registryRowSchema>;

const gatewayRowSchema = v.object({ park_code: idSchema, id: numericStringSchema });

function createRegistryEntry(row: RegistryRow, allRows: RegistryRow[]): RegistryEntry {
    const isCoordinateShared = allRows.some(
        (other) =>
            other !== row &&
            other.nps_latitude === row.nps_latitude &&
            other.nps_longitude === row.nps_longitude,
    );
    return {
        agencyCode: row.nps_api_code,
        name: row.short_name,
        fullName: row.name,
        states: row.states.split(';'),
        lat: isCoordinateShared ? row.visitor_center_latitude : row.nps_latitude,
        lon: isCoordinateShared ? row.visitor_center_longitude : row.nps_longitude,
        timeZone: row.time_zone,
        established: Number(row.designated_on.slice(0, 4)),
    };
}

/** Returns the registry, keyed by park id. */
export function importRegistry(snapshotDirectory: string): Record<string, RegistryEntry> {
    const rows = readCsv(snapshotDirectory, SNAPSHOT_PATHS.registry, registryRowSchema);
    return Object.fromEntries(rows.map((row) => [row.park_id, createRegistryEntry(row, rows)]));
}

/** Returns the Recreation.gov gateway ids, keyed by agency code. */
export function importGateways(snapshotDirectory: string): Record<string, number> {
    const rows = readCsv(snapshotDirectory, SNAPSHOT_PATHS.gateways, gatewayRowSchema);
    return Object.fromEntries(rows.map((row) => [row.park_code, row.id]));
}
