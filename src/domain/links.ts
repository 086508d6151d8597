import type { Park } from './park';

export function isHttpsUrl(url: string): boolean {
    return URL.canParse(url) && new URL(url).protocol === 'https:';
}

/** Returns "recreation.gov" for any page of www.recreation.gov. Throws when `url` is invalid. */
export function getDisplayHost(url: string): string {
    return new URL(url).host.replace(/^www\./, '');
}

/** Returns `url` in the form that a user would type: "recreation.gov/camping/gateways/2991". */
export function getDisplayUrl(url: string): string {
    const { pathname, search, hash } = new URL(url);
    return `${getDisplayHost(url)}${pathname}${search}${hash}`.replace(/\/$/, '');
}

/** The link needs no API key. It opens the Google Maps app if installed, or else its website. */
export function getGoogleMapsUrl({ lat, lon }: Pick<Park, 'lat' | 'lon'>): string {
    return `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`;
}
