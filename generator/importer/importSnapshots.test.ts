import { type FileMap, formatJson, hasFile, readText, writeFiles } from '../common/files';
import { getOfficialPath, SNAPSHOT_PATHS } from '../common/paths';
import { createTemporaryDirectory } from '../testing/directories';
import { createProject } from '../testing/fixtures';
import { importSnapshots } from './importSnapshots';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function createSnapshot(files: FileMap): string {
    const snapshotDirectory = createTemporaryDirectory();
    writeFiles(snapshotDirectory, files);
    return snapshotDirectory;
}

function createParksFile(overrides: object = {}): FileMap {
    const park = {
        parkCode: 'exme',
        url: 'https://example.com/exme',
        contacts: { phoneNumbers: [] },
        entranceFees: [],
        entrancePasses: [],
        ...overrides,
    };
    return { [SNAPSHOT_PATHS.parks]: formatJson({ data: [park] }) };
}

function importRecords(dataSetName: string, files: FileMap): Record<string, unknown> {
    const rootDirectory = createTemporaryDirectory();
    importSnapshots(rootDirectory, createSnapshot(files));
    return JSON.parse(readText(rootDirectory, getOfficialPath(dataSetName))).records;
}

test('keeps a data set that the snapshot lacks', () => {
    const rootDirectory = createProject();
    const previousText = readText(rootDirectory, getOfficialPath('climate'));

    importSnapshots(rootDirectory, createSnapshot(createParksFile()));

    expect(readText(rootDirectory, getOfficialPath('climate'))).toBe(previousText);
});

test('keeps the date of a data set whose figures are unchanged', () => {
    const rootDirectory = createTemporaryDirectory();
    const snapshotDirectory = createSnapshot(createParksFile());
    importSnapshots(rootDirectory, snapshotDirectory, '2026-03-01');

    importSnapshots(rootDirectory, snapshotDirectory, '2026-04-01');

    expect(readText(rootDirectory, getOfficialPath('fees'))).toContain('"2026-03-01"');
});

test('writes nothing when one input is invalid', () => {
    const rootDirectory = createTemporaryDirectory();
    const snapshotDirectory = createSnapshot({
        ...createParksFile(),
        [SNAPSHOT_PATHS.annualVisits]: 'park_id,year,recreation_visits\nexme,2025,many',
    });

    expect(() => importSnapshots(rootDirectory, snapshotDirectory)).toThrow('0.recreation_visits');
    expect(hasFile(rootDirectory, 'content')).toBe(false);
});

test('rejects a directory without data sets', () => {
    expect(() => importRecords('fees', {})).toThrow('No data set found');
});

test('imports only the fee titles of private entry', () => {
    const entranceFees = [
        { title: 'Commercial Entrance - Per Person', cost: '25.00' },
        { title: 'Timed Entry Reservation - Location', cost: '19.00' },
        { title: 'Entrance - Per Person', cost: '15.00', description: 'Source prose.' },
    ];

    expect(importRecords('fees', createParksFile({ entranceFees }))).toEqual({
        exme: { rates: [{ kind: 'person', usd: 15 }] },
    });
});

test('imports each distinct price of a repeated fee title', () => {
    const entranceFees = ['10.00', '15.00', '15.00'].map((cost) => ({
        title: 'Entrance - Per Person',
        cost,
    }));

    expect(importRecords('fees', createParksFile({ entranceFees }))).toMatchObject({
        exme: { rates: [{ usd: 15 }, { usd: 10 }] },
    });
});

test('skips fax and emergency numbers', () => {
    const phoneNumbers = [
        { type: 'Fax', phoneNumber: '4355550101' },
        { type: 'Voice', phoneNumber: 'Emergency: 435-555-0102' },
        { type: 'Voice', phoneNumber: '(435) 555-0103' },
    ];

    expect(
        importRecords('contacts', createParksFile({ contacts: { phoneNumbers } })),
    ).toMatchObject({ exme: { phone: '+14355550103' } });
});

test('imports a site count of 0 as unknown', () => {
    const data = [{ id: 'A', parkCode: 'exme', name: 'Juniper', campsites: { totalSites: '0' } }];

    expect(
        importRecords('campgrounds', { [SNAPSHOT_PATHS.campgrounds]: formatJson({ data }) }),
    ).toEqual({ exme: [{ id: 'A', name: 'Juniper', sites: null }] });
});

test('uses the visitor center only where parks share a coordinate', () => {
    const csv = [
        'park_id,nps_api_code,name,short_name,states,designated_on,time_zone,nps_latitude,nps_longitude,visitor_center_latitude,visitor_center_longitude',
        'east,twin,East Park,East,UT,1950-01-01,UTC,39,-111,39.1,-110',
        'west,twin,West Park,West,UT,1950-01-01,UTC,39,-111,39.2,-112',
        'solo,solo,Solo Park,Solo,UT,1950-01-01,UTC,40,-113,40.1,-114',
    ].join('\n');

    expect(importRecords('registry', { [SNAPSHOT_PATHS.registry]: csv })).toMatchObject({
        east: { lat: 39.1, lon: -110 },
        west: { lat: 39.2, lon: -112 },
        solo: { lat: 40, lon: -113 },
    });
});

test('imports the visits of the latest year', () => {
    const csv = 'park_id,year,recreation_visits\nexme,2025,300\nexme,2024,900';

    expect(importRecords('annualVisitors', { [SNAPSHOT_PATHS.annualVisits]: csv })).toEqual({
        exme: { year: 2025, visits: 300 },
    });
});

test('computes monthly medians over the latest five years other than 2020', () => {
    const visitsByYear = { 2017: 999, 2018: 50, 2019: 40, 2020: 0, 2021: 30, 2022: 20, 2023: 0 };
    const rows = Object.entries(visitsByYear).flatMap(([year, visits]) =>
        MONTHS.map((month) => `exme,${year},${month},${visits}`),
    );
    const csv = ['park_id,year,month,recreation_visits', ...rows].join('\n');

    expect(importRecords('monthlyVisitors', { [SNAPSHOT_PATHS.monthlyVisits]: csv })).toEqual({
        exme: MONTHS.map(() => 30),
    });
});

describe('climate', () => {
    const header = 'park_id,month,mean_high_f,mean_low_f,precipitation_in';
    const files = {
        [SNAPSHOT_PATHS.stations]:
            'park_id,station_name,elevation_m,temperature_period\nexme,MESA NP RS 3 SSE,304.8,1991-2020',
        [SNAPSHOT_PATHS.normals]: [
            header,
            ...MONTHS.map((month) => `exme,${month},${month},-5,1.5`),
        ].join('\n'),
        [SNAPSHOT_PATHS.reanalysis]: [
            `${header},elevation_m,period`,
            ...MONTHS.map((month) => `isle,${month},${month},-5,1.5,0,2015-2024`),
        ].join('\n'),
    };

    test('imports station normals with a readable name and the elevation in feet', () => {
        expect(importRecords('climate', files).exme).toMatchObject({
            stationName: 'Mesa Ranger Station',
            elevationFt: 1000,
            highF: MONTHS,
        });
    });

    test('imports the reanalysis of a park without a station', () => {
        expect(importRecords('climate', files).isle).toMatchObject({
            stationName: null,
            period: '2015-2024',
            highF: MONTHS,
        });
    });
});
