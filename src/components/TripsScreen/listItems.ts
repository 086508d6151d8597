import type { Trip, TripPhase } from '../../domain/trip';
import type { RouteSection, TripRoute } from '../../domain/tripRoute';

export type ListItem = { key: string } & (
    | { type: 'header'; phase: TripPhase; tripCount: number }
    | { type: 'card' | 'row'; trip: Trip }
    | { type: 'route'; route: TripRoute }
);

/** The first trip of the list gets a large card, unless it is past. */
export function buildListItems(sections: RouteSection[]): ListItem[] {
    const featuredRoute = sections.find(({ phase }) => phase !== 'past')?.routes[0];
    return sections.flatMap(({ phase, routes }): ListItem[] => [
        {
            key: phase,
            type: 'header',
            phase,
            tripCount: routes.flatMap(({ trips }) => trips).length,
        },
        ...routes.map((route) => buildRouteItem(route, route === featuredRoute)),
    ]);
}

function buildRouteItem(route: TripRoute, isFeatured: boolean): ListItem {
    const [trip] = route.trips;
    if (route.trips.length > 1) {
        return { key: trip.id, type: 'route', route };
    }
    return { key: trip.id, type: isFeatured ? 'card' : 'row', trip };
}
