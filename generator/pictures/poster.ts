import { ContentError, mapCollectingProblems } from '../common/ContentError';
import { readJson, readText } from '../common/files';
import { readRegistry } from '../common/official';
import { getPosterPath } from '../common/paths';
import type { RegistryEntry } from '../schemas/official';
import { type PosterMetadata, posterMetadataSchema } from '../schemas/poster';
import { getBadgeCaption } from './badgeCaption';

export const POSTER_WIDTH = 1200;
export const POSTER_HEIGHT = 900;

/** Every input of a park's pictures and badges. */
export interface Poster extends Pick<PosterMetadata, 'subject' | 'focalPoint' | 'ringColor'> {
    parkId: string;
    name: string;
    caption: string;
    svg: string;
}

export function readPosterMetadata(rootDirectory: string, parkId: string): PosterMetadata {
    return readJson(rootDirectory, getPosterPath(parkId, 'json'), posterMetadataSchema);
}

function readPoster(rootDirectory: string, parkId: string, entry: RegistryEntry): Poster {
    const svgPath = getPosterPath(parkId, 'svg');
    const svg = readText(rootDirectory, svgPath);
    const viewBoxAttribute = `viewBox="0 0 ${POSTER_WIDTH} ${POSTER_HEIGHT}"`;
    if (!svg.includes(viewBoxAttribute)) {
        throw new ContentError([`${svgPath}: Expected ${viewBoxAttribute}`]);
    }
    const { subject, focalPoint, ringColor } = readPosterMetadata(rootDirectory, parkId);
    const caption = getBadgeCaption(entry.states);
    return { parkId, name: entry.name, caption, subject, focalPoint, ringColor, svg };
}

/** Reads the poster of every park in the registry. A missing poster is a `ContentError`. */
export function readPosters(rootDirectory: string): Poster[] {
    return mapCollectingProblems(Object.entries(readRegistry(rootDirectory)), ([parkId, entry]) =>
        readPoster(rootDirectory, parkId, entry),
    );
}
