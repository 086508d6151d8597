import type { BookingRule } from '../../src/domain/bookingRule';
import type { Evidence, Park } from '../../src/domain/park';
import { assertNoProblems } from '../common/ContentError';
import { findStaleFiles, formatJson, writeFiles } from '../common/files';
import { CATALOG_DIRECTORY } from '../common/paths';
import { buildMap } from '../map/buildMap';
import { findUnrenderedParkIds } from '../pictures/manifest';
import { readPosters } from '../pictures/poster';
import { buildProse } from '../translations/buildProse';
import { collectParkTexts, TARGET_LANGUAGES } from '../translations/translationFiles';
import { buildParks } from './buildParks';
import { getContentDate, readReferenceData } from './referenceData';
import { countByEvidence, formatStatistics } from './statistics';

interface Catalog {
    /** File contents keyed by their path from the project root. */
    files: Record<string, string>;
    statistics: string[];
    warnings: string[];
}

/** The format of meta.json. */
interface CatalogMeta {
    contentVersion: string;
    contentDate: string;
    hikeCounts: Record<Evidence, number>;
    driveCounts: Record<Evidence, number>;
    bookingRuleCounts: Record<Evidence, number>;
    entryStatusCounts: Record<Evidence, number>;
}

function buildMeta(parks: Park[], bookingRules: BookingRule[], contentDate: string): CatalogMeta {
    const [year, month] = contentDate.split('-');
    return {
        contentVersion: `${year}.${month}`,
        contentDate,
        hikeCounts: countByEvidence(parks.flatMap((park) => park.hikes)),
        driveCounts: countByEvidence(parks.flatMap((park) => park.drives)),
        bookingRuleCounts: countByEvidence(bookingRules),
        entryStatusCounts: countByEvidence(parks.map((park) => park.reservation)),
    };
}

/** Builds the catalog in memory. The result depends only on the files under `rootDirectory`. */
export function buildCatalog(rootDirectory: string): Catalog {
    const data = readReferenceData(rootDirectory);
    const parks = buildParks(rootDirectory, Object.keys(data.official.registry.records), data);
    const parkTexts = collectParkTexts(parks, data.bookingRules);
    const proseTables = TARGET_LANGUAGES.map((language) =>
        buildProse(rootDirectory, language, parkTexts),
    );

    const files: Record<string, string> = {
        [`${CATALOG_DIRECTORY}/parks.json`]: formatJson(parks),
        [`${CATALOG_DIRECTORY}/bookingRules.json`]: formatJson(data.bookingRules),
        [`${CATALOG_DIRECTORY}/feeRules.json`]: formatJson(data.feeRules.national),
        [`${CATALOG_DIRECTORY}/meta.json`]: formatJson(
            buildMeta(parks, data.bookingRules, getContentDate(data)),
        ),
        [`${CATALOG_DIRECTORY}/map.json`]: formatJson(buildMap(parks)),
    };
    for (const { language, texts } of proseTables) {
        files[`${CATALOG_DIRECTORY}/prose/${language}.json`] = formatJson(texts);
    }
    return {
        files,
        statistics: formatStatistics(parks, data.bookingRules, proseTables),
        warnings: proseTables.flatMap(({ language, staleTextIds }) =>
            staleTextIds.map((textId) => `Omitted the stale ${language} translation of ${textId}`),
        ),
    };
}

/** Writes the catalog. Invalid content throws before any file is written. */
export function writeCatalog(rootDirectory: string): Catalog {
    const catalog = buildCatalog(rootDirectory);
    writeFiles(rootDirectory, catalog.files);
    return catalog;
}

/** Throws a `ContentError` if a catalog file or a park's images differ from their sources. */
export function checkCatalog(rootDirectory: string): Catalog {
    const catalog = buildCatalog(rootDirectory);
    assertNoProblems([
        ...findUnrenderedParkIds(rootDirectory, readPosters(rootDirectory)).map(
            (parkId) => `The images of ${parkId} are stale; run \`npm run content:images\``,
        ),
        ...findStaleFiles(rootDirectory, catalog.files).map(
            (filePath) => `${filePath} is stale; run \`npm run content:build\``,
        ),
    ]);
    return catalog;
}
