import { countDaysBetween, type LocalDate } from './dates';
import { getTripPhase, type Trip, type TripDates, type TripPhase } from './trip';

/** A trip continues a route when it starts on the route's last day or the day after. */
const MAX_GAP_DAYS = 1;
const SECTION_ORDER: TripPhase[] = ['in_progress', 'upcoming', 'past'];

/** One or more consecutive trips. The dates span all of them. */
export interface TripRoute extends TripDates {
    trips: [Trip, ...Trip[]];
}

export interface RouteSection {
    phase: TripPhase;
    routes: TripRoute[];
}

/** `sortedTrips` is earliest first. A trip that overlaps a route is not a part of it. */
export function groupTripsIntoRoutes(sortedTrips: Trip[]): TripRoute[] {
    const routes: TripRoute[] = [];
    let openRoutes: TripRoute[] = [];
    for (const trip of sortedTrips) {
        const { startDate, endDate } = trip;
        openRoutes = openRoutes.filter(
            (route) => countDaysBetween(route.endDate, startDate) <= MAX_GAP_DAYS,
        );
        const continuedRoute = openRoutes.find((route) => route.endDate <= startDate);
        if (continuedRoute) {
            continuedRoute.trips.push(trip);
            continuedRoute.endDate = endDate;
        } else {
            const route: TripRoute = { trips: [trip], startDate, endDate };
            routes.push(route);
            openRoutes.push(route);
        }
    }
    return routes;
}

/** Returns the sections that have routes. Past routes are latest first. */
export function groupRoutesByPhase(routes: TripRoute[], today: LocalDate): RouteSection[] {
    return SECTION_ORDER.map((phase) => {
        const phaseRoutes = routes.filter((route) => getTripPhase(route, today) === phase);
        return { phase, routes: phase === 'past' ? phaseRoutes.reverse() : phaseRoutes };
    }).filter((section) => section.routes.length > 0);
}
