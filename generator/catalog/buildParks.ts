import type { Campground, Park, ParkPicture } from '../../src/domain/park';
import { ContentError, mapCollectingProblems } from '../common/ContentError';
import { IMAGE_MANIFEST_PATH } from '../common/paths';
import { type ImageManifest, readImageManifest } from '../pictures/manifest';
import { readPosterMetadata } from '../pictures/poster';
import type { Guide, GuideCampground } from '../schemas/guide';
import type { OfficialCampground } from '../schemas/official';
import { buildFees } from './buildFees';
import { readGuide } from './readGuide';
import { getContentDate, getOfficialRecord, type ReferenceData } from './referenceData';
import { parseSeasonRange } from './seasonRange';

function buildCampground(
    { officialId, sites, ...campground }: GuideCampground,
    officialCampgrounds: OfficialCampground[],
): Campground {
    const officialSites = officialCampgrounds.find(({ id }) => id === officialId)?.sites ?? null;
    return {
        ...campground,
        // An explicit `null` in the guide overrides a wrong official count.
        sites: sites === undefined ? officialSites : sites,
        seasonRange: parseSeasonRange(campground.season),
    };
}

function getReserveUrl(gatewayId: number | undefined, fullName: string): string {
    return gatewayId === undefined
        ? `https://www.recreation.gov/search?q=${encodeURIComponent(fullName)}`
        : `https://www.recreation.gov/camping/gateways/${gatewayId}`;
}

function readPicture(rootDirectory: string, parkId: string, manifest: ImageManifest): ParkPicture {
    const { altText, focalPoint } = readPosterMetadata(rootDirectory, parkId);
    const placeholderColor = manifest[parkId]?.placeholderColor;
    if (placeholderColor === undefined) {
        throw new ContentError([
            `${IMAGE_MANIFEST_PATH}: ${parkId}: Missing entry; run \`npm run content:images\``,
        ]);
    }
    return { altText, focalPoint, placeholderColor };
}

function buildPark(guide: Guide, picture: ParkPicture, data: ReferenceData): Park {
    const { official } = data;
    const { id, campgrounds, familyActivities, ...guideFields } = guide;
    const { agencyCode, ...registryFields } = getOfficialRecord(official.registry, 'registry', id);
    const contact = getOfficialRecord(official.contacts, 'contacts', agencyCode);
    const officialFees = getOfficialRecord(official.fees, 'fees', agencyCode);
    const visitors = getOfficialRecord(official.annualVisitors, 'annualVisitors', id);
    const officialCampgrounds = official.campgrounds.records[agencyCode] ?? [];
    const correction = data.corrections[id];

    return {
        id,
        ...registryFields,
        ...correction?.coordinate,
        annualVisitors: visitors.visits,
        visitorYear: visitors.year,
        monthlyVisitors: getOfficialRecord(official.monthlyVisitors, 'monthlyVisitors', id),
        climate: getOfficialRecord(official.climate, 'climate', id),
        ...guideFields,
        ...buildFees(agencyCode, officialFees, data.feeRules),
        campgrounds: campgrounds.map((entry) => buildCampground(entry, officialCampgrounds)),
        familyActivities: familyActivities.map((activity) => activity.text),
        familyActivityKinds: familyActivities.map((activity) => activity.kind),
        reserveUrl: getReserveUrl(official.gateways.records[agencyCode], registryFields.fullName),
        officialUrl: contact.officialUrl,
        phone: correction?.phone ?? contact.phone,
        picture,
        contentDate: getContentDate(data),
    };
}

/** Returns the parks in `parkIds`, sorted by name. */
export function buildParks(rootDirectory: string, parkIds: string[], data: ReferenceData): Park[] {
    const manifest = readImageManifest(rootDirectory);
    const parks = mapCollectingProblems(parkIds, (parkId) => {
        const guide = readGuide(rootDirectory, parkId, data);
        return buildPark(guide, readPicture(rootDirectory, parkId, manifest), data);
    });
    return parks.sort((first, second) => first.name.localeCompare(second.name, 'en'));
}
