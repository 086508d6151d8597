import * as v from 'valibot';

import { ENTRY_MODES, type EntryMode } from '../../src/domain/fees';
import { groupBy, mapValues } from '../common/collections';
import { readJson } from '../common/files';
import { SNAPSHOT_PATHS } from '../common/paths';
import type { Contact, OfficialCampground, OfficialFees } from '../schemas/official';
import { httpsUrlSchema, numericStringSchema, textSchema } from '../schemas/primitives';

// Titles match exactly: `entranceFees` also lists commercial rates, timed entry and tram tickets.
const ENTRY_FEE_TITLES: Record<EntryMode, string> = {
    vehicle: 'Entrance - Private Vehicle',
    motorcycle: 'Entrance - Motorcycle',
    person: 'Entrance - Per Person',
};
const NONRESIDENT_FEE_TITLE = 'Nonresident';
const ANNUAL_PASS_TITLE = 'Annual Entrance - Park';

const feeRowSchema = v.object({ title: v.string(), cost: numericStringSchema });
type FeeRow = v.InferOutput<typeof feeRowSchema>;

const npsParkSchema = v.object({
    parkCode: textSchema,
    url: httpsUrlSchema,
    contacts: v.object({
        phoneNumbers: v.array(v.object({ phoneNumber: v.string(), type: v.string() })),
    }),
    entranceFees: v.array(feeRowSchema),
    entrancePasses: v.array(feeRowSchema),
});
type NpsPark = v.InferOutput<typeof npsParkSchema>;

const npsCampgroundSchema = v.object({
    id: textSchema,
    parkCode: textSchema,
    name: v.pipe(textSchema, v.trim()),
    campsites: v.object({ totalSites: numericStringSchema }),
});

function readNpsParks(snapshotDirectory: string): Record<string, NpsPark> {
    const schema = v.object({ data: v.array(npsParkSchema) });
    const { data } = readJson(snapshotDirectory, SNAPSHOT_PATHS.parks, schema);
    return Object.fromEntries(data.map((park) => [park.parkCode, park]));
}

/** Returns the first voice number in E.164. A labelled one, such as an emergency line, is skipped. */
function findPhoneNumber(park: NpsPark): string | undefined {
    return park.contacts.phoneNumbers
        .filter(({ type }) => type === 'Voice')
        .map(({ phoneNumber }) => `+1${phoneNumber.replace(/\W/g, '')}`)
        .find((phoneNumber) => /^\+1\d{10}$/.test(phoneNumber));
}

/** Returns the distinct nonzero prices listed under `title`, highest first. */
function findPrices(rows: FeeRow[], title: string): number[] {
    const prices = rows.filter((row) => row.title === title && row.cost > 0).map((row) => row.cost);
    return [...new Set(prices)].sort((first, second) => second - first);
}

/** Returns each park's website and phone number, keyed by agency code. */
export function importContacts(snapshotDirectory: string): Record<string, Contact> {
    return mapValues(readNpsParks(snapshotDirectory), (park) => ({
        officialUrl: park.url,
        phone: findPhoneNumber(park),
    }));
}

/** Returns the prices that private visitors pay, keyed by agency code. */
export function importFees(snapshotDirectory: string): Record<string, OfficialFees> {
    return mapValues(readNpsParks(snapshotDirectory), ({ entranceFees, entrancePasses }) => ({
        rates: ENTRY_MODES.flatMap((kind) =>
            findPrices(entranceFees, ENTRY_FEE_TITLES[kind]).map((usd) => ({ kind, usd })),
        ),
        annualPassUsd: findPrices(entrancePasses, ANNUAL_PASS_TITLE)[0],
        nonresidentFeeUsd: findPrices(entranceFees, NONRESIDENT_FEE_TITLE)[0],
    }));
}

/** Returns the site counts, keyed by agency code. A guide selects the records that it shows. */
export function importCampgrounds(snapshotDirectory: string): Record<string, OfficialCampground[]> {
    const schema = v.object({ data: v.array(npsCampgroundSchema) });
    const { data } = readJson(snapshotDirectory, SNAPSHOT_PATHS.campgrounds, schema);
    data.sort((first, second) => first.name.localeCompare(second.name, 'en'));
    const campgroundsByPark = groupBy(data, (campground) => campground.parkCode);
    return mapValues(campgroundsByPark, (campgrounds) =>
        campgrounds.map(({ id, name, campsites }) => ({
            id,
            name,
            // The API reports an unknown count as 0.
            sites: campsites.totalSites > 0 ? campsites.totalSites : null,
        })),
    );
}
