export interface Point {
    x: number;
    y: number;
}

/** All coordinates and distances are in the units of the bundled map. */
interface MapMarker extends Point {
    parkId: string;
}

export const MIN_MARKER_DISTANCE = 10.5;
const SEPARATION_PASS_COUNT = 12;
/** A tap is ambiguous among the markers within this distance of it. */
const TAP_RADIUS = 16;

/** Moves overlapping markers apart, so that each is visible and can be the nearest to a tap. */
export function separateMarkers(markers: readonly MapMarker[]): MapMarker[] {
    const movedMarkers = markers.map((marker) => ({ ...marker }));
    const nearbyPairs = movedMarkers.flatMap((first, index) =>
        movedMarkers
            .slice(index + 1)
            .filter((second) => getDistance(first, second) < 2 * MIN_MARKER_DISTANCE)
            .map((second) => ({ first, second })),
    );
    for (let pass = 0; pass < SEPARATION_PASS_COUNT; pass++) {
        nearbyPairs.forEach(({ first, second }) => separatePair(first, second));
    }
    return movedMarkers;
}

/**
 * Returns the marker nearest to `tap`. If that marker is already selected and another is within
 * `TAP_RADIUS`, returns the other, so that a second tap reaches a close neighbor.
 */
export function findTappedMarker(
    markers: readonly MapMarker[],
    tap: Point,
    selectedParkId?: string,
): MapMarker | undefined {
    const [nearest, neighbor] = [...markers].sort(
        (first, second) => getDistance(first, tap) - getDistance(second, tap),
    );
    const isNeighborTapped = neighbor !== undefined && getDistance(neighbor, tap) <= TAP_RADIUS;
    return isNeighborTapped && nearest?.parkId === selectedParkId ? neighbor : nearest;
}

function separatePair(first: Point, second: Point): void {
    const shift = (MIN_MARKER_DISTANCE - getDistance(first, second)) / 2;
    if (shift <= 0) {
        return;
    }
    const angle = Math.atan2(second.y - first.y, second.x - first.x);
    first.x -= shift * Math.cos(angle);
    first.y -= shift * Math.sin(angle);
    second.x += shift * Math.cos(angle);
    second.y += shift * Math.sin(angle);
}

function getDistance(first: Point, second: Point): number {
    return Math.hypot(second.x - first.x, second.y - first.y);
}
