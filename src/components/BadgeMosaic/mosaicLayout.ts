interface MosaicLayout {
    columnCount: number;
    /** The side of each square cell, in dp. */
    cellSize: number;
}

/** Returns the grid with the largest cells that fits `cellCount` cells into `width` × `height`. */
export function computeMosaicLayout(
    cellCount: number,
    width: number,
    height: number,
): MosaicLayout {
    let bestLayout = { columnCount: 1, cellSize: 0 };
    for (let rowCount = 1; rowCount <= cellCount; rowCount += 1) {
        const columnCount = Math.ceil(cellCount / rowCount);
        const cellSize = Math.floor(Math.min(width / columnCount, height / rowCount));
        if (cellSize > bestLayout.cellSize) {
            bestLayout = { columnCount, cellSize };
        }
    }
    return bestLayout;
}
