import { statSync } from 'node:fs';
import path from 'node:path';

import { sumValues } from '../common/collections';
import { ContentError } from '../common/ContentError';
import { formatJson, writeFiles } from '../common/files';
import { IMAGE_MANIFEST_PATH } from '../common/paths';
import { renderBrandImages } from './brandImages';
import { createImageIndex, getImagePaths, IMAGE_INDEX_PATH } from './imageIndex';
import { findUnrenderedParkIds, hashPoster, readImageManifest } from './manifest';
import { renderParkImages } from './parkImages';
import { readPosters } from './poster';
import { POSTER_SHEET_PATH, renderPosterSheet } from './posterSheet';

const MAX_TOTAL_BYTES = 14_000_000;

interface RenderSummary {
    renderedParkIds: string[];
    /** The size of all pictures that the app bundles. */
    totalBytes: number;
}

/** Renders the brand images, the poster sheet, and each park that is stale or in `forcedParkIds`. */
export async function renderImages(
    rootDirectory: string,
    forcedParkIds: string[],
): Promise<RenderSummary> {
    const posters = readPosters(rootDirectory);
    const parkIds = posters.map((poster) => poster.parkId);
    const pendingIds = new Set([
        ...forcedParkIds,
        ...findUnrenderedParkIds(rootDirectory, posters),
    ]);
    const pendingPosters = posters.filter((poster) => pendingIds.has(poster.parkId));

    const manifest = readImageManifest(rootDirectory);
    await Promise.all(
        pendingPosters.map(async (poster) => {
            const { files, placeholderColor } = await renderParkImages(poster);
            writeFiles(rootDirectory, files);
            manifest[poster.parkId] = { sourceHash: hashPoster(poster), placeholderColor };
        }),
    );
    const sortedManifest = Object.fromEntries(parkIds.map((parkId) => [parkId, manifest[parkId]]));

    const brandFiles = await renderBrandImages(rootDirectory);
    writeFiles(rootDirectory, {
        ...brandFiles,
        [IMAGE_MANIFEST_PATH]: formatJson(sortedManifest),
        [IMAGE_INDEX_PATH]: createImageIndex(parkIds),
        [POSTER_SHEET_PATH]: await renderPosterSheet(rootDirectory, posters),
    });

    const imagePaths = [
        ...Object.keys(brandFiles),
        ...parkIds.flatMap((parkId) => Object.values(getImagePaths(parkId))),
    ];
    const totalBytes = sumValues(
        imagePaths.map((imagePath) => statSync(path.join(rootDirectory, imagePath)).size),
    );
    if (totalBytes > MAX_TOTAL_BYTES) {
        throw new ContentError([
            `Pictures total ${totalBytes} bytes; the limit is ${MAX_TOTAL_BYTES}`,
        ]);
    }
    return { renderedParkIds: [...pendingIds], totalBytes };
}
