import { expect } from '@playwright/test';
import { getButton, openPreview, waitForSheet } from '../browser/preview';
import { createTranslator } from '../browser/translator';
import { listReminderInstants, listPendingReminders } from './support/fakePhone';
import { test } from './support/fixtures';
import { addBookingReminder, addNextPark, createTrip } from './support/tripSteps';

const t = createTranslator('de');

const BERLIN_PHONE = {
    language: 'de-DE',
    region: 'DE',
    timeZone: 'Europe/Berlin',
    now: '2027-01-04T09:00:00Z',
};
const FIRST_STOP = {
    parkName: 'Zion',
    startDate: '2027-07-10',
    endDate: '2027-07-13',
    campground: 'Watchman Campground',
};
const NEXT_STOPS = [
    { parkName: 'Bryce Canyon', campground: 'North Campground' },
    { parkName: 'Arches', endDate: '2027-07-18', campground: 'Devils Garden Campground' },
    { parkName: 'Grand Canyon', endDate: '2027-07-21', campground: 'Mather Campground' },
    { parkName: 'Yosemite', endDate: '2027-07-25', campground: 'Upper Pines Campground' },
];

/**
 * 1 day before, 15 minutes before and at each opening. Upper Pines opens on 15 March at 07:00 PDT;
 * the others open 6 months before the first night, at 10:00 EST.
 */
const EXPECTED_INSTANTS_BY_CAMPGROUND = {
    Watchman: ['2027-01-09T15:00:00.000Z', '2027-01-10T14:45:00.000Z', '2027-01-10T15:00:00.000Z'],
    North: ['2027-01-12T15:00:00.000Z', '2027-01-13T14:45:00.000Z', '2027-01-13T15:00:00.000Z'],
    'Devils Garden': [
        '2027-01-14T15:00:00.000Z',
        '2027-01-15T14:45:00.000Z',
        '2027-01-15T15:00:00.000Z',
    ],
    Mather: ['2027-01-17T15:00:00.000Z', '2027-01-18T14:45:00.000Z', '2027-01-18T15:00:00.000Z'],
    'Upper Pines': [
        '2027-03-14T14:00:00.000Z',
        '2027-03-15T13:45:00.000Z',
        '2027-03-15T14:00:00.000Z',
    ],
};

test('plans a 16-day camping loop through five parks in German from Berlin', async ({ page }) => {
    await openPreview(page, BERLIN_PHONE);

    await test.step('plan the first stop for two nonresident adults', async () => {
        await createTrip(page, t, FIRST_STOP);
        await addBookingReminder(page, t, FIRST_STOP.campground);
        await getButton(page, t('party.title')).click();
        const sheet = await waitForSheet(page);
        await sheet
            .getByRole('radiogroup', { name: t('party.residency') })
            .getByRole('radio', { name: t('party.no') })
            .click();
        await sheet.getByRole('button', { name: t('party.save') }).click();
        await expect(sheet).toBeHidden();
    });

    for (const stop of NEXT_STOPS) {
        await test.step(`add ${stop.parkName}`, async () => {
            await addNextPark(page, t, stop);
            await addBookingReminder(page, t, stop.campground);
        });
    }

    await test.step('the trip list shows one route with five stops', async () => {
        await getButton(page, t('common.back')).click();
        await expect(
            page.getByRole('heading', { name: t('trips.stops', { count: 5 }) }),
        ).toBeVisible();
        await expect(page.getByText(t('trips.nights', { count: 15 }))).toBeVisible();
        await expect(
            page.getByRole('button', { name: t('trips.toBook', { count: 1 }) }),
        ).toHaveText([
            /Zion.*10\..*13\. Juli/,
            /Bryce Canyon.*13\..*15\. Juli/,
            /Arches.*15\..*18\. Juli/,
            /Grand Canyon.*18\..*21\. Juli/,
            /Yosemite.*21\..*25\. Juli/,
        ]);
    });

    await test.step('the route costs $970, or $250 with a pass', async () => {
        const expectedText = t('entranceCost.routeWithPass', {
            price: '970 $',
            passPrice: '250 $',
        });
        await expect(page.getByText(expectedText)).toBeVisible();
    });

    await test.step('each campground has its three reminders', async () => {
        for (const [name, expectedInstants] of Object.entries(EXPECTED_INSTANTS_BY_CAMPGROUND)) {
            await expect.poll(() => listReminderInstants(page, name)).toEqual(expectedInstants);
        }
        expect(await listPendingReminders(page)).toHaveLength(15);
    });

    await test.step('a reminder states Berlin time while only the US is on summer time', async () => {
        const reminders = await listPendingReminders(page);
        expect(reminders.at(-1)).toMatchObject({
            title: t('reminders.opensNow', { name: 'Upper Pines Campground' }),
            body: expect.stringMatching(/15\. März, 15:00.*7:00 PDT/),
        });
    });
});
