import { buildTrip, buildVisit } from '../../test/support/builders';
import { isTripVisited } from './tripVisit';

const trip = buildTrip({ startDate: '2027-07-17', endDate: '2027-07-21' });

test.each(['2027-07-17', '2027-07-21', '2027-07', '2027'])(
    'a visit dated %s covers the trip',
    (visitedOn) => {
        expect(isTripVisited(trip, buildVisit({ visitedOn }))).toBe(true);
    },
);

test.each(['2027-07-16', '2027-08', '1974', null])(
    'a visit dated %s does not cover the trip',
    (visitedOn) => {
        expect(isTripVisited(trip, buildVisit({ visitedOn }))).toBe(false);
    },
);

test('a return visit covers the trip', () => {
    const visit = buildVisit({ visitedOn: '1974', returnVisitDates: ['2027-07-18'] });
    expect(isTripVisited(trip, visit)).toBe(true);
});

test('a visit made from the trip covers it after its date is removed', () => {
    expect(isTripVisited(trip, buildVisit({ tripId: trip.id }))).toBe(true);
});
