import { screen } from '@testing-library/react-native';
import type { Phone } from '../support/phone';
import {
    enterText,
    openTab,
    pickValue,
    pressButton,
    pressControl,
    renderApp,
} from '../support/renderApp';

// The simulated phone is in America/Los_Angeles on 12 March 2027 at 10:00.

async function saveNewTrip(startDate = '2027-03-12', endDate = '2027-03-15') {
    const phone = await renderApp();
    await openTab('Trips');
    await pressButton('New trip');
    await enterText('Search by park or state', 'Yosemite');
    await pressButton('Yosemite');
    await pickValue(phone, /^Start date/, startDate);
    await pickValue(phone, /^End date/, endDate);
    await pressButton('Save trip');
    return phone;
}

async function saveReservationWithTwoHourOffset(phone: Phone, date: string, time: string) {
    await pressControl('tab', 'Bookings');
    await pressButton('Add reservation');
    await enterText('Name', 'Valley Floor Tour');
    await pickValue(phone, /^Date, /, date);
    await pickValue(phone, /^Time, /, time);
    // The default offsets are 1 day and 2 hours.
    await pressControl('checkbox', '1 day');
    await pressButton('Save reservation');
}

test('4. a trip that ends before it starts shows an error and is not saved', async () => {
    const phone = await saveNewTrip('2027-07-17', '2027-07-14');
    expect(screen.getByText('This trip ends before it starts.')).toBeOnTheScreen();
    expect((await phone.readRecords()).trips).toEqual([]);
});

test('5. a reservation tomorrow at 10:00 with a 2-hour offset notifies at 08:00', async () => {
    const phone = await saveNewTrip();
    await saveReservationWithTwoHourOffset(phone, '2027-03-13', '10:00');

    phone.clock.advanceTo('2027-03-13T07:59:59-08:00');
    expect(phone.reminders.delivered).toEqual([]);
    phone.clock.advanceTo('2027-03-13T08:00:00-08:00');
    expect(phone.reminders.delivered).toMatchObject([{ title: 'Valley Floor Tour' }]);
});

test('6. a reservation whose offset has passed is saved without a reminder', async () => {
    const phone = await saveNewTrip();
    phone.reminders.permission.status = 'granted';
    await saveReservationWithTwoHourOffset(phone, '2027-03-12', '11:00');
    expect((await phone.readRecords()).reservations).toMatchObject([
        { name: 'Valley Floor Tour', reminderOffsetsMin: [120] },
    ]);
    expect(phone.reminders.scheduleCallCount).toBe(0);
});

test('7. Add to calendar creates an all-day event that covers the dates', async () => {
    const phone = await saveNewTrip('2027-07-17', '2027-07-21');
    await pressButton('Add to calendar');
    expect(phone.calendar.listEvents()).toMatchObject([
        { kind: 'all_day', title: 'Yosemite', startDate: '2027-07-17', endDate: '2027-07-21' },
    ]);
});

test('8. deleting a trip removes its events and reminders', async () => {
    const phone = await saveNewTrip();
    await saveReservationWithTwoHourOffset(phone, '2027-03-13', '10:00');
    await pressButton('Add to calendar');
    expect([phone.calendar.events.size, phone.reminders.pending.length]).toEqual([2, 1]);

    await pressButton('Edit trip');
    await pressButton('Delete trip');
    await pressButton('Delete trip');
    expect([phone.calendar.events.size, phone.reminders.pending.length]).toEqual([0, 0]);
});
