import { buildComputedBooking, HALF_DOME } from '../../test/support/bookings';
import { buildReservation, buildTrip } from '../../test/support/builders';
import { listBookableRules } from '../catalog/bookingRules';
import { getPark } from '../catalog/parks';
import { listRuleOpenings } from './bookingOpenings';
import { buildTimeline, type TimelineRow } from './bookingTimeline';
import type { Reservation } from './reservation';
import type { Trip } from './trip';

const yosemiteTrip = buildTrip();

function getTimeline(trip: Trip, reservations: Reservation[] = [], today = '2027-03-12') {
    const openings = listBookableRules(trip.parkId).flatMap((rule) =>
        listRuleOpenings(rule, trip, reservations, today),
    );
    return buildTimeline(
        openings,
        reservations,
        getPark(trip.parkId).reservation.rules,
        Date.parse(today),
    );
}

const listNames = (rows: TimelineRow[]) => rows.map(({ opening }) => opening.rule.name);

test('prioritizes the three bookings that are most in demand, by opening time', () => {
    expect(listNames(getTimeline(yosemiteTrip).primaryRows)).toEqual([
        'Yosemite Lodges',
        'Half Dome',
        'Upper Pines Campground',
    ]);
});

test('groups the campgrounds that open together', () => {
    expect(
        getTimeline(yosemiteTrip).featuredRow?.otherOpenings.map(({ rule }) => rule.name),
    ).toEqual([
        'Lower Pines Campground',
        'North Pines Campground',
        'Wawona Campground',
        'Hodgdon Meadow Campground',
    ]);
});

test('lists entry reservations before bookings that open earlier', () => {
    const { primaryRows } = getTimeline(buildTrip({ parkId: 'acad' }));
    expect(listNames(primaryRows).slice(0, 3)).toEqual([
        'Cadillac Summit Road',
        'Cadillac Summit Road',
        'Blackwoods Campground',
    ]);
});

test('lists a closed lottery last', () => {
    expect(getTimeline(yosemiteTrip).rows.at(-1)).toMatchObject({
        status: 'closed',
        opening: { release: { id: 'weekly-lottery' } },
    });
});

test('prioritizes the next opening regardless of its demand', () => {
    expect(listNames(getTimeline(yosemiteTrip, [], '2027-05-01').primaryRows)).toContain(
        'Tuolumne Meadows Campground',
    );
});

test('prioritizes the next opening also when an entry reservation opens later', () => {
    const { primaryRows } = getTimeline(buildTrip({ parkId: 'romo' }), [], '2027-06-20');
    expect(primaryRows.map(({ opening }) => opening.window.opensOn)).toContain('2027-07-03');
});

test('prioritizes a booking that has a reminder regardless of its demand', () => {
    const reservation = buildComputedBooking('yose-camp-4', yosemiteTrip);
    expect(listNames(getTimeline(yosemiteTrip, [reservation]).primaryRows)).toContain('Camp 4');
});

test('prioritizes no campground once a campsite is confirmed', () => {
    const campsite = buildReservation(yosemiteTrip, { type: 'campsite', confirmation: 'A1' });
    expect(listNames(getTimeline(yosemiteTrip, [campsite]).primaryRows)).toEqual([
        'Yosemite Lodges',
        'Half Dome',
        'Wilderness Permit',
    ]);
});

test('skips the later release of a permit that is confirmed', () => {
    const permit = buildComputedBooking(HALF_DOME, yosemiteTrip, { confirmation: 'A1' });
    expect(getTimeline(yosemiteTrip, [permit], '2027-07-13').featuredRow).toBeUndefined();
});

test('skips a permit that was confirmed under the name of its rule', () => {
    const permit = buildReservation(yosemiteTrip, { name: 'Half Dome', confirmation: 'A1' });
    expect(listNames(getTimeline(yosemiteTrip, [permit]).primaryRows)).not.toContain('Half Dome');
});

describe('the featured row', () => {
    function getFeaturedName(parkId: string, today: string) {
        return getTimeline(buildTrip({ parkId }), [], today).featuredRow?.opening.rule.name;
    }

    test('is an entry reservation, although a campground opens earlier', () => {
        expect(getFeaturedName('romo', '2027-01-04')).toBe('Timed Entry + Bear Lake Road');
    });

    test('is the campground most in demand, although a lottery opens earlier', () => {
        expect(getFeaturedName('yose', '2027-01-04')).toBe('Upper Pines Campground');
    });

    test('is a campground, although a permit is more in demand', () => {
        expect(getFeaturedName('zion', '2027-01-04')).toBe('Watchman Campground');
    });

    test('is a campground, although a shuttle is more in demand', () => {
        expect(getFeaturedName('glac', '2026-12-01')).toBe('Many Glacier Campground');
    });

    test('is not the later release of a campground', () => {
        expect(getFeaturedName('mora', '2027-01-18')).toMatch(/Wonderland/);
    });

    test('is a permit once every other sale has opened', () => {
        expect(getFeaturedName('arch', '2027-03-12')).toBe('Fiery Furnace');
    });

    test('is a primary row regardless of its demand', () => {
        const { featuredRow, primaryRows } = getTimeline(buildTrip({ parkId: 'mora' }));
        expect(primaryRows).toContain(featuredRow);
    });
});

describe('a closed campground', () => {
    const { rows, primaryRows } = getTimeline(buildTrip({ parkId: 'mora' }), [], '2027-01-01');

    test('has its own row', () => {
        expect(listNames(rows)).toContain('Ohanapecosh Campground');
    });

    test('is not a primary row', () => {
        expect(listNames(primaryRows)).not.toContain('Ohanapecosh Campground');
    });
});
