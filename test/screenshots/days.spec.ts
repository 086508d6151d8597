import type { Page } from '@playwright/test';
import { getButton, pickValue, scrollContent } from '../browser/preview';
import { buildPlanItem, buildReservation, buildTrip } from '../support/builders';
import { defineScreenshots, t } from './capture';
import { importRecords, openTripTab } from './tripImport';

const SAMPLE_TITLE = 'Summer in Yosemite';
const END_DISTANCE = 10_000;

function selectDay(page: Page, dayIndex: number) {
    const picker = page.getByRole('radiogroup', { name: t('days.day'), exact: true });
    return picker.getByRole('radio').nth(dayIndex).click();
}

defineScreenshots('days: plan', { scenario: 'sample' }, async (page, capture) => {
    await openTripTab(page, SAMPLE_TITLE, 'days');
    await selectDay(page, 4);
    await capture('days-empty');
    await selectDay(page, 1);
    await capture('days-plan');
    await scrollContent(page, END_DISTANCE);
    await capture('days-plan-end');

    await getButton(page, t('days.addOuting')).click();
    await capture('days-picker-hikes');
    await page.getByRole('radio', { name: t('parkDetail.tabs.drives') }).click();
    await capture('days-picker-drives');
    await getButton(page, /^Tioga Road/).click();

    await getButton(page, 'Grizzly Giant Loop').click();
    await capture('days-editor-hike');
    await getButton(page, t('planEditor.remove')).scrollIntoViewIfNeeded();
    await capture('days-editor-hike-end');
    await getButton(page, t('planEditor.remove')).click();
    await capture('days-removed');
    await getButton(page, t('common.undo')).click();

    await getButton(page, t('days.addNote')).click();
    await pickValue(page, t('planEditor.startTime'), '12:30');
    await getButton(page, t('planEditor.save')).click();
    await capture('days-editor-note-error');
});

defineScreenshots('days: full day', { now: '2027-03-12T18:00Z' }, async (page, capture) => {
    const trip = buildTrip();
    const planItems = [
        { name: 'Sunrise at Tunnel View', startTime: '05:45' },
        { kind: 'hike', catalogId: 'yose-mirror-lake', name: 'Mirror Lake' } as const,
        { name: 'Rent bikes', startTime: '10:00' },
        { name: 'Picnic', startTime: '12:30' },
        { kind: 'drive', catalogId: 'yose-wawona-road', name: 'Wawona Road' } as const,
        { kind: 'hike', catalogId: 'yose-taft-point', name: 'Taft Point' } as const,
        { name: 'Dinner', startTime: '19:00' },
        { name: 'Stargazing', startTime: '22:00' },
    ].map((fields, sortIndex) => buildPlanItem(trip, { ...fields, sortIndex }));
    await importRecords(page, { trips: [trip], planItems });
    await openTripTab(page, trip.title, 'days');
    await getButton(page, /Stargazing/).evaluate((row) => row.scrollIntoView({ block: 'end' }));
    await scrollContent(page, 40);
    await capture('days-full');

    const handle = getButton(page, t('reorder.handle', { name: 'Wawona Road' }));
    await handle.hover();
    const { x, y } = (await handle.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + 24, y + 100, { steps: 8 });
    await capture('days-drag');
    await page.mouse.up();
    await capture('days-drop');
});

defineScreenshots('days: daylight', { now: '2027-06-20T23:00:00Z' }, async (page, capture) => {
    const trips = [
        { title: 'Denali', parkId: 'dena', startDate: '2027-06-01', endDate: '2027-07-30' },
        { title: 'Arctic summer', parkId: 'gaar', startDate: '2027-07-14', endDate: '2027-07-16' },
        { title: 'Kobuk Valley', parkId: 'kova', startDate: '2027-07-13', endDate: '2027-07-14' },
        { title: 'Samoa', parkId: 'npsa', startDate: '2027-09-05', endDate: '2027-09-05' },
        { title: 'Arches', parkId: 'arch', startDate: '2027-11-07', endDate: '2027-11-14' },
        { title: 'Arctic winter', parkId: 'gaar', startDate: '2027-12-20', endDate: '2027-12-23' },
        { title: 'Leap day', parkId: 'jeff', startDate: '2028-02-29', endDate: '2028-03-01' },
    ].map((fields) => buildTrip(fields));
    await importRecords(page, { trips });
    for (const { title, parkId, startDate } of trips) {
        await openTripTab(page, title, 'days');
        await capture(`days-daylight-${parkId}-${startDate}`);
        await getButton(page, t('common.back')).click();
    }
});

defineScreenshots('days: shortened trip', { now: '2027-03-12T18:00Z' }, async (page, capture) => {
    const trip = buildTrip({ endDate: '2027-07-18' });
    const planItems = [
        { kind: 'hike', catalogId: 'yose-half-dome', name: 'Half Dome' } as const,
        { kind: 'hike', catalogId: 'zion-angels-landing', name: 'Angels Landing' } as const,
        { name: 'Pizza in Curry Village, then pick up firewood before the store closes' },
        { kind: 'drive', catalogId: 'yose-tioga-road', name: 'Tioga Road', dayIndex: 3 } as const,
        { name: 'Return the bikes', startTime: '10:30', dayIndex: 4 },
    ].map((fields, sortIndex) => buildPlanItem(trip, { ...fields, sortIndex }));
    const reservations = [buildReservation(trip, { tripDayIndex: 0, opensOn: '2027-07-01' })];
    await importRecords(page, { trips: [trip], planItems, reservations });
    await openTripTab(page, trip.title, 'days');
    await getButton(page, /^Angels Landing/).scrollIntoViewIfNeeded();
    await capture('days-untimed');
    await scrollContent(page, END_DISTANCE);
    await capture('days-unscheduled');
});

for (const scenario of ['sample', 'empty']) {
    defineScreenshots(`days: add to trip, ${scenario}`, { scenario }, async (page, capture) => {
        await page.locator('input').first().fill('Yosemite');
        await getButton(page, /^Yosemite/).click();
        await getButton(page, /Mist Trail to Nevada Fall/).click();
        await getButton(page, t('parkOutings.addToTrip')).click();
        await capture(`days-add-to-trip-${scenario}`);
    });
}
