import sharp, { type Region } from 'sharp';

import type { FileMap } from '../common/files';
import {
    type BadgeStyle,
    getEarnedStyle,
    GREYED_DARK_STYLE,
    GREYED_LIGHT_STYLE,
    renderBadge,
} from './badge';
import { getImagePaths } from './imageIndex';
import { type Poster, POSTER_HEIGHT, POSTER_WIDTH } from './poster';
import { renderSvg } from './svg';

const CARD_WIDTH = 560;
const THUMBNAIL_SIZE = 240;
const BADGE_SIZE = 288;
const LARGE_BADGE_SIZE = 640;
const CROP_SIZE = 800;

export function encodeWebp(image: Buffer, width: number): Promise<Buffer> {
    return sharp(image).resize(width).webp({ quality: 76, smartSubsample: true }).toBuffer();
}

/** Returns the square that is centered as near to `focalPoint` as the poster's bounds allow. */
export function getSquareCrop(focalPoint: Poster['focalPoint']): Region {
    const getOffset = (fraction: number, length: number): number =>
        Math.min(Math.max(Math.round(fraction * length - CROP_SIZE / 2), 0), length - CROP_SIZE);
    return {
        left: getOffset(focalPoint.x, POSTER_WIDTH),
        top: getOffset(focalPoint.y, POSTER_HEIGHT),
        width: CROP_SIZE,
        height: CROP_SIZE,
    };
}

async function getMeanColor(image: Buffer): Promise<string> {
    const { channels } = await sharp(image).stats();
    const rgb = channels.slice(0, 3).map((channel) => Math.round(channel.mean));
    return `#${Buffer.from(rgb).toString('hex').toUpperCase()}`;
}

/** Renders every picture and badge of one park. */
export async function renderParkImages(
    poster: Poster,
): Promise<{ files: FileMap; placeholderColor: string }> {
    const picture = await renderSvg(poster.svg, POSTER_WIDTH);
    const squarePicture = await sharp(picture).extract(getSquareCrop(poster.focalPoint)).toBuffer();
    const encodeBadge = async (style: BadgeStyle, size: number): Promise<Buffer> =>
        encodeWebp(await renderBadge(poster, squarePicture, style, size), size);

    const paths = getImagePaths(poster.parkId);
    const earnedStyle = getEarnedStyle(poster.ringColor);
    return {
        files: {
            [paths.hero]: await encodeWebp(picture, POSTER_WIDTH),
            [paths.card]: await encodeWebp(picture, CARD_WIDTH),
            [paths.thumbnail]: await encodeWebp(squarePicture, THUMBNAIL_SIZE),
            [paths.badge]: await encodeBadge(earnedStyle, BADGE_SIZE),
            [paths.badgeLarge]: await encodeBadge(earnedStyle, LARGE_BADGE_SIZE),
            [paths.badgeGreyed]: await encodeBadge(GREYED_LIGHT_STYLE, BADGE_SIZE),
            [paths.badgeGreyedDark]: await encodeBadge(GREYED_DARK_STYLE, BADGE_SIZE),
        },
        placeholderColor: await getMeanColor(picture),
    };
}
