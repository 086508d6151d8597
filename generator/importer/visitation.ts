import * as v from 'valibot';

import { groupBy, mapValues, sumValues } from '../common/collections';
import { readCsv } from '../common/files';
import { SNAPSHOT_PATHS } from '../common/paths';
import type { AnnualVisitors } from '../schemas/official';
import { idSchema, numericStringSchema } from '../schemas/primitives';

export const MEDIAN_YEAR_COUNT = 5;

/** Pandemic closures distort the seasonality of this year. */
const EXCLUDED_YEAR = 2020;

const annualRowSchema = v.object({
    park_id: idSchema,
    year: numericStringSchema,
    recreation_visits: numericStringSchema,
});
const monthlyRowSchema = v.object({ ...annualRowSchema.entries, month: numericStringSchema });
type MonthlyRow = v.InferOutput<typeof monthlyRowSchema>;

function computeMedian(values: number[]): number {
    const sortedValues = [...values].sort((first, second) => first - second);
    const middleIndex = (sortedValues.length - 1) / 2;
    const middleValues = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
    return sumValues(middleValues) / middleValues.length;
}

function computeMonthlyMedians(rows: MonthlyRow[]): number[] {
    const years = [...new Set(rows.map((row) => row.year))]
        .filter((year) => year !== EXCLUDED_YEAR)
        .sort((first, second) => second - first)
        .slice(0, MEDIAN_YEAR_COUNT);
    const recentRows = rows.filter((row) => years.includes(row.year));
    const months = [...new Set(recentRows.map((row) => row.month))].sort(
        (first, second) => first - second,
    );
    return months.map((month) => {
        const monthRows = recentRows.filter((row) => row.month === month);
        return Math.round(computeMedian(monthRows.map((row) => row.recreation_visits)));
    });
}

/** Returns the visits of each park's latest year, keyed by park id. */
export function importAnnualVisitors(snapshotDirectory: string): Record<string, AnnualVisitors> {
    const rows = readCsv(snapshotDirectory, SNAPSHOT_PATHS.annualVisits, annualRowSchema);
    const rowsByPark = groupBy(rows, (row) => row.park_id);
    return mapValues(rowsByPark, (parkRows) => {
        const latestRow = parkRows.reduce((latest, row) => (row.year > latest.year ? row : latest));
        return { year: latestRow.year, visits: latestRow.recreation_visits };
    });
}

/** Returns each month's median over the latest `MEDIAN_YEAR_COUNT` years, keyed by park id. */
export function importMonthlyVisitors(snapshotDirectory: string): Record<string, number[]> {
    const rows = readCsv(snapshotDirectory, SNAPSHOT_PATHS.monthlyVisits, monthlyRowSchema);
    const rowsByPark = groupBy(rows, (row) => row.park_id);
    return mapValues(rowsByPark, computeMonthlyMedians);
}
