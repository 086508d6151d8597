import { buildComputedBooking, HALF_DOME } from '../../test/support/bookings';
import { flushPromises } from '../../test/support/startStore';
import {
    listReminderTitles,
    startTripScenario,
    toPacificTime,
    tour,
    trip,
} from '../../test/support/tripScenario';
import { deleteReservation, saveReservation } from './reservations.thunks';

const FRESH_INSTALL_OPTIONS = { records: { trips: [trip] }, notifications: 'grant' as const };

test('an edit keeps createdAt and sets updatedAt', async () => {
    const { store } = await startTripScenario();
    await store.dispatch(saveReservation(tour));
    expect(store.getState().reservations[tour.id]).toEqual({
        ...tour,
        updatedAt: '2027-03-12T18:00:00.000Z',
    });
});

test('an edit replaces the reminder', async () => {
    const records = { trips: [trip], reservations: [tour] };
    const { phone, store } = await startTripScenario({ records });
    await store.dispatch(saveReservation({ ...tour, at: toPacificTime('2027-07-19T10:00') }));
    await flushPromises();
    expect(phone.reminders.pending).toMatchObject([{ fireAt: new Date('2027-07-19T15:00:00Z') }]);
});

test('a typed date moves the window of a computed one-day booking', async () => {
    const booking = buildComputedBooking(HALF_DOME, trip, { releaseId: 'daily-lottery' });
    const { store } = await startTripScenario();
    await store.dispatch(saveReservation({ ...booking, at: toPacificTime('2027-07-20T06:00') }));
    expect(store.getState().reservations[booking.id]).toMatchObject({
        tripDayIndex: 3,
        opensOn: '2027-07-18',
    });
});

test('the first save requests permission and then schedules the reminder', async () => {
    const { phone, store } = await startTripScenario(FRESH_INSTALL_OPTIONS);
    await store.dispatch(saveReservation(tour));
    await flushPromises();
    expect(listReminderTitles(phone)).toEqual(['Tram tour']);
});

test('a save resolves while the permission prompt is unanswered', async () => {
    const { phone, store } = await startTripScenario(FRESH_INSTALL_OPTIONS);
    jest.spyOn(phone.reminders, 'requestPermission').mockReturnValue(new Promise(() => {}));
    await expect(store.dispatch(saveReservation(tour))).resolves.toBeUndefined();
});

test('a deletion cancels only the reminder of that reservation', async () => {
    const { phone, store } = await startTripScenario();
    await store.dispatch(deleteReservation(tour.id));
    await flushPromises();
    expect(listReminderTitles(phone)).toEqual(['Cabin']);
});
