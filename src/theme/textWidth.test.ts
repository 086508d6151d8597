import { estimateTextWidth } from './textWidth';

test.each([
    ['1930s', 30],
    ['1930-luku', 52],
    ['1930年代', 44],
    ['1930년대', 44],
])('estimates "%s" at font size 10 as %d dp', (text, expectedWidth) => {
    expect(estimateTextWidth(text, 10)).toBe(expectedWidth);
});
