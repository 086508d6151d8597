import {
    buildComputedBooking,
    getOpening,
    HALF_DOME,
    UPPER_PINES,
} from '../../test/support/bookings';
import type { Phone, PhoneOptions } from '../../test/support/phone';
import { flushPromises } from '../../test/support/startStore';
import { startTripScenario, toPacificTime, trip } from '../../test/support/tripScenario';
import type { BookingOpening } from '../domain/bookingOpenings';
import type { Reservation } from '../domain/reservation';
import {
    addBookingReminder,
    refreshComputedBookings,
    removeBookingReminder,
} from './bookings.thunks';

const upperPines = getOpening(UPPER_PINES, trip);

const startWithReservations = (...reservations: Reservation[]) =>
    startTripScenario({ records: { trips: [trip], reservations } });

async function addReminders(openings: BookingOpening[], options: PhoneOptions = {}) {
    const { phone, store } = await startTripScenario({ records: { trips: [trip] }, ...options });
    await Promise.all(openings.map((opening) => store.dispatch(addBookingReminder(opening))));
    await flushPromises();
    return phone;
}

const readReservations = async (phone: Phone) => (await phone.readRecords()).reservations;

const listTriggers = (phone: Phone) =>
    phone.reminders.pending.map(({ fireAt }) => fireAt.toISOString().slice(0, 16)).sort();

describe('addBookingReminder', () => {
    test('stores a reservation to book, with its link', async () => {
        expect(await readReservations(await addReminders([upperPines]))).toMatchObject([
            {
                type: 'campsite',
                name: 'Upper Pines Campground',
                confirmation: '',
                url: 'https://www.recreation.gov/camping/campgrounds/232447',
                opensAt: toPacificTime('2027-03-15T07:00'),
            },
        ]);
    });

    test('reminds 1 day before, 15 minutes before and at the opening time', async () => {
        expect(listTriggers(await addReminders([upperPines]))).toEqual([
            '2027-03-14T14:00',
            '2027-03-15T13:45',
            '2027-03-15T14:00',
        ]);
    });

    test('reminds the day before a lottery with unknown hours opens and closes', async () => {
        const phone = await addReminders([getOpening(HALF_DOME, trip)], {
            now: '2027-02-01T00:00:00Z',
        });
        expect(listTriggers(phone)).toEqual(['2027-02-28T17:00', '2027-03-30T16:00']);
    });

    test('includes "usually" in a reminder for the default hour of a platform', async () => {
        const zionTrip = { ...trip, parkId: 'zion' };
        const phone = await addReminders([getOpening('zion-south-campground', zionTrip)], {
            records: { trips: [zionTrip] },
        });
        expect(phone.reminders.pending[0]?.body).toContain('usually 7:00');
    });

    test('stores one reservation for two concurrent calls', async () => {
        expect(await readReservations(await addReminders([upperPines, upperPines]))).toHaveLength(
            1,
        );
    });

    test('stores one reservation for each day of a one-day booking', async () => {
        const openings = [1, 2].map((dayIndex) =>
            getOpening(HALF_DOME, trip, { dayIndex, releaseId: 'daily-lottery' }),
        );
        expect(await readReservations(await addReminders(openings))).toHaveLength(2);
    });

    test('requests reminder permission', async () => {
        const phone = await addReminders([upperPines], { notifications: 'grant' });
        expect(phone.reminders.permission.status).toBe('granted');
    });

    test('stores the reservation when permission is denied', async () => {
        expect(
            await readReservations(await addReminders([upperPines], { notifications: 'denied' })),
        ).toHaveLength(1);
    });
});

describe('removeBookingReminder', () => {
    async function removeReminder(reservation: Reservation) {
        const { phone, store } = await startWithReservations(reservation);
        await store.dispatch(removeBookingReminder(reservation.id));
        await flushPromises();
        return phone;
    }

    const annotatedBooking = buildComputedBooking(UPPER_PINES, trip, { notes: 'Loop A' });

    test('deletes a reservation without user input', async () => {
        expect(
            await readReservations(await removeReminder(buildComputedBooking(UPPER_PINES, trip))),
        ).toEqual([]);
    });

    test('keeps a reservation that has notes', async () => {
        expect(await readReservations(await removeReminder(annotatedBooking))).toMatchObject([
            { notes: 'Loop A' },
        ]);
    });

    test('cancels the reminders of a reservation that it keeps', async () => {
        expect(listTriggers(await removeReminder(annotatedBooking))).toEqual([]);
    });
});

describe('refreshComputedBookings', () => {
    const booking = buildComputedBooking(UPPER_PINES, trip);

    test('corrects an outdated window without changing `updatedAt`', async () => {
        const { phone, store } = await startWithReservations({
            ...booking,
            opensAt: toPacificTime('2027-03-15T10:00'),
        });
        await store.dispatch(refreshComputedBookings());
        expect(await readReservations(phone)).toEqual([booking]);
    });

    test('executes no statement when every window is current', async () => {
        const { phone, store } = await startWithReservations(booking);
        const { statementCount } = phone.storage;
        await store.dispatch(refreshComputedBookings());
        expect(phone.storage.statementCount).toBe(statementCount);
    });
});
