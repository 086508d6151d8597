import type { Page } from '@playwright/test';
import type { Fakes } from '../../fakes/fakes';

/** The preview's `window.fakes`. It exists only inside `page.evaluate`. */
declare const fakes: Fakes;

/** Returns the pending reminders, earliest first, with `fireAt` in ISO 8601 and ASCII spaces. */
export async function listPendingReminders(page: Page) {
    const reminders = await page.evaluate(() => fakes.reminders.pending);
    return reminders
        .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
        .map(({ fireAt, title, body }) => ({
            fireAt: fireAt.toISOString(),
            title: title.replace(/\s/g, ' '),
            body: body.replace(/\s/g, ' '),
        }));
}

/** Returns the triggers of the pending reminders whose title contains `reservationName`. */
export async function listReminderInstants(page: Page, reservationName: string) {
    const reminders = await listPendingReminders(page);
    return reminders
        .filter(({ title }) => title.includes(reservationName))
        .map(({ fireAt }) => fireAt);
}

export function tapLatestReminder(page: Page) {
    return page.evaluate(() => fakes.reminders.tapReminder(fakes.reminders.delivered.at(-1)!));
}

export function listCalendarEvents(page: Page) {
    return page.evaluate(() => fakes.calendar.listEvents());
}

/** Simulates a return from the background at the instant `now`, in `timeZone`. */
export function enterForeground(page: Page, environment: { now: string; timeZone: string }) {
    return page.evaluate(({ now, timeZone }) => {
        fakes.clock.advanceTo(now);
        fakes.device.enterForeground({ timeZone });
    }, environment);
}

export async function waitForSharedFile(page: Page) {
    const fileHandle = await page.waitForFunction(() => fakes.files.sharedFiles.at(-1)!);
    return fileHandle.jsonValue();
}

/** Sets the content that the file picker returns. */
export async function setPickedFile(page: Page, text: string) {
    await page.evaluate((content) => (fakes.files.pickedContent = content), text);
}
