export interface Point {
    x: number;
    y: number;
}

const ITERATION_COUNT = 20;

function separatePair(first: Point, second: Point, minDistance: number): void {
    const offsetX = second.x - first.x;
    const offsetY = second.y - first.y;
    const shift = Math.max(minDistance - Math.hypot(offsetX, offsetY), 0) / 2;
    const angle = Math.atan2(offsetY, offsetX);
    first.x -= shift * Math.cos(angle);
    first.y -= shift * Math.sin(angle);
    second.x += shift * Math.cos(angle);
    second.y += shift * Math.sin(angle);
}

/** Returns copies of `points`, with each pair that is nearer than `minDistance` moved apart. */
export function separatePoints<Item extends Point>(points: Item[], minDistance: number): Item[] {
    const movedPoints = points.map((point) => ({ ...point }));
    // Separating one pair can bring another pair closer, so repeat until clusters converge.
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
        for (const [index, first] of movedPoints.entries()) {
            for (const second of movedPoints.slice(index + 1)) {
                separatePair(first, second, minDistance);
            }
        }
    }
    return movedPoints;
}
