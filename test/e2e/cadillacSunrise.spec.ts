import { expect, type Page } from '@playwright/test';
import { getButton, openPreview, pickValue, waitForSheet } from '../browser/preview';
import { createTranslator } from '../browser/translator';
import {
    enterForeground,
    listCalendarEvents,
    listReminderInstants,
    listPendingReminders,
    tapLatestReminder,
} from './support/fakePhone';
import { test } from './support/fixtures';
import { addBookingReminder, createTrip } from './support/tripSteps';

const t = createTranslator('en');

const LOS_ANGELES_ZONE = 'America/Los_Angeles';
const MAINE_ZONE = 'America/New_York';
const RESERVATION_NAME = 'Cadillac Summit Road';
const CONFIRMATION_CODE = 'CAD-4821';

function getTicket(page: Page) {
    return getButton(page, `${t('reservationTypes.timed_entry')} ${RESERVATION_NAME}`);
}

/** The entry is on 14 July at 04:30 EDT, with reminders 1 day and 2 hours before. */
async function expectRemindersAndEvents(page: Page, expectedTime: string) {
    const text = { title: RESERVATION_NAME, body: `Wed, Jul 14, ${expectedTime} · Acadia` };
    await expect
        .poll(() => listPendingReminders(page))
        .toEqual([
            { fireAt: '2027-07-13T08:30:00.000Z', ...text },
            { fireAt: '2027-07-14T06:30:00.000Z', ...text },
        ]);
    await expect
        .poll(() => listCalendarEvents(page))
        .toMatchObject([
            { title: 'Acadia', startDate: '2027-07-14', endDate: '2027-07-16' },
            {
                title: RESERVATION_NAME,
                startMs: Date.parse('2027-07-14T08:30:00Z'),
                timeZone: MAINE_ZONE,
            },
        ]);
}

test('a Cadillac Mountain sunrise planned in Los Angeles keeps its time in Maine', async ({
    page,
}) => {
    await openPreview(page, { now: '2027-03-12T18:00:00Z', timeZone: LOS_ANGELES_ZONE });

    await test.step('set reminders for the sale, 90 days ahead at 10:00 EDT', async () => {
        await createTrip(page, t, { parkName: 'Acadia', startDate: '2027-07-14' });
        await addBookingReminder(page, t, RESERVATION_NAME);
        await expect
            .poll(() => listReminderInstants(page, RESERVATION_NAME))
            .toEqual([
                '2027-04-14T14:00:00.000Z',
                '2027-04-15T13:45:00.000Z',
                '2027-04-15T14:00:00.000Z',
            ]);
    });

    await test.step('enter the booking from the reminder on the day of the sale', async () => {
        await enterForeground(page, { now: '2027-04-15T14:00:00Z', timeZone: LOS_ANGELES_ZONE });
        await tapLatestReminder(page);
        await getButton(page, t('reservationTicket.addCode')).click();
        await page
            .getByRole('textbox', { name: t('reservationTicket.confirmationCode') })
            .fill(CONFIRMATION_CODE);
        await pickValue(page, t('reservationEditor.addTime'), '04:30');
        const sheet = await waitForSheet(page, t('timeZoneChoice.title'));
        await sheet.getByRole('radio', { name: '4:30 AM at Acadia' }).click();
        await getButton(page, t('reservationEditor.save')).click();
        await getButton(page, t('tripCalendar.add')).click();
    });

    await test.step('in Los Angeles, the ticket names the time zone of the park', async () => {
        await expect(getTicket(page)).toHaveText(/Wed, Jul 14\s*4:30\sAM\s*EDT$/);
        await expectRemindersAndEvents(page, '4:30 AM EDT');
    });

    await test.step('in Maine, the same time is local time', async () => {
        await enterForeground(page, { now: '2027-07-12T22:00:00Z', timeZone: MAINE_ZONE });
        await expect(getTicket(page)).toHaveText(/Wed, Jul 14\s*4:30\sAM$/);
        await expectRemindersAndEvents(page, '4:30 AM');
    });

    await test.step('the last reminder opens the confirmation code', async () => {
        await getButton(page, t('common.back')).click();
        await expect(page.getByText(CONFIRMATION_CODE)).toBeHidden();
        await enterForeground(page, { now: '2027-07-14T06:30:00Z', timeZone: MAINE_ZONE });
        await tapLatestReminder(page);
        await expect(page.getByText(CONFIRMATION_CODE)).toBeInViewport();
    });
});
