// Each of `rowHeights` includes the gap below its row.

export interface RowMove {
    fromIndex: number;
    toIndex: number;
}

/** Returns the distance from the row at `index` to its position once `move` is applied. */
export function getRowOffset(rowHeights: number[], index: number, move: RowMove): number {
    'worklet';
    const { fromIndex, toIndex } = move;
    const direction = toIndex > fromIndex ? 1 : -1;
    const minIndex = Math.min(fromIndex, toIndex);
    const maxIndex = Math.max(fromIndex, toIndex);
    if (minIndex === maxIndex || index < minIndex || index > maxIndex) {
        return 0;
    }
    const movedHeight = rowHeights[fromIndex] ?? 0;
    if (index !== fromIndex) {
        return -direction * movedHeight;
    }
    const rangeHeight = rowHeights
        .slice(minIndex, maxIndex + 1)
        .reduce((sum, height) => sum + height, 0);
    return direction * (rangeHeight - movedHeight);
}

/** Limits `dragOffset` so that the row at `fromIndex` stays inside the list. */
export function clampDragOffset(
    rowHeights: number[],
    fromIndex: number,
    dragOffset: number,
): number {
    'worklet';
    const lastIndex = rowHeights.length - 1;
    const minOffset = getRowOffset(rowHeights, fromIndex, { fromIndex, toIndex: 0 });
    const maxOffset = getRowOffset(rowHeights, fromIndex, { fromIndex, toIndex: lastIndex });
    return Math.min(Math.max(dragOffset, minOffset), maxOffset);
}

/** Returns the index nearest to the row at `fromIndex` after a drag by `dragOffset`. */
export function findDropIndex(rowHeights: number[], fromIndex: number, dragOffset: number): number {
    'worklet';
    const distances = rowHeights.map((_, toIndex) =>
        Math.abs(getRowOffset(rowHeights, fromIndex, { fromIndex, toIndex }) - dragOffset),
    );
    return distances.indexOf(Math.min(...distances));
}
