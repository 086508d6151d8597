import fc from 'fast-check';
import { buildTrip } from '../../test/support/builders';
import { addDays, compareIsoStrings } from './dates';
import type { Trip } from './trip';
import { groupRoutesByPhase, groupTripsIntoRoutes } from './tripRoute';

const createTrip = (startDate: string, endDate: string) => buildTrip({ startDate, endDate });
const listRouteTrips = (trips: Trip[]) => groupTripsIntoRoutes(trips).map((route) => route.trips);

const firstTrip = createTrip('2028-02-25', '2028-02-28');

describe('groupTripsIntoRoutes', () => {
    test.each(['2028-02-28', '2028-02-29'])('joins a trip that starts on %s', (startDate) => {
        const nextTrip = createTrip(startDate, '2028-03-03');
        expect(groupTripsIntoRoutes([firstTrip, nextTrip])).toEqual([
            { trips: [firstTrip, nextTrip], startDate: '2028-02-25', endDate: '2028-03-03' },
        ]);
    });

    test('separates trips with a free day between them', () => {
        const laterTrip = createTrip('2028-03-01', '2028-03-03');
        expect(listRouteTrips([firstTrip, laterTrip])).toEqual([[firstTrip], [laterTrip]]);
    });

    test('continues a route past a trip that overlaps it', () => {
        const overlappingTrip = createTrip('2028-02-26', '2028-03-10');
        const nextTrip = createTrip('2028-02-28', '2028-03-02');
        expect(listRouteTrips([firstTrip, overlappingTrip, nextTrip])).toEqual([
            [firstTrip, nextTrip],
            [overlappingTrip],
        ]);
    });

    test('assigns every trip to exactly one route', () => {
        const tripArbitrary = fc.tuple(fc.nat(60), fc.nat(6)).map(([startOffset, nightCount]) => {
            const startDate = addDays('2028-01-20', startOffset);
            return createTrip(startDate, addDays(startDate, nightCount));
        });
        const listIds = (trips: Trip[]) => trips.map(({ id }) => id).sort();
        fc.assert(
            fc.property(fc.array(tripArbitrary), (trips) => {
                trips.sort((first, second) => compareIsoStrings(first.startDate, second.startDate));
                expect(listIds(listRouteTrips(trips).flat())).toEqual(listIds(trips));
            }),
            { seed: 63 },
        );
    });
});

describe('groupRoutesByPhase', () => {
    const routes = groupTripsIntoRoutes([
        createTrip('2027-05-01', '2027-05-03'),
        firstTrip,
        createTrip('2028-08-01', '2028-08-03'),
    ]);

    test('lists the route in progress before upcoming and past routes', () => {
        const phases = groupRoutesByPhase(routes, '2028-02-26').map(({ phase }) => phase);
        expect(phases).toEqual(['in_progress', 'upcoming', 'past']);
    });

    test('lists the latest past route first', () => {
        expect(groupRoutesByPhase(routes, '2029-01-01')).toEqual([
            { phase: 'past', routes: [...routes].reverse() },
        ]);
    });
});
