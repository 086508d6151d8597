import * as v from 'valibot';

import { hasFile, readJson } from '../common/files';
import { hashText } from '../common/hash';
import { IMAGE_MANIFEST_PATH } from '../common/paths';
import { getImagePaths } from './imageIndex';
import type { Poster } from './poster';

const manifestSchema = v.record(
    v.string(),
    v.strictObject({ sourceHash: v.string(), placeholderColor: v.pipe(v.string(), v.hexColor()) }),
);

/** The result of each park's latest render, keyed by park id. */
export type ImageManifest = v.InferOutput<typeof manifestSchema>;

export function readImageManifest(rootDirectory: string): ImageManifest {
    return hasFile(rootDirectory, IMAGE_MANIFEST_PATH)
        ? readJson(rootDirectory, IMAGE_MANIFEST_PATH, manifestSchema)
        : {};
}

export function hashPoster(poster: Poster): string {
    return hashText(JSON.stringify(poster));
}

/** Returns the ids of the parks whose poster changed since its render, or that lack an image. */
export function findUnrenderedParkIds(rootDirectory: string, posters: Poster[]): string[] {
    const manifest = readImageManifest(rootDirectory);
    const isRendered = (poster: Poster): boolean =>
        manifest[poster.parkId]?.sourceHash === hashPoster(poster) &&
        Object.values(getImagePaths(poster.parkId)).every((imagePath) =>
            hasFile(rootDirectory, imagePath),
        );
    return posters.filter((poster) => !isRendered(poster)).map((poster) => poster.parkId);
}
