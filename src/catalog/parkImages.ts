import { PARK_IMAGES } from './data/images';

export type ParkImageVariant = keyof (typeof PARK_IMAGES)[string];

/** Returns the bundled asset id. */
export function getParkImage(parkId: string, variant: ParkImageVariant): number {
    const images = PARK_IMAGES[parkId];
    if (!images) {
        throw new Error(`No images for parkId "${parkId}"`);
    }
    return images[variant]();
}
