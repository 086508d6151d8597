import path from 'node:path';

import sharp from 'sharp';

import { getImagePaths } from './imageIndex';
import { encodeWebp } from './parkImages';
import type { Poster } from './poster';
import { createPngDataUrl, createSvg, encodeText, measureText, renderSvg } from './svg';

export const POSTER_SHEET_PATH = 'docs/images/posters.webp';

const COLUMN_COUNT = 7;
const PICTURE_WIDTH = 320;
const PICTURE_HEIGHT = 240;
const LABEL_HEIGHT = 52;
const GAP = 24;
const COLUMN_WIDTH = PICTURE_WIDTH + GAP;
const ROW_HEIGHT = PICTURE_HEIGHT + LABEL_HEIGHT + GAP;

function createLabel(text: string, y: number, maxFontSize: number, color: string): string {
    const fontSize = Math.min(maxFontSize, PICTURE_WIDTH / measureText(text, 0));
    return `<text y="${y}" font-size="${fontSize}" fill="${color}">${encodeText(text)}</text>`;
}

async function createCell(rootDirectory: string, poster: Poster, index: number): Promise<string> {
    const cardPath = path.join(rootDirectory, getImagePaths(poster.parkId).card);
    const picture = await sharp(cardPath).resize(PICTURE_WIDTH).png().toBuffer();
    const x = GAP + (index % COLUMN_COUNT) * COLUMN_WIDTH;
    const y = GAP + Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT;
    return `
        <g transform="translate(${x} ${y})">
            <image href="${createPngDataUrl(picture)}" clip-path="url(#corners)"
                width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}"/>
            ${createLabel(poster.name, PICTURE_HEIGHT + 26, 21, '#12242B')}
            ${createLabel(poster.subject, PICTURE_HEIGHT + 47, 15, '#4E636A')}
        </g>`;
}

/** Renders a labelled grid of the parks' card pictures, sorted by park name. */
export async function renderPosterSheet(rootDirectory: string, posters: Poster[]): Promise<Buffer> {
    const sortedPosters = [...posters].sort((first, second) =>
        first.name.localeCompare(second.name, 'en'),
    );
    const cells = await Promise.all(
        sortedPosters.map((poster, index) => createCell(rootDirectory, poster, index)),
    );
    const width = GAP + COLUMN_COUNT * COLUMN_WIDTH;
    const height = GAP + Math.ceil(posters.length / COLUMN_COUNT) * ROW_HEIGHT;
    const body = `
        <clipPath id="corners">
            <rect width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}" rx="12"/>
        </clipPath>
        <rect width="${width}" height="${height}" fill="#E4ECEA"/>
        ${cells.join('')}`;
    return encodeWebp(await renderSvg(createSvg(width, height, body), width), width);
}
