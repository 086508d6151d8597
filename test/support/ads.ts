import type { Ad } from '../../src/domain/ads';

/** A PNG of one pixel. */
const IMAGE =
    'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

export function buildAd(fields: Partial<Ad> = {}): Ad {
    return {
        advertiser: 'Example Outfitters',
        altText: 'Tents for every season',
        image: IMAGE,
        url: 'https://example.com/tents',
        parkIds: [],
        languages: [],
        ...fields,
    };
}
