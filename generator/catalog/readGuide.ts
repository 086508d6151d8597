import { findDuplicates } from '../common/collections';
import { assertNoProblems } from '../common/ContentError';
import { readJson } from '../common/files';
import { getGuidePath } from '../common/paths';
import { type Guide, guideSchema } from '../schemas/guide';
import { getOfficialRecord, type ReferenceData } from './referenceData';

const SECTIONS = ['hikes', 'drives', 'campgrounds'] as const;

function findIdProblems(guide: Guide, parkId: string): string[] {
    const problems = guide.id === parkId ? [] : [`id: Expected "${parkId}"`];
    const seenIds = new Set<string>();
    for (const section of SECTIONS) {
        for (const [index, { id }] of guide[section].entries()) {
            if (!id.startsWith(`${parkId}-`)) {
                problems.push(`${section}.${index}.id: Expected the prefix "${parkId}-"`);
            }
            if (seenIds.has(id)) {
                problems.push(`${section}.${index}.id: Duplicate id "${id}"`);
            }
            seenIds.add(id);
        }
    }
    return problems;
}

function findDuplicateValueProblems(guide: Guide): string[] {
    return [
        ...findDuplicates(guide.bestMonths).map((month) => `bestMonths: Duplicate value ${month}`),
        ...findDuplicates(guide.activities).map((tag) => `activities: Duplicate value "${tag}"`),
    ];
}

function findEmptySectionProblems(guide: Guide): string[] {
    return SECTIONS.flatMap((section) => {
        const isEmpty = guide[section].length === 0;
        const hasReason = guide.emptySections[section] !== undefined;
        if (isEmpty && !hasReason) {
            return [`emptySections.${section}: Required when ${section} is empty`];
        }
        if (!isEmpty && hasReason) {
            return [`emptySections.${section}: Not allowed when ${section} has entries`];
        }
        return [];
    });
}

function findUnknownReferences<Field extends string>(
    listPath: string,
    entries: Partial<Record<Field, string>>[],
    field: Field,
    targets: { id: string }[],
): string[] {
    return entries.flatMap((entry, index) => {
        const reference = entry[field];
        return reference === undefined || targets.some(({ id }) => id === reference)
            ? []
            : [`${listPath}.${index}.${field}: Unknown id "${reference}" for this park`];
    });
}

function findReferenceProblems(guide: Guide, parkId: string, data: ReferenceData): string[] {
    const { registry, campgrounds } = data.official;
    const { agencyCode } = getOfficialRecord(registry, 'registry', parkId);
    // Parks with one agency code share permits, so a guide may refer to the other park's rule.
    const bookingRules = data.bookingRules.filter(
        (rule) => registry.records[rule.parkId]?.agencyCode === agencyCode,
    );
    const officialCampgrounds = campgrounds.records[agencyCode] ?? [];
    const { rules, otherPermits } = guide.reservation;
    return [
        ...findUnknownReferences(
            'campgrounds',
            guide.campgrounds,
            'officialId',
            officialCampgrounds,
        ),
        ...findUnknownReferences('campgrounds', guide.campgrounds, 'bookingRuleId', bookingRules),
        ...findUnknownReferences('reservation.rules', rules, 'bookingRuleId', bookingRules),
        ...findUnknownReferences(
            'reservation.otherPermits',
            otherPermits,
            'bookingRuleId',
            bookingRules,
        ),
    ];
}

/** Reads the guide of `parkId`, and validates its fields, ids and references. */
export function readGuide(rootDirectory: string, parkId: string, data: ReferenceData): Guide {
    const guidePath = getGuidePath(parkId);
    const guide = readJson(rootDirectory, guidePath, guideSchema);
    const problems = [
        ...findIdProblems(guide, parkId),
        ...findDuplicateValueProblems(guide),
        ...findEmptySectionProblems(guide),
        ...findReferenceProblems(guide, parkId, data),
    ];
    assertNoProblems(problems.map((problem) => `${guidePath}: ${problem}`));
    return guide;
}
