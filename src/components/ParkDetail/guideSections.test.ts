import { getSectionAtOffset, getSectionOffset } from './guideSections';

const HEIGHTS = {
    months: 400,
    hikes: 900,
    drives: 300,
    fees: 300,
    camping: 500,
    family: 400,
    tips: 600,
};

test('a section starts after the sections before it', () => {
    expect(getSectionOffset(HEIGHTS, 'drives')).toBe(1300);
});

test.each([
    [-500, 'months'],
    [399, 'months'],
    [400, 'hikes'],
    [99_999, 'tips'],
])('offset %d is in the section %s', (offset, expectedSection) => {
    expect(getSectionAtOffset(HEIGHTS, offset)).toBe(expectedSection);
});
