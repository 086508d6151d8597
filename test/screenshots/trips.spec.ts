import type { Page } from '@playwright/test';
import type { Fakes } from '../fakes/fakes';
import { getButton, pickValue, scrollContent } from '../browser/preview';
import { defineScreenshots, t } from './capture';
import { closeSheet, dismissToast, openTrips, scrollToSection } from './tripSteps';

const SAMPLE = { scenario: 'sample', timeZone: 'America/Los_Angeles' };
const TRIP_TITLE = 'Summer in Yosemite';

/** The tabs and their content mount after the first frame. */
async function waitForTripTabs(page: Page) {
    await page.getByRole('tab', { name: t('tripDetail.tabs.bookings') }).waitFor();
}

async function openTrip(page: Page) {
    await page.getByRole('button', { name: new RegExp(`^${TRIP_TITLE}`) }).click();
    await waitForTripTabs(page);
}

function getHeading(page: Page, name: string) {
    return page.getByRole('heading', { name, exact: true });
}

defineScreenshots('trips: first trip', { now: '2027-03-12T18:00:00Z' }, async (page, capture) => {
    await openTrips(page);
    await capture('trips-empty');
    await getButton(page, t('trips.newTrip')).click();
    await capture('trip-park-picker');
    await page.getByRole('searchbox').fill('xyz');
    await capture('trip-park-picker-empty');
    await page.getByRole('searchbox').fill('half dome');
    await capture('trip-park-picker-search');
    await getButton(page, 'Yosemite').click();
    await capture('trip-editor-new');
    await pickValue(page, t('tripEditor.startDate'), '2028-05-05');
    await getButton(page, t('tripEditor.save')).click();
    await waitForTripTabs(page);
    await capture('trip-detail-new');
    await scrollToSection(page, t('tripDetail.reservations'));
    await capture('trip-detail-no-reservations');
});

defineScreenshots('trips: list and detail', { ...SAMPLE, ad: 'sample' }, async (page, capture) => {
    await openTrips(page);
    await capture('trips-list');
    await scrollContent(page, 560);
    await capture('trips-list-road-trip');
    await openTrip(page);
    await capture('trip-detail');
    await scrollToSection(page, t('tripDetail.reservations'));
    await capture('trip-detail-reservations');
    await scrollContent(page, 10_000);
    await capture('trip-detail-end');
    await getButton(page, t('tripShare.title')).click();
    await capture('trip-share');
    await closeSheet(page);
    await getButton(page, t('tripDetail.addNextPark')).click();
    await capture('trip-next-park');
    await getButton(page, t('common.back')).click();
    await getButton(page, t('tripCalendar.add')).click();
    await capture('trip-detail-on-calendar');
});

defineScreenshots('trips: editor', SAMPLE, async (page, capture) => {
    await openTrips(page);
    await openTrip(page);
    await getButton(page, t('tripDetail.edit')).click();
    await pickValue(page, t('tripEditor.endDate'), '2027-07-14');
    await getButton(page, t('tripEditor.save')).click();
    await capture('trip-editor-error');
    await getButton(page, t('tripDeletion.delete')).click();
    await capture('trip-delete');
    await page.getByRole('dialog').getByRole('button').last().click();
    await getHeading(page, t('tabs.trips')).waitFor();
    await capture('trips-list-after-deletion');
});

defineScreenshots(
    'trips: permissions denied',
    { ...SAMPLE, notifications: 'denied', calendar: 'denied' },
    async (page, capture) => {
        await openTrips(page);
        await openTrip(page);
        await capture('trip-detail-reminders-off');
        await getButton(page, t('tripCalendar.add')).click();
        await capture('trip-calendar-denied');
    },
);

defineScreenshots(
    'trips: in progress',
    { ...SAMPLE, now: '2027-07-18T18:00:00Z' },
    async (page, capture) => {
        await openTrips(page);
        await capture('trips-list-in-progress');
        await openTrip(page);
        await capture('trip-detail-in-progress');
    },
);

defineScreenshots(
    'trips: ended',
    { ...SAMPLE, now: '2027-10-06T18:00:00Z' },
    async (page, capture) => {
        await openTrips(page);
        await capture('trips-list-road-trip-in-progress');
        await scrollContent(page, 700);
        await openTrip(page);
        await capture('trip-detail-ended');
        await getButton(page, t('common.notNow')).click();
        await capture('trip-detail-past');
    },
);

defineScreenshots(
    'trips: reservations',
    { ...SAMPLE, timeZone: 'Europe/Berlin' },
    async (page, capture) => {
        await openTrips(page);
        await openTrip(page);
        await getButton(page, t('tripDetail.addReservation')).click();
        await capture('reservation-editor-new');
        await pickValue(page, t('reservationEditor.dateLabels.at'), '2027-07-22');
        await getButton(page, t('reservationEditor.save')).click();
        await capture('reservation-editor-errors');
        await page.getByRole('textbox').first().fill('Upper Pines');
        await pickValue(page, t('reservationEditor.addTime'), '16:00');
        await getButton(page, t('timeZoneChoice.chip.park', { zone: 'PDT' })).click();
        await capture('reservation-time-zone');
        await page.getByRole('dialog').getByRole('radio').first().click();
        await pickValue(page, t('reservationEditor.dateLabels.opensAt'), '2027-03-15');
        await pickValue(page, t('reservationEditor.timeLabels.opensAt'), '10:00');
        await closeSheet(page);
        await capture('reservation-time-zone-unanswered');
        await getButton(page, t('reservationEditor.save')).click();
        await capture('reservation-opening-time-zone');
        await page.getByRole('dialog').getByRole('radio').last().click();
        await page.getByRole('dialog').waitFor({ state: 'detached' });
        await scrollContent(page, -10_000);
        await capture('reservation-editor');
        await scrollContent(page, 10_000);
        await capture('reservation-editor-reminders');
        await getButton(page, t('reservationEditor.save')).click();
        await scrollToSection(page, t('tripDetail.reservations'));
        await capture('trip-detail-to-book');

        await getButton(page, t('common.back')).click();
        await page.evaluate(() => {
            const { clock, device, reminders } = (window as Window & { fakes?: Fakes }).fakes!;
            clock.advanceTo('2027-03-15T14:00:00Z');
            device.enterForeground();
            reminders.tapReminder(reminders.delivered.at(-1)!);
        });
        await getHeading(page, t('tripDetail.reservations')).waitFor();
        await capture('trip-detail-from-reminder');
        await getButton(page, 'Valley Floor Tour').click();
        await capture('reservation-editor-edit');
        await getButton(page, t('reservationDeletion.delete')).click();
        await capture('reservation-delete');
    },
);

defineScreenshots('trips: computed booking', SAMPLE, async (page, capture) => {
    await openTrips(page);
    await getButton(page, t('booking.remindMe')).click();
    await dismissToast(page);
    await openTrip(page);
    await scrollToSection(page, t('tripDetail.reservations'));
    await capture('trip-detail-computed-booking');
    await getButton(page, t('reservationTicket.addCode')).click();
    await scrollContent(page, 10_000);
    await capture('reservation-editor-computed');
});

defineScreenshots('trips: large data set', { scenario: 'large' }, async (page, capture) => {
    await openTrips(page);
    await capture('trips-list-large');
    await scrollContent(page, 100_000);
    await capture('trips-list-large-scrolled');
});
