import { rmSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { readText, writeFiles } from '../common/files';
import { createProject, createSolidSvg } from '../testing/fixtures';
import { BRAND_IMAGES } from './brandImages';
import { getImagePaths } from './imageIndex';
import { readImageManifest } from './manifest';
import { getSquareCrop } from './parkImages';
import { renderImages } from './renderImages';

const POSTER_PATH = 'content/illustrations/exme.svg';

let rootDirectory: string;

beforeEach(() => {
    rootDirectory = createProject();
    rmSync(path.join(rootDirectory, 'assets'), { recursive: true });
    for (const { name } of BRAND_IMAGES) {
        writeFiles(rootDirectory, { [`content/brand/${name}.svg`]: createSolidSvg(8, 8, 'teal') });
    }
});

test('renders each variant at its size', async () => {
    await renderImages(rootDirectory, []);

    const sizes: Record<string, string> = {};
    for (const [variant, imagePath] of Object.entries(getImagePaths('exme'))) {
        const { width, height } = await sharp(path.join(rootDirectory, imagePath)).metadata();
        sizes[variant] = `${width}x${height}`;
    }
    expect(sizes).toEqual({
        hero: '1200x900',
        card: '560x420',
        thumbnail: '240x240',
        badge: '288x288',
        badgeLarge: '640x640',
        badgeGreyed: '288x288',
        badgeGreyedDark: '288x288',
    });
});

test('skips a park whose poster is unchanged', async () => {
    await renderImages(rootDirectory, []);

    expect(await renderImages(rootDirectory, [])).toMatchObject({ renderedParkIds: [] });
});

test('renders an unchanged park on request', async () => {
    await renderImages(rootDirectory, []);

    expect(await renderImages(rootDirectory, ['exme'])).toMatchObject({
        renderedParkIds: ['exme'],
    });
});

test('updates the placeholder color when the poster changes', async () => {
    await renderImages(rootDirectory, []);
    writeFiles(rootDirectory, { [POSTER_PATH]: createSolidSvg(1200, 900, '#AA5500') });

    await renderImages(rootDirectory, []);

    expect(readImageManifest(rootDirectory).exme?.placeholderColor).toBe('#AA5500');
});

test('renders the app icon without an alpha channel', async () => {
    await renderImages(rootDirectory, []);

    const { hasAlpha } = await sharp(path.join(rootDirectory, 'assets/icon.png')).metadata();
    expect(hasAlpha).toBe(false);
});

test('writes lazy requires to the image index', async () => {
    await renderImages(rootDirectory, []);

    expect(readText(rootDirectory, 'src/catalog/data/images.ts')).toContain(
        "hero: () => require('../../../assets/parks/exme-hero.webp'),",
    );
});

test('rejects a missing poster', async () => {
    rmSync(path.join(rootDirectory, POSTER_PATH));

    await expect(renderImages(rootDirectory, [])).rejects.toThrow(`${POSTER_PATH}: file not found`);
});

test('rejects a poster with another view box', async () => {
    writeFiles(rootDirectory, { [POSTER_PATH]: createSolidSvg(900, 900, 'red') });

    await expect(renderImages(rootDirectory, [])).rejects.toThrow('Expected viewBox');
});

test('keeps the square crop inside the poster', () => {
    expect(getSquareCrop({ x: 1, y: 0 })).toEqual({ left: 400, top: 0, width: 800, height: 800 });
});
