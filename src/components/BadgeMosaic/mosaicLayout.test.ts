import { PARKS } from '../../catalog/parks';
import { computeMosaicLayout } from './mosaicLayout';

const WIDTH = 320;
const HEIGHT = 210;

test('selects the column count that gives the largest cells', () => {
    expect(computeMosaicLayout(12, WIDTH, HEIGHT)).toEqual({ columnCount: 4, cellSize: 70 });
});

test('prefers fewer rows when the cell size is equal', () => {
    expect(computeMosaicLayout(41, WIDTH, HEIGHT)).toEqual({ columnCount: 9, cellSize: 35 });
});

test('fits every possible badge count inside the bounds', () => {
    const overflowingCounts = PARKS.map((_, index) => index + 1).filter((cellCount) => {
        const { columnCount, cellSize } = computeMosaicLayout(cellCount, WIDTH, HEIGHT);
        const rowCount = Math.ceil(cellCount / columnCount);
        return columnCount * cellSize > WIDTH || rowCount * cellSize > HEIGHT;
    });

    expect(overflowingCounts).toEqual([]);
});
