import { PARKS } from '../catalog/parks';
import { loadStrings } from '../i18n/resources';
import { searchParks } from './parkSearch';
import { buildSearchIndex } from './parkSearchIndex';

const ENGLISH_STATE_NAMES: Record<string, string> = loadStrings('en').states;
const ENGLISH_INDEX = buildIndex();
const UTAH_PARK_IDS = ['arch', 'brca', 'cany', 'care', 'zion'];

function buildIndex(localStateNames: Record<string, string> = {}) {
    return buildSearchIndex(PARKS, (code) => [
        localStateNames[code] ?? '',
        ENGLISH_STATE_NAMES[code]!,
    ]);
}

function findParkIds(query: string, index = ENGLISH_INDEX): string[] {
    return searchParks(index, query).map(({ park }) => park.id);
}

describe('by park name', () => {
    test.each([
        ['yose', 'yose'],
        ['haleakala', 'hale'],
        ["hawai'i volcanoes", 'havo'],
        ['wrangell st elias', 'wrst'],
        ['Wrangell Saint Elias', 'wrst'],
        ['Mt. Rainier', 'mora'],
        ['smoky great', 'grsm'],
        ['yellow stone', 'yell'],
        ['kingscanyon', 'kica'],
        ['Grand Tetons', 'grte'],
        ['Zion National Park', 'zion'],
        ['glacier montana', 'glac'],
    ])('"%s" lists %s first', (query, expectedId) => {
        expect(findParkIds(query)[0]).toBe(expectedId);
    });

    test('keeps each park listed while its full name is typed', () => {
        const failedQueries = PARKS.flatMap(({ id, fullName }) =>
            [...fullName]
                .map((_character, index) => fullName.slice(0, index + 1))
                .filter((query) => query.includes(' ') && !findParkIds(query).includes(id)),
        );
        expect(failedQueries).toEqual([]);
    });

    test('does not match a short term inside a word', () => {
        expect(findParkIds('ion')).not.toContain('zion');
    });
});

describe('by state', () => {
    test.each(['Utah', 'UT', 'ut'])('"%s" finds the parks of Utah', (query) => {
        expect(findParkIds(query)).toEqual(UTAH_PARK_IDS);
    });

    test('finds a park by any of its states', () => {
        expect(findParkIds('WY')).toEqual(['grte', 'yell']);
    });

    test('lists a state code before names that start with the same letters', () => {
        expect(findParkIds('ar').slice(0, 2)).toEqual(['hosp', 'arch']);
    });

    test.each([
        ['Russian', 'Западная Виргиния', 'ЗАП вирг'],
        ['Arabic', 'فرجينيا الغربية', 'غربيه'],
        ['Hindi', 'पश्चिम वर्जीनिया', 'पश्चिम'],
        ['Thai', 'รัฐเวสต์เวอร์จิเนีย', 'เวส'],
        ['Chinese', '西弗吉尼亚州', '弗吉'],
        ['Japanese', 'ウェストバージニア州', 'ばーじにあ'],
        ['Korean, with an unfinished syllable', '웨스트버지니아', '웨스ㅌ'],
        ['Turkish', 'Batı Virjinya', 'BATI VİRJİNYA'],
    ])('finds a state by its name in %s', (_language, stateName, query) => {
        expect(findParkIds(query, buildIndex({ WV: stateName }))).toEqual(['neri']);
    });

    test('accepts the English name in another language', () => {
        expect(findParkIds('utah', buildIndex({ UT: 'Юта' }))).toEqual(UTAH_PARK_IDS);
    });
});

describe('by feature', () => {
    test.each([
        ['half dome', 'yose', 'hike', 'Half Dome'],
        ['halfdome', 'yose', 'hike', 'Half Dome'],
        ['yosemite half dome trail', 'yose', 'hike', 'Half Dome'],
        ['going to the sun', 'glac', 'drive', 'Going-to-the-Sun Road'],
        ['Upper Pines Campground', 'yose', 'campground', 'Upper Pines'],
    ])('"%s" finds %s and reports the %s', (query, id, kind, name) => {
        expect(searchParks(ENGLISH_INDEX, query)).toMatchObject([
            { park: { id }, match: { kind, name } },
        ]);
    });

    test('lists name matches before feature matches', () => {
        expect(findParkIds('grand').slice(0, 3)).toEqual(['grca', 'grte', 'bibe']);
    });

    test('reports no feature for a park whose name matches', () => {
        expect(searchParks(ENGLISH_INDEX, 'yosemite')[0]).not.toHaveProperty('match');
    });

    test('ignores features for a query of two letters', () => {
        expect(findParkIds('ha')).toEqual(['hale', 'havo']);
    });
});

test.each([' ', '.*', '(['])('"%s" has no words and lists all parks', (query) => {
    expect(findParkIds(query)).toEqual(PARKS.map(({ id }) => id));
});

test.each(['New York', 'NY', 'constructor'])('"%s" finds nothing', (query) => {
    expect(findParkIds(query)).toEqual([]);
});
