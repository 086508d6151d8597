import type { Page } from '@playwright/test';
import { getButton, pickValue, scrollContent } from '../browser/preview';
import { buildComputedBooking, buildParty, UPPER_PINES } from '../support/bookings';
import { buildTrip } from '../support/builders';
import { defineScreenshots, t } from './capture';
import { importRecords } from './tripImport';
import { closeSheet, dismissToast, openTrips, scrollToSection } from './tripSteps';

const SAMPLE = { scenario: 'sample', timeZone: 'Europe/Berlin' };
const EMPTY = { now: '2027-03-12T18:00:00Z', timeZone: 'America/Los_Angeles' };

async function createTrip(page: Page, parkName: string, startDate: string) {
    await getButton(page, t('trips.newTrip')).click();
    await page.getByRole('searchbox').fill(parkName);
    await getButton(page, parkName).click();
    await pickValue(page, t('tripEditor.startDate'), startDate);
    await getButton(page, t('tripEditor.save')).click();
    await scrollToSection(page, t('booking.title'));
}

defineScreenshots('booking: timeline', SAMPLE, async (page, capture) => {
    await openTrips(page);
    await capture('booking-next');
    await getButton(page, t('booking.next.confirmed')).click();
    await scrollToSection(page, t('booking.title'));
    await capture('booking-timeline');
    await getButton(page, t('booking.remindMe')).click();
    await getButton(page, t('booking.sameTime', { count: 4 })).click();
    await capture('booking-reminder-set');
    await dismissToast(page);
    await getButton(page, t('booking.sameTime', { count: 4 })).click();
    await getButton(page, t('booking.lottery', { name: 'Half Dome' })).click();
    await capture('booking-sheet-lottery');
    await closeSheet(page);
    await getButton(page, t('booking.reminderSet')).click();
    await capture('booking-sheet-campground');
    await closeSheet(page);
    await getButton(page, t('booking.basedOnDates')).click();
    await capture('booking-help');
    await closeSheet(page);
    await getButton(page, t('booking.showAll', { total: 10 })).click();
    await scrollContent(page, 480);
    await capture('booking-timeline-all');
    await scrollToSection(page, t('entranceCost.title'));
    await capture('cost-resident');
    await getButton(page, t('common.back')).click();
    await capture('booking-next-reminder-set');
});

defineScreenshots('booking: entry reservations', EMPTY, async (page, capture) => {
    await openTrips(page);
    await createTrip(page, 'Rocky Mountain', '2027-08-20');
    await capture('booking-entry-not-announced');
    await scrollContent(page, 520);
    await capture('booking-entry-rows');
    await getButton(page, t('common.back')).click();
    await capture('booking-next-expected');
    await createTrip(page, 'Haleakalā', '2027-06-13');
    await capture('booking-entry-standing-rule');
});

defineScreenshots('booking: booked entry', EMPTY, async (page, capture) => {
    const trip = buildTrip({ parkId: 'acad', title: 'Sunrise in Acadia' });
    const booking = buildComputedBooking('acad-cadillac-summit-road', trip, {
        confirmation: 'CAD-4821',
    });
    await importRecords(page, { trips: [trip], reservations: [booking] });
    await openTrips(page);
    await getButton(page, trip.title).click();
    await capture('booking-entry-booked');
});

defineScreenshots('booking: few rules', EMPTY, async (page, capture) => {
    await openTrips(page);
    await createTrip(page, 'Denali', '2028-07-10');
    await capture('booking-unknown-hour');
    await getButton(page, t('common.back')).click();
    await capture('booking-next-unknown-hour');
    await createTrip(page, 'Mammoth Cave', '2027-05-01');
    await capture('booking-undated');
    await getButton(page, t('common.back')).click();
    await createTrip(page, 'Saguaro', '2027-04-01');
    await capture('booking-none');
});

defineScreenshots(
    'booking: inactive reminders',
    { ...EMPTY, notifications: 'denied' },
    async (page, capture) => {
        await openTrips(page);
        await createTrip(page, 'Acadia', '2027-07-14');
        await getButton(page, t('booking.remindMe')).click();
        await capture('booking-reminders-off');
        await dismissToast(page);
        await getButton(page, t('tripDetail.edit')).click();
        await pickValue(page, t('tripEditor.startDate'), '2027-12-10');
        await getButton(page, t('tripEditor.save')).click();
        await capture('booking-paused');
    },
);

defineScreenshots('booking: campground rules', EMPTY, async (page, capture) => {
    await page.getByRole('searchbox').fill('Yosemite');
    await getButton(page, 'Yosemite').click();
    await page
        .getByText(t('booking.summary.confirmed', { schedules: '' }).trim())
        .nth(1)
        .scrollIntoViewIfNeeded();
    await capture('booking-rule-summary');
});

defineScreenshots('booking: entrance cost', EMPTY, async (page, capture) => {
    await openTrips(page);
    await createTrip(page, 'Bryce Canyon', '2027-10-20');
    await getButton(page, t('common.back')).click();
    await createTrip(page, 'Zion', '2027-10-02');
    await capture('booking-zion');
    await scrollToSection(page, t('entranceCost.title'));
    await capture('cost-unanswered');
    await getButton(page, t('party.title')).click();
    await capture('cost-party');
    await getButton(page, t('party.save')).click();
    await capture('cost-party-error');
    await page
        .getByRole('radio', { name: t('party.no'), exact: true })
        .first()
        .click();
    await getButton(page, t('party.save')).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await scrollToSection(page, t('entranceCost.title'));
    await capture('cost-nonresident');
});

defineScreenshots('booking: closures and mismatches', EMPTY, async (page, capture) => {
    const party = buildParty({ entryMode: 'motorcycle', adultCount: 4 });
    const trip = buildTrip({ parkId: 'mora', title: 'Rainier ride', party });
    const reservations = [buildComputedBooking(UPPER_PINES, trip, { confirmation: 'UP-20931' })];
    await importRecords(page, { trips: [trip], reservations });
    await openTrips(page);
    await capture('booking-next-same-zone');
    await page.getByRole('button', { name: trip.title }).last().click();
    await scrollToSection(page, t('tripDetail.reservations'));
    await capture('booking-other-park');
    await scrollToSection(page, t('entranceCost.title'));
    await capture('cost-motorcycles');
    await getButton(page, t('booking.showAll', { total: 6 })).click();
    const closedRow = getButton(page, 'Ohanapecosh Campground');
    await closedRow.scrollIntoViewIfNeeded();
    await capture('booking-closed-campground');
    await closedRow.click();
    await capture('booking-sheet-closed-campground');
});

defineScreenshots('booking: older source', EMPTY, async (page, capture) => {
    await openTrips(page);
    await createTrip(page, 'Hot Springs', '2027-11-10');
    await capture('booking-older-source');
});
