import { statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { ContentError } from '../common/ContentError';
import { type FileMap, formatJson, hasFile, parseInput, writeFiles } from '../common/files';
import { readDataSet } from '../common/official';
import { getOfficialPath, SNAPSHOT_PATHS } from '../common/paths';
import {
    annualVisitorsSchema,
    climateSchema,
    contactSchema,
    monthlyValuesSchema,
    officialCampgroundSchema,
    officialFeesSchema,
    registryEntrySchema,
} from '../schemas/official';
import { positiveIntegerSchema } from '../schemas/primitives';
import { importClimate } from './climate';
import { importCampgrounds, importContacts, importFees } from './nps';
import { importGateways, importRegistry } from './registry';
import { importAnnualVisitors, importMonthlyVisitors } from './visitation';

interface Importer {
    dataSetName: string;
    source: string;
    /** The data set is imported when the snapshot directory has this file. */
    inputPath: string;
    importRecords: (snapshotDirectory: string) => Record<string, unknown>;
    entrySchema: v.GenericSchema;
}

type ImportStatus = 'updated' | 'unchanged' | 'absent';

const IMPORTERS: Importer[] = [
    {
        dataSetName: 'registry',
        source: 'National Park Service; designation dates from Wikipedia; visitor center coordinates from NPExplorer by Clean and Clear Apps (CC BY 4.0); time zones from timezone-boundary-builder, OpenStreetMap contributors (ODbL)',
        inputPath: SNAPSHOT_PATHS.registry,
        importRecords: importRegistry,
        entrySchema: registryEntrySchema,
    },
    {
        dataSetName: 'contacts',
        source: 'National Park Service Data API, /parks',
        inputPath: SNAPSHOT_PATHS.parks,
        importRecords: importContacts,
        entrySchema: contactSchema,
    },
    {
        dataSetName: 'gateways',
        source: 'Recreation.gov, recreation area ids',
        inputPath: SNAPSHOT_PATHS.gateways,
        importRecords: importGateways,
        entrySchema: positiveIntegerSchema,
    },
    {
        dataSetName: 'fees',
        source: 'National Park Service Data API, /parks',
        inputPath: SNAPSHOT_PATHS.parks,
        importRecords: importFees,
        entrySchema: officialFeesSchema,
    },
    {
        dataSetName: 'campgrounds',
        source: 'National Park Service Data API, /campgrounds',
        inputPath: SNAPSHOT_PATHS.campgrounds,
        importRecords: importCampgrounds,
        entrySchema: v.array(officialCampgroundSchema),
    },
    {
        dataSetName: 'annualVisitors',
        source: 'National Park Service Visitor Use Statistics',
        inputPath: SNAPSHOT_PATHS.annualVisits,
        importRecords: importAnnualVisitors,
        entrySchema: annualVisitorsSchema,
    },
    {
        dataSetName: 'monthlyVisitors',
        source: 'National Park Service Visitor Use Statistics',
        inputPath: SNAPSHOT_PATHS.monthlyVisits,
        importRecords: importMonthlyVisitors,
        entrySchema: monthlyValuesSchema,
    },
    {
        dataSetName: 'climate',
        source: 'NOAA NCEI U.S. Climate Normals; where stationName is null, Open-Meteo.com (Copernicus ERA5, CC BY 4.0)',
        inputPath: SNAPSHOT_PATHS.normals,
        importRecords: importClimate,
        entrySchema: climateSchema,
    },
];

/** Returns the importer's validated records, sorted by key for stable diffs. */
function readRecords(importer: Importer, snapshotDirectory: string): Record<string, unknown> {
    const entries = Object.entries(importer.importRecords(snapshotDirectory));
    if (entries.length === 0) {
        throw new ContentError([`${importer.inputPath}: Expected at least one record`]);
    }
    entries.sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey, 'en'));
    const schema = v.record(v.string(), importer.entrySchema);
    return parseInput(schema, Object.fromEntries(entries), importer.inputPath);
}

function hasSameRecords(rootDirectory: string, dataSetName: string, records: unknown): boolean {
    if (!hasFile(rootDirectory, getOfficialPath(dataSetName))) {
        return false;
    }
    const existing = readDataSet(rootDirectory, dataSetName, v.unknown());
    return formatJson(existing.records) === formatJson(records);
}

function getModificationDate(directory: string, relativePath: string): string {
    return statSync(path.join(directory, relativePath)).mtime.toISOString().slice(0, 10);
}

/**
 * Writes the data sets of `snapshotDirectory` to content/official, and returns each one's status.
 * Nothing is written if any input is invalid. `retrievedOn` defaults to each input file's
 * modification date.
 */
export function importSnapshots(
    rootDirectory: string,
    snapshotDirectory: string,
    retrievedOn?: string,
): Record<string, ImportStatus> {
    if (!IMPORTERS.some(({ inputPath }) => hasFile(snapshotDirectory, inputPath))) {
        throw new ContentError([`No data set found in "${snapshotDirectory}"`]);
    }
    const files: FileMap = {};
    const statuses: Record<string, ImportStatus> = {};
    for (const importer of IMPORTERS) {
        const { dataSetName, source, inputPath } = importer;
        if (!hasFile(snapshotDirectory, inputPath)) {
            statuses[dataSetName] = 'absent';
            continue;
        }
        const records = readRecords(importer, snapshotDirectory);
        if (hasSameRecords(rootDirectory, dataSetName, records)) {
            statuses[dataSetName] = 'unchanged';
            continue;
        }
        statuses[dataSetName] = 'updated';
        files[getOfficialPath(dataSetName)] = formatJson({
            source,
            retrievedOn: retrievedOn ?? getModificationDate(snapshotDirectory, inputPath),
            records,
        });
    }
    writeFiles(rootDirectory, files);
    return statuses;
}
