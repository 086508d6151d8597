import type { Park } from './park';
import { normalizeSearchText } from './searchText';

export interface ParkFeature {
    kind: 'hike' | 'drive' | 'campground';
    name: string;
}

export interface FeatureEntry {
    feature: ParkFeature;
    /** The normalized name. A space precedes each word. */
    words: string;
}

export interface ParkEntry {
    park: Park;
    /** The normalized park name and state names. A space precedes each word. */
    words: string;
    /** The normalized full name, state names and state codes, without spaces inside a name. */
    compactText: string;
    features: FeatureEntry[];
}

/** `getStateNames` returns every name by which a state can be found. */
export function buildSearchIndex(
    parks: readonly Park[],
    getStateNames: (stateCode: string) => string[],
): ParkEntry[] {
    return parks.map((park) => {
        const stateNames = [...new Set(park.states.flatMap(getStateNames))].map(
            normalizeSearchText,
        );
        const stateCodes = park.states.map((stateCode) => stateCode.toLowerCase());
        return {
            park,
            words: [getWords(park.name), ...stateNames].join(' '),
            compactText: [normalizeSearchText(park.fullName), ...stateNames, ...stateCodes]
                .map((name) => name.replaceAll(' ', ''))
                .join(' '),
            features: [
                ...indexFeatures('hike', park.hikes),
                ...indexFeatures('drive', park.drives),
                ...indexFeatures('campground', park.campgrounds),
            ],
        };
    });
}

function indexFeatures(kind: ParkFeature['kind'], items: { name: string }[]): FeatureEntry[] {
    return items.map(({ name }) => ({ feature: { kind, name }, words: getWords(name) }));
}

function getWords(text: string): string {
    return ` ${normalizeSearchText(text)}`;
}
