import * as v from 'valibot';

import type { Climate } from '../../src/domain/park';
import { readCsv } from '../common/files';
import { SNAPSHOT_PATHS } from '../common/paths';
import { idSchema, numericStringSchema, textSchema } from '../schemas/primitives';
import { formatStationName } from './stationName';

const METERS_PER_FOOT = 0.3048;

const monthRowSchema = v.object({
    park_id: idSchema,
    month: numericStringSchema,
    mean_high_f: numericStringSchema,
    mean_low_f: numericStringSchema,
    precipitation_in: numericStringSchema,
});
type MonthRow = v.InferOutput<typeof monthRowSchema>;

const reanalysisRowSchema = v.object({
    ...monthRowSchema.entries,
    elevation_m: numericStringSchema,
    period: textSchema,
});

const stationRowSchema = v.object({
    park_id: idSchema,
    station_name: textSchema,
    elevation_m: numericStringSchema,
    temperature_period: textSchema,
});

function convertToFeet(meters: number): number {
    return Math.round(meters / METERS_PER_FOOT);
}

function getMonthlySeries(
    rows: MonthRow[],
    parkId: string,
): Pick<Climate, 'highF' | 'lowF' | 'precipitationIn'> {
    const parkRows = rows
        .filter((row) => row.park_id === parkId)
        .sort((first, second) => first.month - second.month);
    return {
        highF: parkRows.map((row) => row.mean_high_f),
        lowF: parkRows.map((row) => row.mean_low_f),
        precipitationIn: parkRows.map((row) => row.precipitation_in),
    };
}

/** Returns station normals, or the reanalysis for a park without a station, keyed by park id. */
export function importClimate(snapshotDirectory: string): Record<string, Climate> {
    const stations = readCsv(snapshotDirectory, SNAPSHOT_PATHS.stations, stationRowSchema);
    const normals = readCsv(snapshotDirectory, SNAPSHOT_PATHS.normals, monthRowSchema);
    const reanalysis = readCsv(snapshotDirectory, SNAPSHOT_PATHS.reanalysis, reanalysisRowSchema);

    const climates: Record<string, Climate> = {};
    for (const row of reanalysis.filter(({ month }) => month === 1)) {
        climates[row.park_id] = {
            stationName: null,
            elevationFt: convertToFeet(row.elevation_m),
            period: row.period,
            ...getMonthlySeries(reanalysis, row.park_id),
        };
    }
    for (const station of stations) {
        climates[station.park_id] = {
            stationName: formatStationName(station.station_name),
            elevationFt: convertToFeet(station.elevation_m),
            period: station.temperature_period,
            ...getMonthlySeries(normals, station.park_id),
        };
    }
    return climates;
}
