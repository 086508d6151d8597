import sharp from 'sharp';

import type { PosterMetadata } from '../schemas/poster';
import type { Poster } from './poster';
import { createPngDataUrl, createSvg, encodeText, measureText, renderSvg } from './svg';

export interface BadgeStyle {
    ringColor: string;
    outlineColor: string;
    textColor: string;
    isGreyed: boolean;
}

/** One line of lettering. Lengths are in view box units. */
interface TextArc {
    side: 'top' | 'bottom';
    maxFontSize: number;
    maxAngleDegrees: number;
    letterSpacingEm: number;
}

const RING_COLORS: Record<PosterMetadata['ringColor'], string> = {
    purple: '#43356F',
    rust: '#9C3D26',
    blue: '#22587A',
    green: '#17684F',
};
const EARNED_TEXT_COLOR = '#FFF4DE';
const GREYED_PICTURE_OPACITY = 0.4;

export const GREYED_LIGHT_STYLE: BadgeStyle = {
    ringColor: '#DCE5E3',
    outlineColor: '#FFFFFF',
    textColor: '#4E636A',
    isGreyed: true,
};
export const GREYED_DARK_STYLE: BadgeStyle = {
    ringColor: '#2C424B',
    outlineColor: '#17272E',
    textColor: '#A3B7BB',
    isGreyed: true,
};

const VIEW_BOX_SIZE = 1000;
const SCALLOP_COUNT = 28;
const SCALLOP_RADIUS = 74;
const RING_RADIUS = 472;
const PICTURE_RADIUS = 334;
const LETTERING_RADIUS = 404;
const OUTLINE_WIDTH = 13;
const CAP_HEIGHT_EM = 0.7;
const DIAMOND_ANGLES_DEGREES = [-108, 108];

const NAME_ARC: TextArc = {
    side: 'top',
    maxFontSize: 104,
    maxAngleDegrees: 190,
    letterSpacingEm: 0.06,
};
const CAPTION_ARC: TextArc = {
    side: 'bottom',
    maxFontSize: 76,
    maxAngleDegrees: 112,
    letterSpacingEm: 0.18,
};

/** Returns "x y" for a point at `angleDegrees` clockwise from the top, relative to the center. */
function formatPolarPoint(radius: number, angleDegrees: number): string {
    const angle = (angleDegrees * Math.PI) / 180;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
}

function createScallopPath(): string {
    const arcs = Array.from({ length: SCALLOP_COUNT }, (_, index) => {
        const endPoint = formatPolarPoint(RING_RADIUS, ((index + 1) * 360) / SCALLOP_COUNT);
        return `A${SCALLOP_RADIUS} ${SCALLOP_RADIUS} 0 0 1 ${endPoint}`;
    });
    return `M${formatPolarPoint(RING_RADIUS, 0)}${arcs.join('')}Z`;
}

/** Returns `label` in capitals along `arc`, at the largest font size that fits. */
function createArcText(label: string, arc: TextArc): string {
    const text = label.toUpperCase();
    const isTop = arc.side === 'top';
    // Capitals are centered on LETTERING_RADIUS, so the baseline's radius depends on the font size.
    const baselineOffsetEm = (isTop ? -CAP_HEIGHT_EM : CAP_HEIGHT_EM) / 2;
    const maxAngle = (arc.maxAngleDegrees * Math.PI) / 180;
    const widthEm = measureText(text, arc.letterSpacingEm);
    // Solves `widthEm * fontSize = maxAngle * radius` for `fontSize`.
    const fittingFontSize = (maxAngle * LETTERING_RADIUS) / (widthEm - maxAngle * baselineOffsetEm);
    const fontSize = Math.min(arc.maxFontSize, fittingFontSize);
    const radius = LETTERING_RADIUS + baselineOffsetEm * fontSize;

    // The baseline is a full circle that starts opposite the text's midpoint.
    const startY = isTop ? radius : -radius;
    const halfCircle = `A${radius} ${radius} 0 0 ${isTop ? 1 : 0} 0`;
    const baseline = `M0 ${startY}${halfCircle} ${-startY}${halfCircle} ${startY}`;
    return `
        <path id="${arc.side}" d="${baseline}" fill="none"/>
        <text font-size="${fontSize}" letter-spacing="${arc.letterSpacingEm * fontSize}"
            text-anchor="middle">
            <textPath href="#${arc.side}" startOffset="50%">${encodeText(text)}</textPath>
        </text>`;
}

function createDiamond(angleDegrees: number): string {
    const center = formatPolarPoint(LETTERING_RADIUS, angleDegrees);
    return `<path transform="translate(${center})" d="M0-24 17 0 0 24-17 0Z"/>`;
}

/** Renders a PNG badge of `size` pixels around `squarePicture`, on a transparent background. */
export async function renderBadge(
    poster: Pick<Poster, 'name' | 'caption'>,
    squarePicture: Buffer,
    style: BadgeStyle,
    size: number,
): Promise<Buffer> {
    const diameter = 2 * PICTURE_RADIUS;
    const picture = await sharp(squarePicture)
        .resize(Math.round((size * diameter) / VIEW_BOX_SIZE))
        .greyscale(style.isGreyed)
        .png()
        .toBuffer();
    const body = `
        <g transform="translate(${VIEW_BOX_SIZE / 2} ${VIEW_BOX_SIZE / 2})"
            stroke-width="${OUTLINE_WIDTH}" stroke-linejoin="round">
            <path d="${createScallopPath()}" fill="${style.ringColor}"
                stroke="${style.isGreyed ? 'none' : style.outlineColor}"/>
            <clipPath id="picture"><circle r="${PICTURE_RADIUS}"/></clipPath>
            <image href="${createPngDataUrl(picture)}" clip-path="url(#picture)"
                x="${-PICTURE_RADIUS}" y="${-PICTURE_RADIUS}"
                width="${diameter}" height="${diameter}"
                opacity="${style.isGreyed ? GREYED_PICTURE_OPACITY : 1}"/>
            <circle r="${PICTURE_RADIUS}" fill="none" stroke="${style.outlineColor}"/>
            <g fill="${style.textColor}">
                ${createArcText(poster.name, NAME_ARC)}
                ${createArcText(poster.caption, CAPTION_ARC)}
                ${DIAMOND_ANGLES_DEGREES.map(createDiamond).join('')}
            </g>
        </g>`;
    return renderSvg(createSvg(VIEW_BOX_SIZE, VIEW_BOX_SIZE, body), size);
}

export function getEarnedStyle(ringColor: PosterMetadata['ringColor']): BadgeStyle {
    return {
        ringColor: RING_COLORS[ringColor],
        outlineColor: EARNED_TEXT_COLOR,
        textColor: EARNED_TEXT_COLOR,
        isGreyed: false,
    };
}
