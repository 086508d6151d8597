import { renderAsync, Resvg } from '@resvg/resvg-js';

// System fonts are disabled so that every machine renders the same lettering.
const FONT_OPTIONS = {
    loadSystemFonts: false,
    fontFiles: [
        require.resolve('@expo-google-fonts/national-park/800ExtraBold/NationalPark_800ExtraBold.ttf'),
    ],
};

/** Renders `svg` to a PNG that is `width` pixels wide. Text is set in National Park ExtraBold. */
export async function renderSvg(svg: string, width: number): Promise<Buffer> {
    const image = await renderAsync(svg, {
        fitTo: { mode: 'width', value: width },
        font: FONT_OPTIONS,
    });
    return image.asPng();
}

export function createSvg(width: number, height: number, body: string): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

export function createPngDataUrl(png: Buffer): string {
    return `data:image/png;base64,${png.toString('base64')}`;
}

/** Escapes `text` for XML, and replaces the ʻokina, which the font lacks, with a homoglyph. */
export function encodeText(text: string): string {
    return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\u02BB', '\u2018');
}

/** Returns the width of `text` in em. */
export function measureText(text: string, letterSpacingEm: number): number {
    const fontSize = 100;
    const element = `<text font-size="${fontSize}" letter-spacing="${letterSpacingEm * fontSize}">${encodeText(text)}</text>`;
    const bounds = new Resvg(createSvg(1, 1, element), { font: FONT_OPTIONS }).getBBox();
    if (!bounds) {
        throw new Error(`text "${text}" has no visible glyph`);
    }
    return bounds.width / fontSize;
}
