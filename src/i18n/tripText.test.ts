import { buildReservation, buildTrip } from '../../test/support/builders';
import { createTestFormatter } from '../../test/support/formatter';
import { formatBookingCount } from './tripText';

test('counts a paused booking as still to book', () => {
    const trip = buildTrip();
    const reservations = [
        buildReservation(trip),
        buildReservation(trip, { bookingRuleId: 'yose-half-dome' }),
    ];

    expect(formatBookingCount(reservations, createTestFormatter())).toBe('1 booking · 1 to book');
});
