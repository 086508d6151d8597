import type { Park } from './park';
import type { FeatureEntry, ParkEntry, ParkFeature } from './parkSearchIndex';
import { normalizeSearchText } from './searchText';

const RANKS = { stateCode: 0, name: 1, feature: 2 };

/** A shorter query would match a hike, drive or campground of almost every park. */
const MIN_FEATURE_QUERY_LENGTH = 3;
/** Shorter Latin or Cyrillic text matches only the start of a word. */
const MIN_SUBSTRING_LENGTH = 4;
const LATIN_OR_CYRILLIC = /^[0-9a-z\u0400-\u04ff]/;

/** Words that users add to a name, as in "Upper Pines Campground". */
const FEATURE_KEYWORDS = { hike: 'hike trail', drive: 'drive road', campground: 'campground' };
const ALL_FEATURE_KEYWORDS = Object.values(FEATURE_KEYWORDS).join(' ');
const CATALOG_SPELLINGS = new Map([
    ['mt', 'mount'],
    ['saint', 'st'],
]);

export interface ParkResult {
    park: Park;
    /** The hike, drive or campground that matched, when the name and the states did not. */
    match?: ParkFeature;
    /** A lower rank is listed first. */
    rank: number;
}

/** Returns the results of an empty query, which needs no index. */
export function listAllParks(parks: readonly Park[]): ParkResult[] {
    return parks.map((park) => ({ park, rank: RANKS.name }));
}

/** Returns the matching parks by rank, and within a rank in the order of `index`. */
export function searchParks(index: readonly ParkEntry[], query: string): ParkResult[] {
    const text = normalizeSearchText(query);
    const strictResults = findStrictMatches(index, text);
    const shouldRetry = strictResults.length === 0 && text.length >= MIN_SUBSTRING_LENGTH;
    const results = shouldRetry ? findLooseMatches(index, text) : strictResults;
    return results.sort((first, second) => first.rank - second.rank);
}

function findStrictMatches(index: readonly ParkEntry[], text: string): ParkResult[] {
    const stateCode = text.toUpperCase();
    const terms = text.split(' ');
    const namePatterns = terms.map((term) => (canMatchInsideWord(term) ? term : ` ${term}`));
    const featurePatterns = terms.map((term) => ` ${term}`);

    return index.flatMap(({ park, words, features }) => {
        if (park.states.includes(stateCode)) {
            return { park, rank: RANKS.stateCode };
        }
        if (includesAll(words, namePatterns)) {
            return { park, rank: RANKS.name };
        }
        if (text.length < MIN_FEATURE_QUERY_LENGTH) {
            return [];
        }
        const match = features.find((entry) => includesAll(entry.words, featurePatterns))?.feature;
        return match ? { park, match, rank: RANKS.feature } : [];
    });
}

/**
 * Ignores word boundaries and plurals ("halfdome", "Grand Tetons"), and lets the terms span a park
 * and one of its features ("Zion Narrows trail").
 */
function findLooseMatches(index: readonly ParkEntry[], text: string): ParkResult[] {
    const terms = text.split(' ').map(removePluralSuffix);

    return index.flatMap(({ park, compactText, features }) => {
        const unmatchedTerms = terms.filter((term) => !includesSpelling(compactText, term));
        if (unmatchedTerms.length === 0) {
            return { park, rank: RANKS.name };
        }
        const match = findLooseFeature(features, unmatchedTerms);
        return match ? { park, match, rank: RANKS.feature } : [];
    });
}

function findLooseFeature(features: FeatureEntry[], terms: string[]): ParkFeature | undefined {
    const matchesTerms = (words: string, keywords: string): boolean =>
        includesAll(`${words.replaceAll(' ', '')} ${keywords}`, terms);
    // One test of all names excludes most parks, and costs less than a test of each name.
    if (!matchesTerms(features.map(({ words }) => words).join(''), ALL_FEATURE_KEYWORDS)) {
        return undefined;
    }
    return features.find(({ feature, words }) =>
        matchesTerms(words, FEATURE_KEYWORDS[feature.kind]),
    )?.feature;
}

function canMatchInsideWord(term: string): boolean {
    return term.length >= MIN_SUBSTRING_LENGTH || !LATIN_OR_CYRILLIC.test(term);
}

function removePluralSuffix(term: string): string {
    return term.length > MIN_SUBSTRING_LENGTH ? term.replace(/s$/, '') : term;
}

function includesSpelling(text: string, term: string): boolean {
    return text.includes(term) || text.includes(CATALOG_SPELLINGS.get(term) ?? term);
}

function includesAll(text: string, patterns: string[]): boolean {
    return patterns.every((pattern) => text.includes(pattern));
}
