import { DEFAULT_NOW } from '../../test/fakes/fakes';
import { buildTrip, buildVisit } from '../../test/support/builders';
import { createPhone, type PhoneOptions } from '../../test/support/phone';
import { startStore } from '../../test/support/startStore';
import { PARKS } from '../catalog/parks';
import { deleteTrip } from './trips.thunks';
import {
    deleteVisit,
    deleteVisitDate,
    recordTripVisit,
    recordVisits,
    recordVisitToday,
    restoreVisit,
    updateVisitDate,
} from './visits.thunks';

const TRIP = buildTrip({ parkId: 'arch', startDate: '2027-02-19', endDate: '2027-02-21' });
const VISIT = buildVisit({ parkId: 'arch', visitedOn: '1974', returnVisitDates: ['2019-07'] });
const TRIP_VISIT = { ...VISIT, tripId: TRIP.id };

async function startPhone(options?: PhoneOptions) {
    const phone = await createPhone(options);
    const { dispatch } = await startStore(phone);
    return { phone, dispatch, readVisits: async () => (await phone.readRecords()).visits };
}

describe('recordVisitToday', () => {
    test('records the date in the time zone of the device', async () => {
        const { dispatch, readVisits } = await startPhone({
            now: '2027-03-13T02:00:00.000Z',
            device: { timeZone: 'America/Denver' },
        });

        await dispatch(recordVisitToday('arch'));

        expect(await readVisits()).toMatchObject([{ parkId: 'arch', visitedOn: '2027-03-12' }]);
    });

    test('leaves a visited park unchanged', async () => {
        const { dispatch, readVisits } = await startPhone({ records: { visits: [VISIT] } });

        await dispatch(recordVisitToday('arch'));

        expect(await readVisits()).toEqual([VISIT]);
    });
});

describe('recordTripVisit', () => {
    test('records the start date and the id of the trip', async () => {
        const { dispatch, readVisits } = await startPhone({ records: { trips: [TRIP] } });

        await dispatch(recordTripVisit(TRIP));

        expect(await readVisits()).toMatchObject([{ visitedOn: '2027-02-19', tripId: TRIP.id }]);
    });

    test('adds one return visit when it is dispatched twice', async () => {
        const { dispatch, readVisits } = await startPhone({
            records: { trips: [TRIP], visits: [VISIT] },
        });

        await Promise.all([dispatch(recordTripVisit(TRIP)), dispatch(recordTripVisit(TRIP))]);

        expect(await readVisits()).toMatchObject([
            { visitedOn: '1974', returnVisitDates: ['2019-07', '2027-02-19'] },
        ]);
    });

    test('adds no return visit when the park was marked during the trip', async () => {
        const visit = buildVisit({ parkId: 'arch', visitedOn: '2027-02-20' });
        const { dispatch, readVisits } = await startPhone({
            records: { trips: [TRIP], visits: [visit] },
        });

        await dispatch(recordTripVisit(TRIP));

        expect(await readVisits()).toEqual([visit]);
    });
});

describe('recordVisits', () => {
    test('stores 41 visits with one write statement', async () => {
        const { phone, dispatch, readVisits } = await startPhone();
        phone.storage.remainingWriteCount = 1;

        await dispatch(
            recordVisits(PARKS.slice(0, 41).map(({ id }) => ({ parkId: id, date: null }))),
        );

        expect(await readVisits()).toHaveLength(41);
    });

    test('stores nothing when one date is in the future', async () => {
        const { dispatch, readVisits } = await startPhone();
        const entries = [
            { parkId: 'arch', date: '1974' },
            { parkId: 'zion', date: '2027-04' },
        ];

        await expect(dispatch(recordVisits(entries))).rejects.toThrow('"2027-04" is after today');

        expect(await readVisits()).toEqual([]);
    });

    test('keeps the dates of a visited park when its entry has no date', async () => {
        const { dispatch, readVisits } = await startPhone({ records: { visits: [VISIT] } });

        await dispatch(recordVisits([{ parkId: 'arch', date: null }]));

        expect(await readVisits()).toEqual([VISIT]);
    });
});

describe('updateVisitDate', () => {
    test('changes only the date and updatedAt', async () => {
        const { dispatch, readVisits } = await startPhone({ records: { visits: [VISIT] } });

        await dispatch(updateVisitDate('arch', '1974', '1938-06'));

        expect(await readVisits()).toEqual([
            { ...VISIT, visitedOn: '1938-06', updatedAt: DEFAULT_NOW },
        ]);
    });

    test.each([
        ['2028', 'is after today'],
        ['1974-02-30', 'invalidDate'],
    ])('rejects %s', async (date, expectedMessage) => {
        const { dispatch } = await startPhone({ records: { visits: [VISIT] } });

        await expect(dispatch(updateVisitDate('arch', '1974', date))).rejects.toThrow(
            expectedMessage,
        );
    });
});

test('deleteVisitDate keeps the other dates', async () => {
    const { dispatch, readVisits } = await startPhone({ records: { visits: [VISIT] } });

    await dispatch(deleteVisitDate('arch', '1974'));

    expect(await readVisits()).toMatchObject([{ visitedOn: '2019-07', returnVisitDates: [] }]);
});

describe('restoreVisit', () => {
    async function startWithDeletedVisit() {
        const context = await startPhone({ records: { trips: [TRIP], visits: [TRIP_VISIT] } });
        await context.dispatch(deleteVisit('arch'));
        return context;
    }

    test('restores the whole record', async () => {
        const { dispatch, readVisits } = await startWithDeletedVisit();

        await dispatch(restoreVisit(TRIP_VISIT));

        expect(await readVisits()).toEqual([TRIP_VISIT]);
    });

    test('clears tripId when the trip was deleted after the visit', async () => {
        const { dispatch, readVisits } = await startWithDeletedVisit();
        await dispatch(deleteTrip(TRIP.id));

        await dispatch(restoreVisit(TRIP_VISIT));

        expect(await readVisits()).toEqual([VISIT]);
    });

    test('keeps a date that was recorded after the deletion', async () => {
        const { dispatch, readVisits } = await startWithDeletedVisit();
        await dispatch(recordVisits([{ parkId: 'arch', date: '2025' }]));

        await dispatch(restoreVisit(TRIP_VISIT));

        expect(await readVisits()).toMatchObject([
            { visitedOn: '1974', returnVisitDates: ['2019-07', '2025'] },
        ]);
    });
});
