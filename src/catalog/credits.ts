export interface Credit {
    subject: 'weather' | 'visitorCenters' | 'timeZones' | 'years' | 'map' | 'font' | 'icons';
    /** Proper names, which are not translated. */
    attribution: string;
    url: string;
    licenseName: string;
    licenseUrl: string;
}

const CC_BY = {
    licenseName: 'CC BY 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
};

/** The bundled works whose licenses require attribution. */
export const CREDITS: Credit[] = [
    {
        subject: 'weather',
        attribution: 'Open-Meteo.com, Copernicus ERA5',
        url: 'https://open-meteo.com/',
        ...CC_BY,
    },
    {
        subject: 'visitorCenters',
        attribution: 'NPExplorer, Clean and Clear Apps',
        url: 'https://github.com/2AronB/NPExplorer',
        ...CC_BY,
    },
    {
        subject: 'timeZones',
        attribution: 'OpenStreetMap, timezone-boundary-builder',
        url: 'https://www.openstreetmap.org/copyright',
        licenseName: 'ODbL 1.0',
        licenseUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
    },
    {
        subject: 'years',
        attribution: 'Wikipedia',
        url: 'https://en.wikipedia.org/wiki/List_of_national_parks_of_the_United_States',
        licenseName: 'CC BY-SA 4.0',
        licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
    },
    {
        subject: 'map',
        attribution: 'U.S. Census Bureau, us-atlas',
        url: 'https://github.com/topojson/us-atlas',
        licenseName: 'ISC',
        licenseUrl: 'https://opensource.org/license/isc',
    },
    {
        subject: 'font',
        attribution: 'National Park Typeface',
        url: 'https://fonts.google.com/specimen/National+Park',
        licenseName: 'OFL 1.1',
        licenseUrl: 'https://openfontlicense.org/',
    },
    {
        subject: 'icons',
        attribution: 'Material Design Icons, Pictogrammers',
        url: 'https://pictogrammers.com/library/mdi/',
        licenseName: 'Apache 2.0',
        licenseUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
    },
];
