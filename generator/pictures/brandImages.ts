import sharp from 'sharp';

import { type FileMap, readText } from '../common/files';
import { encodeWebp } from './parkImages';
import { renderSvg } from './svg';

interface BrandImage {
    name: string;
    width: number;
    format: 'png' | 'webp';
    isOpaque?: boolean;
}

export const BRAND_IMAGES: BrandImage[] = [
    // The App Store rejects an icon that has an alpha channel.
    { name: 'icon', width: 1024, format: 'png', isOpaque: true },
    { name: 'adaptive-icon', width: 1024, format: 'png' },
    { name: 'monochrome-icon', width: 1024, format: 'png' },
    { name: 'notification-icon', width: 96, format: 'png' },
    { name: 'splash-light', width: 1024, format: 'png' },
    { name: 'splash-dark', width: 1024, format: 'png' },
    { name: 'empty-state-light', width: 504, format: 'webp' },
    { name: 'empty-state-dark', width: 504, format: 'webp' },
];

function encodeImage(png: Buffer, { width, format, isOpaque }: BrandImage): Promise<Buffer> {
    if (format === 'webp') {
        return encodeWebp(png, width);
    }
    const image = isOpaque ? sharp(png).removeAlpha() : sharp(png);
    return image.png({ compressionLevel: 9 }).toBuffer();
}

/** Renders the icons, splash screens and empty-state pictures from content/brand. */
export async function renderBrandImages(rootDirectory: string): Promise<FileMap> {
    const files: FileMap = {};
    for (const image of BRAND_IMAGES) {
        const svg = readText(rootDirectory, `content/brand/${image.name}.svg`);
        const png = await renderSvg(svg, image.width);
        files[`assets/${image.name}.${image.format}`] = await encodeImage(png, image);
    }
    return files;
}
