/** NOAA names for which expanding abbreviations gives a wrong or misleading result. */
const IRREGULAR_NAMES: Record<string, string> = {
    'CAHOKIA ST LOUIS AP': 'Cahokia–St. Louis Airport',
    'CANYONLANDS-THE NECK': 'The Neck, Island in the Sky',
    'DEATH VALLEY NP': 'Furnace Creek',
    'GRAND CANYON NP 2': 'Grand Canyon South Rim',
    'GREAT SAND DUNES NP & PRESERVE': 'Great Sand Dunes',
    'HALEAKALA RS 338': 'Haleakalā Ranger Station',
    'HAWAII VOL NP HQ 54': 'Hawaiʻi Volcanoes Headquarters',
    'INTERIOR 3 NE': 'Interior, South Dakota',
    'JOSHUA TREE': 'Town of Joshua Tree',
    'KING SALMON 42 SE': 'Katmai, southeast of King Salmon',
    'MCCARTHY 3 SW': 'McCarthy',
    'MCKINLEY PARK': 'McKinley Park',
    'N 5NE': 'North, South Carolina',
    'ORICK PRAIRIE CREEK PARK': 'Prairie Creek',
    'OXNARD VENTURA CO AP': 'Oxnard Airport',
    'RAINIER PARADISE RS': 'Paradise Ranger Station',
    'TUCSON 17 NW': 'Saguaro West',
};

const WORD_REPLACEMENTS: Record<string, string> = {
    AP: 'Airport',
    HQ: 'Headquarters',
    HQRS: 'Headquarters',
    HQS: 'Headquarters',
    OF: 'of',
    RS: 'Ranger Station',
    THE: 'the',
    W: 'West',
};

/** Unit designations, several of them outdated, and "Weather Service Office". */
const OMITTED_WORDS = ['NP', 'NPS', 'NM', 'NL', 'NATL', 'MON', 'WSO'];

/** The station's distance and bearing from the named town, such as " 3 SSE". */
const OFFSET_SUFFIX = / \d+ ?[NESW]{1,3}$/;

/** Converts a NOAA station name to display text: "ELWHA RS" becomes "Elwha Ranger Station". */
export function formatStationName(noaaName: string): string {
    return (
        IRREGULAR_NAMES[noaaName] ??
        noaaName
            .replace(OFFSET_SUFFIX, '')
            .split(' ')
            .filter((word) => !OMITTED_WORDS.includes(word))
            .map((word) => WORD_REPLACEMENTS[word] ?? word.charAt(0) + word.slice(1).toLowerCase())
            .join(' ')
    );
}
