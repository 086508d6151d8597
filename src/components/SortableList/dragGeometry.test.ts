import { clampDragOffset, findDropIndex, getRowOffset } from './dragGeometry';

const ROW_HEIGHTS = [100, 60, 80, 40];

function listOffsets(fromIndex: number, toIndex: number) {
    return ROW_HEIGHTS.map((_, index) => getRowOffset(ROW_HEIGHTS, index, { fromIndex, toIndex }));
}

test('moving a row down shifts the rows that it passes up', () => {
    expect(listOffsets(0, 2)).toEqual([140, -100, -100, 0]);
});

test('moving a row up shifts the rows that it passes down', () => {
    expect(listOffsets(3, 1)).toEqual([0, 40, 40, -140]);
});

test.each([
    [-500, -100],
    [30, 30],
    [500, 120],
])('dragging the second row by %i moves it by %i', (dragOffset, expectedOffset) => {
    expect(clampDragOffset(ROW_HEIGHTS, 1, dragOffset)).toBe(expectedOffset);
});

test.each([
    [-500, 0],
    [29, 0],
    [31, 1],
    [101, 2],
    [500, 3],
])('dragging the first row by %i drops it at index %i', (dragOffset, expectedIndex) => {
    expect(findDropIndex(ROW_HEIGHTS, 0, dragOffset)).toBe(expectedIndex);
});
