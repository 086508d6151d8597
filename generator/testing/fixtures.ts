import type * as v from 'valibot';

import type { Park } from '../../src/domain/park';
import { buildParks } from '../catalog/buildParks';
import { readReferenceData } from '../catalog/referenceData';
import { writeFiles } from '../common/files';
import {
    BOOKING_RULES_PATH,
    CORRECTIONS_PATH,
    FEE_RULES_PATH,
    getGuidePath,
    getOfficialPath,
    getPosterPath,
    IMAGE_MANIFEST_PATH,
} from '../common/paths';
import { getImagePaths } from '../pictures/imageIndex';
import { hashPoster } from '../pictures/manifest';
import { readPosters } from '../pictures/poster';
import type { bookingRulesSchema } from '../schemas/bookingRules';
import type { FeeRules } from '../schemas/feeRules';
import type { Guide, GuideCampground } from '../schemas/guide';
import { createTemporaryDirectory, writeJsonFiles } from './directories';

/** The id of Example Mesa, the fictional park of all fixtures. */
export const PARK_ID = 'exme';

export const HIKE: Guide['hikes'][number] = {
    id: 'exme-rim-trail',
    name: 'Rim Trail',
    distanceMi: 2.5,
    route: 'loop',
    difficulty: 'easy',
    isPermitRequired: false,
    summary: 'A level walk along the rim.',
    sourceUrl: 'https://example.com/rim',
    evidence: 'official',
};

export const CAMPGROUND: GuideCampground = {
    id: 'exme-juniper-campground',
    name: 'Juniper',
    kind: 'developed',
    officialId: 'CAMP-1',
    season: 'All year',
    reservable: false,
};

export const GUIDE: Guide = {
    id: PARK_ID,
    summary: 'A flat-topped mountain.',
    bestMonths: [5, 6],
    bestMonthsReason: 'Spring is mild.',
    activities: ['hiking'],
    hikes: [HIKE],
    drives: [],
    campgrounds: [CAMPGROUND],
    familyActivities: [
        { kind: 'ranger', text: 'Meet a ranger' },
        { kind: 'walk', text: 'Walk the rim' },
        { kind: 'stars', text: 'Watch the stars' },
        { kind: 'wildlife', text: 'Look for lizards' },
    ],
    emptySections: { drives: 'The park has no roads.' },
    reservation: {
        status: 'not_required',
        year: 2026,
        details: 'No reservation is needed.',
        rules: [],
        otherPermits: [],
        outlook: { year: 2027, status: 'not_announced' },
        evidence: 'secondary',
    },
    gettingThere: 'Walk from town.',
    practicalTips: ['Bring water.', 'Bring a hat.'],
    visitorCenter: 'Mesa Visitor Center',
    stampLocations: ['Mesa Visitor Center'],
};

export const BOOKING_RULE: v.InferInput<typeof bookingRulesSchema>[number] = {
    id: 'exme-juniper-campground',
    parkId: PARK_ID,
    name: 'Juniper Campground',
    type: 'campground',
    url: 'https://example.com/book',
    releases: [{ id: 'rolling', kind: 'rolling', monthsAhead: 6, time: '10:00', timeZone: 'UTC' }],
    needsRecheck: false,
    evidence: 'official',
    checkedOn: '2026-12-01',
    officialUrl: 'https://example.com/camping',
    provenance: { sourceYear: 2026, sourceUrls: ['https://example.com/camping'] },
};

export const FEE_RULES: FeeRules = {
    national: {
        residentPassUsd: 80,
        nonresidentPassUsd: 250,
        nonresidentFeeUsd: 100,
        nonresidentFeeStartDate: '2026-01-01',
        freeUnderAge: 16,
        passAdultCount: 4,
        feeFreeDates: [],
        checkedOn: '2026-11-01',
        officialUrl: 'https://example.com/passes',
    },
    defaultValidDays: 7,
    parks: {},
};

const MONTHLY_VALUES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const OFFICIAL_RECORDS = {
    registry: {
        agencyCode: PARK_ID,
        name: 'Example Mesa',
        fullName: 'Example Mesa National Park',
        states: ['UT'],
        lat: 39,
        lon: -111,
        timeZone: 'America/Denver',
        established: 1950,
    },
    contacts: { officialUrl: 'https://example.com/exme', phone: '+14355550100' },
    gateways: 1234,
    fees: { rates: [{ kind: 'vehicle', usd: 30 }] },
    campgrounds: [{ id: 'CAMP-1', name: 'Juniper Campground', sites: 40 }],
    annualVisitors: { year: 2025, visits: 78 },
    monthlyVisitors: MONTHLY_VALUES,
    climate: {
        stationName: 'Mesa',
        elevationFt: 5000,
        period: '1991-2020',
        highF: MONTHLY_VALUES,
        lowF: MONTHLY_VALUES,
        precipitationIn: MONTHLY_VALUES,
    },
};

export function createSolidSvg(width: number, height: number, color: string): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
        <rect width="${width}" height="${height}" fill="${color}"/>
    </svg>`;
}

export function writeDataSet(rootDirectory: string, dataSetName: string, records: object): void {
    writeJsonFiles(rootDirectory, {
        [getOfficialPath(dataSetName)]: { source: 'Fixture', retrievedOn: '2026-10-01', records },
    });
}

export function writeGuide(rootDirectory: string, overrides: Partial<Guide>): void {
    writeJsonFiles(rootDirectory, { [getGuidePath(PARK_ID)]: { ...GUIDE, ...overrides } });
}

/** Writes a poster with a matching manifest entry and empty image files. */
function writeRenderedPoster(rootDirectory: string): void {
    writeFiles(rootDirectory, {
        [getPosterPath(PARK_ID, 'svg')]: createSolidSvg(1200, 900, '#336699'),
        ...Object.fromEntries(Object.values(getImagePaths(PARK_ID)).map((path) => [path, ''])),
    });
    writeJsonFiles(rootDirectory, {
        [getPosterPath(PARK_ID, 'json')]: {
            subject: 'The mesa',
            altText: 'A mesa at noon.',
            focalPoint: { x: 0.5, y: 0.5 },
            ringColor: 'rust',
        },
    });
    const [sourceHash] = readPosters(rootDirectory).map(hashPoster);
    writeJsonFiles(rootDirectory, {
        [IMAGE_MANIFEST_PATH]: { [PARK_ID]: { sourceHash, placeholderColor: '#336699' } },
    });
}

/** Creates a project root with valid content for one park, and returns its path. */
export function createProject(guideOverrides: Partial<Guide> = {}): string {
    const rootDirectory = createTemporaryDirectory();
    for (const [dataSetName, record] of Object.entries(OFFICIAL_RECORDS)) {
        writeDataSet(rootDirectory, dataSetName, { [PARK_ID]: record });
    }
    writeJsonFiles(rootDirectory, {
        [BOOKING_RULES_PATH]: [BOOKING_RULE],
        [CORRECTIONS_PATH]: {},
        [FEE_RULES_PATH]: FEE_RULES,
    });
    writeGuide(rootDirectory, guideOverrides);
    writeRenderedPoster(rootDirectory);
    return rootDirectory;
}

export function buildProjectParks(rootDirectory: string): Park[] {
    return buildParks(rootDirectory, [PARK_ID], readReferenceData(rootDirectory));
}
