import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton, openTab, pickValue } from '../../browser/preview';

interface TripInput {
    parkName: string;
    startDate: string;
    /** Defaults to the editor's two nights. */
    endDate?: string;
}

/** Starts on any tab and ends on the new trip's screen. */
export async function createTrip(page: Page, t: TFunction, trip: TripInput) {
    await openTab(page, t('tabs.trips'));
    await getButton(page, t('trips.newTrip')).click();
    await selectPark(page, trip.parkName);
    await pickValue(page, t('tripEditor.startDate'), trip.startDate);
    await saveTrip(page, t, trip.endDate);
}

/** Starts on a trip's screen and ends on the screen of the trip that follows it. */
export async function addNextPark(page: Page, t: TFunction, trip: Omit<TripInput, 'startDate'>) {
    await getButton(page, t('tripDetail.addNextPark')).click();
    await selectPark(page, trip.parkName);
    await saveTrip(page, t, trip.endDate);
}

/** Presses Remind me on the first timeline row of the booking rule `name`. */
export async function addBookingReminder(page: Page, t: TFunction, name: string) {
    const getAction = (action: string) =>
        getButton(page, t('booking.actionLabel', { action, name }));
    await getAction(t('booking.remindMe')).click();
    await getAction(t('booking.reminderSet')).waitFor();
}

async function selectPark(page: Page, parkName: string) {
    await page.getByRole('searchbox').fill(parkName);
    await getButton(page, new RegExp(`^${parkName}`)).click();
}

async function saveTrip(page: Page, t: TFunction, endDate?: string) {
    if (endDate) {
        await pickValue(page, t('tripEditor.endDate'), endDate);
    }
    await getButton(page, t('tripEditor.save')).click();
    await getButton(page, t('tripDetail.edit')).waitFor();
}
