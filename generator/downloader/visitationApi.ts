import * as v from 'valibot';

import { sumValues } from '../common/collections';
import { assertNoProblems } from '../common/ContentError';
import type { FileMap } from '../common/files';
import { SNAPSHOT_PATHS } from '../common/paths';
import { MEDIAN_YEAR_COUNT } from '../importer/visitation';
import { countSchema, monthSchema } from '../schemas/primitives';
import { fetchJson, type RequestPolicy } from './fetchJson';

export interface VisitationApiOptions extends RequestPolicy {
    statisticsUrl: string;
    /** The latest year to request. */
    endYear: number;
}

interface ParkYear {
    parkId: string;
    year: number;
    /** January first. */
    monthlyVisits: number[];
}

const responseSchema = v.array(
    v.object({ UnitCode: v.string(), Month: monthSchema, RecreationVisitors: countSchema }),
);

/** Returns the parks for which all 12 months of `year` are published. */
async function fetchYear(
    parkIds: string[],
    year: number,
    options: VisitationApiOptions,
): Promise<ParkYear[]> {
    const query = new URLSearchParams({
        unitCodes: parkIds.join(',').toUpperCase(),
        startMonth: '1',
        startYear: String(year),
        endMonth: '12',
        endYear: String(year),
    });
    const url = new URL(`${options.statisticsUrl}/visitation?${query}`);
    const records = await fetchJson(url, {}, responseSchema, options);
    records.sort((first, second) => first.Month - second.Month);
    return parkIds
        .map((parkId) => ({
            parkId,
            year,
            monthlyVisits: records
                .filter((record) => record.UnitCode === parkId.toUpperCase())
                .map((record) => record.RecreationVisitors),
        }))
        .filter(({ monthlyVisits }) => monthlyVisits.length === 12);
}

function formatCsv(header: string, rows: string[]): string {
    return `${[header, ...rows].join('\n')}\n`;
}

/** Returns the annual and monthly visitation snapshots of `parkIds`. */
export async function fetchVisitationFiles(
    parkIds: string[],
    options: VisitationApiOptions,
): Promise<FileMap> {
    const parkYears: ParkYear[] = [];
    // The range has one more year than the median needs, as `endYear` may be unpublished.
    for (let year = options.endYear - MEDIAN_YEAR_COUNT; year <= options.endYear; year++) {
        parkYears.push(...(await fetchYear(parkIds, year, options)));
    }
    const missingIds = parkIds.filter((id) => !parkYears.some(({ parkId }) => parkId === id));
    assertNoProblems(missingIds.map((id) => `/visitation: No complete year for park id "${id}"`));

    const annualRows = parkYears.map(
        ({ parkId, year, monthlyVisits }) => `${parkId},${year},${sumValues(monthlyVisits)}`,
    );
    const monthlyRows = parkYears.flatMap(({ parkId, year, monthlyVisits }) =>
        monthlyVisits.map((visits, index) => `${parkId},${year},${index + 1},${visits}`),
    );
    return {
        [SNAPSHOT_PATHS.annualVisits]: formatCsv('park_id,year,recreation_visits', annualRows),
        [SNAPSHOT_PATHS.monthlyVisits]: formatCsv(
            'park_id,year,month,recreation_visits',
            monthlyRows,
        ),
    };
}
