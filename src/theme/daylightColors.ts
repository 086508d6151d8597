/** The colors of one drawing of the sky. */
interface SkyPalette {
    skyTop: string;
    skyMiddle: string;
    skyBottom: string;
    /** The sun's path, or the stars. */
    dots: string;
    ridge: string;
    ridgeShade: string;
    ground: string;
    foreground: string;
}

const DAY_SKY = { skyTop: '#A9E0D3', skyMiddle: '#EEF0D4', skyBottom: '#FBD8AE', dots: '#C08428' };
const DUSK_SKY = { skyTop: '#173B4B', skyMiddle: '#3A6C70', skyBottom: '#C99572', dots: '#F5CB7A' };

export const SKY_PALETTES = {
    green: {
        light: {
            ...DAY_SKY,
            ridge: '#86BDB7',
            ridgeShade: '#5FA09F',
            ground: '#2A9D87',
            foreground: '#1E5C5C',
        },
        dark: {
            ...DUSK_SKY,
            ridge: '#3F7C80',
            ridgeShade: '#2B5F69',
            ground: '#1B6560',
            foreground: '#0E343B',
        },
    },
    desert: {
        light: {
            ...DAY_SKY,
            ridge: '#E79A6E',
            ridgeShade: '#C9714F',
            ground: '#B85C42',
            foreground: '#7C3731',
        },
        dark: {
            ...DUSK_SKY,
            ridge: '#9A5A4C',
            ridgeShade: '#74413F',
            ground: '#60343A',
            foreground: '#38212D',
        },
    },
} satisfies Record<string, Record<'light' | 'dark', SkyPalette>>;

export const POLAR_NIGHT_PALETTE: SkyPalette = {
    skyTop: '#101C3A',
    skyMiddle: '#2F3A6E',
    skyBottom: '#D58A9A',
    dots: '#FFF4DE',
    ridge: '#A9B4DC',
    ridgeShade: '#7280B8',
    ground: '#47548C',
    foreground: '#1B2548',
};

export const SUN_COLORS = { rising: '#F4A04A', high: '#F6B24A', setting: '#E0668B' };

export const MOON_COLORS = { sky: '#264653', shadow: '#46636F', light: '#FFF4DE' };
