import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

// The following paths are relative to a project root.
export const CATALOG_DIRECTORY = 'src/catalog/data';
const GUIDE_DIRECTORY = 'content/parks';
export const FEE_RULES_PATH = 'content/rules/fees.json';
export const BOOKING_RULES_PATH = 'content/rules/bookingRules.json';
export const CORRECTIONS_PATH = 'content/rules/corrections.json';
export const IMAGE_MANIFEST_PATH = 'assets/manifest.json';

export function getGuidePath(parkId: string): string {
    return `${GUIDE_DIRECTORY}/${parkId}.json`;
}

export function getOfficialPath(dataSetName: string): string {
    return `content/official/${dataSetName}.json`;
}

export function getPosterPath(parkId: string, extension: 'svg' | 'json'): string {
    return `content/illustrations/${parkId}.${extension}`;
}

export function getTranslationPath(language: string, parkId: string): string {
    return `content/translations/${language}/${parkId}.json`;
}

/** Paths relative to a snapshot directory. */
export const SNAPSHOT_PATHS = {
    registry: 'geography/parks.csv',
    parks: 'nps/parks.json',
    campgrounds: 'nps/campgrounds.json',
    gateways: 'ridb/recareas-2019-reshaped.csv',
    annualVisits: 'visitation/annual_visits.csv',
    monthlyVisits: 'visitation/monthly_visits.csv',
    stations: 'climate/stations.csv',
    normals: 'climate/monthly_normals.csv',
    reanalysis: 'climate/monthly_reanalysis.csv',
} as const;
