import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildParty } from '../../../test/support/bookings';
import { buildTrip } from '../../../test/support/builders';
import type { Phone } from '../../../test/support/phone';
import { flushUpdates, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import type { Trip } from '../../domain/trip';

const yosemiteTrip = buildTrip();
const zionTrip = buildTrip({
    parkId: 'zion',
    title: 'Zion',
    startDate: '2027-10-02',
    endDate: '2027-10-05',
});

async function openTrips(trips: Trip[]) {
    const phone = await renderApp({ records: { trips } });
    await openTab('Trips');
    return phone;
}

async function openPartySheet(trips: Trip[]) {
    const phone = await openTrips(trips);
    await pressButton(/Summer in Yosemite/);
    await pressButton(/Who’s going\?/);
    return phone;
}

async function answerResidency(name: 'Yes' | 'No') {
    const option = within(screen.getByLabelText('US citizens or residents?')).getByRole('radio', {
        name,
    });
    await flushUpdates(() => fireEvent.press(option));
}

async function readParty(phone: Phone, trip: Trip) {
    return (await phone.readRecords()).trips?.find(({ id }) => id === trip.id)?.party;
}

test('requires an answer about residency', async () => {
    await openPartySheet([yosemiteTrip]);
    await pressButton('Save');
    expect(screen.getByText('Choose Yes or No. Some fees depend on it.')).toBeOnTheScreen();
});

test('shows the total for the saved party', async () => {
    await openPartySheet([yosemiteTrip, zionTrip]);
    await answerResidency('No');
    await pressButton('More adults');
    await pressButton('Save');
    expect(screen.getByText('$335')).toBeOnTheScreen();
});

test('shows what a pass saves across the planned trips', async () => {
    await openPartySheet([yosemiteTrip, zionTrip]);
    await answerResidency('No');
    await pressButton('Save');
    expect(screen.getByText('The all-parks annual pass saves you $220')).toBeOnTheScreen();
});

test('stores the first party on all upcoming trips', async () => {
    const phone = await openPartySheet([yosemiteTrip, zionTrip]);
    await answerResidency('Yes');
    await pressButton('Save');
    expect(await readParty(phone, zionTrip)).toEqual(buildParty());
});

test('keeps the party of another trip by default', async () => {
    const party = buildParty({ adultCount: 5 });
    const phone = await openPartySheet([yosemiteTrip, { ...zionTrip, party }]);
    await answerResidency('No');
    await pressButton('Save');
    expect(await readParty(phone, zionTrip)).toEqual(party);
});

test('keeps the sheet open when the write fails', async () => {
    const phone = await openPartySheet([{ ...yosemiteTrip, party: buildParty() }]);
    phone.storage.remainingWriteCount = 0;
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'More adults' })).toBeOnTheScreen();
});

describe('a road trip', () => {
    const party = buildParty({ isUsResident: false });
    const bryceTrip = buildTrip({
        parkId: 'brca',
        title: 'Bryce',
        startDate: '2027-10-05',
        endDate: '2027-10-07',
        party,
    });

    test('shows its total cost with and without a pass', async () => {
        await openTrips([{ ...zionTrip, party }, bryceTrip]);
        expect(
            screen.getByText('Entrance: $470, or $250 with the all-parks pass'),
        ).toBeOnTheScreen();
    });

    test('shows no cost while a stop has no party', async () => {
        await openTrips([zionTrip, bryceTrip]);
        expect(screen.queryByText(/^Entrance:/)).toBeNull();
    });
});
