import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildComputedBooking, UPPER_PINES } from '../../../test/support/bookings';
import type { Phone, PhoneOptions } from '../../../test/support/phone';
import {
    enterText,
    flushUpdates,
    pickValue,
    pressButton,
    pressControl,
} from '../../../test/support/renderApp';
import { cabin, toPacificTime, trip } from '../../../test/support/tripScenario';
import { renderTripDetail } from '../../../test/support/tripScreens';
import type { Reservation } from '../../domain/reservation';

const ACADIA = { records: { trips: [{ ...trip, parkId: 'acad' }] } };

async function openNewReservation(options: PhoneOptions = { records: { trips: [trip] } }) {
    const phone = await renderTripDetail(options);
    await pressButton('Add reservation');
    await enterText('Name', 'Sunrise');
    return phone;
}

async function saveAndReadReservations(phone: Phone) {
    await pressButton('Save reservation');
    return (await phone.readRecords()).reservations;
}

test('stores every field', async () => {
    const phone = await openNewReservation();
    await pressControl('radio', 'Timed entry');
    await enterText('Confirmation code', 'TE-1');
    await pickValue(phone, /^Date,/, '2027-07-18');
    await pickValue(phone, /^Time,/, '04:00');
    await pressControl('checkbox', 'At time');
    await enterText('Notes', 'Bring a jacket');
    expect(await saveAndReadReservations(phone)).toMatchObject([
        {
            type: 'timed_entry',
            name: 'Sunrise',
            confirmation: 'TE-1',
            at: toPacificTime('2027-07-18T04:00'),
            reminderOffsetsMin: [1440, 120, 0],
            notes: 'Bring a jacket',
        },
    ]);
});

test('starts with the default offsets of the settings', async () => {
    const phone = await openNewReservation({
        records: { trips: [trip], settings: { defaultOffsetsMin: [10080] } },
    });
    expect(await saveAndReadReservations(phone)).toMatchObject([{ reminderOffsetsMin: [10080] }]);
});

test('is prefilled from the page in the browser', async () => {
    const phone = await renderTripDetail({ records: { trips: [trip] } });
    await pressButton('Apply: Half Dome');
    await pressButton('Add reservation');
    expect(await saveAndReadReservations(phone)).toMatchObject([
        { type: 'permit', name: 'Half Dome', url: expect.stringContaining('recreation.gov') },
    ]);
});

test('previews the time of each reminder', async () => {
    const phone = await openNewReservation();
    await pickValue(phone, /^Time,/, '14:00');
    expect(screen.getByText('Fri, Jul 16, 2:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('Sat, Jul 17, 12:00 PM')).toBeOnTheScreen();
});

test('rejects a date without a time', async () => {
    const phone = await openNewReservation();
    await pickValue(phone, /^Date,/, '2027-07-18');
    expect(await saveAndReadReservations(phone)).toEqual([]);
    expect(screen.getByText('Add a time, or clear the date.')).toBeOnTheScreen();
});

test('scrolls to the first invalid field', async () => {
    await openNewReservation();
    for (const [label, y] of Object.entries({ Notes: 600, 'Confirmation code': 216 })) {
        await enterText(label, 'x'.repeat(2001));
        fireEvent(screen.getByText(label), 'layout', { nativeEvent: { layout: { y } } });
    }
    await pressButton('Save reservation');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200 });
});

test('clears a stored time', async () => {
    const phone = await renderTripDetail({ records: { trips: [trip], reservations: [cabin] } });
    await pressButton('Cabin');
    await pressButton('Clear date and time');
    expect(await saveAndReadReservations(phone)).toMatchObject([{ at: null }]);
});

test('deletes a reservation after a confirmation', async () => {
    const phone = await renderTripDetail();
    await pressButton('Tram tour');
    await pressButton('Delete reservation');
    await pressButton('Delete reservation');
    expect((await phone.readRecords()).reservations).toEqual([cabin]);
});

test('keeps a computed opening that moved while the editor was open', async () => {
    const booking = buildComputedBooking(UPPER_PINES, trip);
    const phone = await renderTripDetail({ records: { trips: [trip], reservations: [booking] } });
    await pressButton('Add confirmation code');
    await flushUpdates(() => phone.reminders.tapReminder(phone.reminders.pending[0]!));
    await pressButton('Edit trip');
    await pickValue(phone, /^Start date/, '2027-08-20');
    await pressButton('Save trip');
    await pressButton('Back');
    expect(await saveAndReadReservations(phone)).toMatchObject([
        { bookingRuleId: booking.bookingRuleId, opensAt: toPacificTime('2027-04-15T07:00') },
    ]);
});

describe('on a device in Los Angeles for a trip to Acadia', () => {
    test('shows a typed time in both zones', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Time,/, '04:00');
        const parkOption = screen.getByRole('radio', { name: '4:00 AM at Acadia' });
        expect(parkOption).toHaveTextContent(/1:00 AM your time/);
    });

    test('shows the date of an equivalent time on another day', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Time,/, '01:00');
        expect(screen.getByText('Fri, Jul 16, 10:00 PM your time')).toBeOnTheScreen();
    });

    test('stores the chosen zone', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Time,/, '04:00');
        await pressControl('radio', '4:00 AM at Acadia');
        expect(await saveAndReadReservations(phone)).toMatchObject([
            { at: { dateTime: '2027-07-17T04:00', timeZone: 'America/New_York' } },
        ]);
    });

    test('asks again instead of saving when the zone sheet was dismissed', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Time,/, '04:00');
        await pressButton('Close');
        expect(await saveAndReadReservations(phone)).toEqual([]);
        expect(screen.getByRole('radio', { name: '4:00 AM at Acadia' })).toBeOnTheScreen();
    });

    test('shows an error when the zone is still missing after Save', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Time,/, '04:00');
        await pressButton('Close');
        await pressButton('Save reservation');
        await pressButton('Close');
        expect(screen.getByText('Choose a time zone.')).toBeOnTheScreen();
    });

    test('changes the zone from its chip', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Time,/, '04:00');
        await pressControl('radio', '4:00 AM at Acadia');
        await pressButton('Park time (EDT)');
        await pressControl('radio', '4:00 AM your time');
        expect(await saveAndReadReservations(phone)).toMatchObject([
            { at: toPacificTime('2027-07-17T04:00') },
        ]);
    });

    test('reuses the zone for the next reservation without asking', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Time,/, '04:00');
        await pressControl('radio', '4:00 AM at Acadia');
        await pressButton('Save reservation');
        await pressButton('Add reservation');
        await pickValue(phone, /^Time,/, '09:00');
        expect(screen.getByRole('button', { name: 'Park time (EDT)' })).toBeOnTheScreen();
    });

    test('asks again for each new opening hour', async () => {
        const phone = await openNewReservation(ACADIA);
        await pickValue(phone, /^Opening time,/, '10:00');
        await pressControl('radio', '10:00 AM at Acadia');
        await pickValue(phone, /^Opening time,/, '11:00');
        expect(screen.getByText('Which time do you mean?')).toBeOnTheScreen();
    });
});

test('reminds 15 minutes before an opening in US Eastern', async () => {
    const phone = await openNewReservation();
    await pickValue(phone, /^Opening date,/, '2027-04-15');
    await pickValue(phone, /^Opening time,/, '10:00');
    await pressControl('radio', '10:00 AM US Eastern');
    await pressControl('checkbox', '15 minutes');
    await pressButton('Save reservation');
    expect(phone.reminders.pending.at(-1)?.fireAt).toEqual(new Date('2027-04-15T13:45:00Z'));
});

test('labels the reminders of an opening in another zone as device time', async () => {
    const phone = await openNewReservation();
    await pickValue(phone, /^Opening date,/, '2027-04-15');
    await pickValue(phone, /^Opening time,/, '10:00');
    await pressControl('radio', '10:00 AM US Eastern');
    expect(screen.getByText('Thu, Apr 15, 5:00 AM your time')).toBeOnTheScreen();
});

describe('offsets of a Remind me booking', () => {
    async function openBooking(fields: Partial<Reservation> = {}) {
        const reservations = [buildComputedBooking(UPPER_PINES, trip, fields)];
        const phone = await renderTripDetail({ records: { trips: [trip], reservations } });
        await pressButton('Add confirmation code');
        return phone;
    }

    test('become the default offsets when a code is entered', async () => {
        const phone = await openBooking();
        await enterText('Confirmation code', 'UP-1');
        expect(await saveAndReadReservations(phone)).toMatchObject([
            { reminderOffsetsMin: [1440, 120] },
        ]);
    });

    test('are restored when the code is cleared before saving', async () => {
        const phone = await openBooking();
        await enterText('Confirmation code', 'UP-1');
        await enterText('Confirmation code', '');
        expect(await saveAndReadReservations(phone)).toMatchObject([
            { reminderOffsetsMin: [1440, 15, 0] },
        ]);
    });

    test('keep a choice made before the code is entered', async () => {
        const phone = await openBooking();
        await pressControl('checkbox', '1 day');
        await enterText('Confirmation code', 'UP-1');
        expect(await saveAndReadReservations(phone)).toMatchObject([
            { reminderOffsetsMin: [15, 0] },
        ]);
    });

    test('keep a stored choice', async () => {
        const phone = await openBooking({ reminderOffsetsMin: [10080] });
        await enterText('Confirmation code', 'UP-1');
        expect(await saveAndReadReservations(phone)).toMatchObject([
            { reminderOffsetsMin: [10080] },
        ]);
    });
});
