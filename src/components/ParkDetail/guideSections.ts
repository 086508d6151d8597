/** The sections that have a tab, in screen order. */
export const GUIDE_SECTIONS = [
    'months',
    'hikes',
    'drives',
    'fees',
    'camping',
    'family',
    'tips',
] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

/** A section is absent until it has been laid out. */
export type SectionHeights = Partial<Record<GuideSection, number>>;

/** Returns the distance from the top of the guide to the top of `section`. */
export function getSectionOffset(heights: SectionHeights, section: GuideSection): number {
    const precedingSections = GUIDE_SECTIONS.slice(0, GUIDE_SECTIONS.indexOf(section));
    return precedingSections.reduce((offset, name) => offset + (heights[name] ?? 0), 0);
}

/** An `offset` outside the guide gives the first or the last section. */
export function getSectionAtOffset(heights: SectionHeights, offset: number): GuideSection {
    const section = GUIDE_SECTIONS.findLast((name) => getSectionOffset(heights, name) <= offset);
    return section ?? GUIDE_SECTIONS[0];
}
