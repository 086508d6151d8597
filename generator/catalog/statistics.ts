import type { BookingRule } from '../../src/domain/bookingRule';
import type { Evidence, Park } from '../../src/domain/park';
import type { Prose } from '../translations/buildProse';
import { collectParkTexts } from '../translations/translationFiles';

export function countByEvidence(entries: { evidence: Evidence }[]): Record<Evidence, number> {
    return {
        official: entries.filter(({ evidence }) => evidence === 'official').length,
        secondary: entries.filter(({ evidence }) => evidence === 'secondary').length,
    };
}

function formatEvidence(entries: { evidence: Evidence }[]): string {
    if (entries.length === 0) {
        return '0';
    }
    const { official, secondary } = countByEvidence(entries);
    const sourcedPercent = Math.floor((100 * (official + secondary)) / entries.length);
    const sources = `${official} official, ${secondary} secondary`;
    return `${entries.length} (${sourcedPercent}% sourced: ${sources})`;
}

/** Returns the lines of the build's report: counts per section and translation coverage. */
export function formatStatistics(
    parks: Park[],
    bookingRules: BookingRule[],
    proseTables: Prose[],
): string[] {
    const textCount = collectParkTexts(parks, bookingRules).flatMap(({ englishTexts }) =>
        Object.keys(englishTexts),
    ).length;
    const coverage = proseTables.map(
        ({ language, texts }) => `${language} ${Object.keys(texts).length}`,
    );
    return [
        `Parks: ${parks.length}`,
        `Hikes: ${formatEvidence(parks.flatMap((park) => park.hikes))}`,
        `Drives: ${formatEvidence(parks.flatMap((park) => park.drives))}`,
        `Campgrounds: ${parks.flatMap((park) => park.campgrounds).length}`,
        `Family activities: ${parks.flatMap((park) => park.familyActivities).length}`,
        `Explained empty sections: ${parks.flatMap((park) => Object.keys(park.emptySections)).length}`,
        `Booking rules: ${formatEvidence(bookingRules)}`,
        `Translated texts, of ${textCount}: ${coverage.join(', ')}`,
    ];
}
