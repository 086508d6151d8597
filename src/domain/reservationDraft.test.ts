import * as v from 'valibot';
import { buildReservation } from '../../test/support/builders';
import { toPacificTime, tour, trip } from '../../test/support/tripScenario';
import { NO_BOOKING_RULE } from './computedBookings';
import type { Reservation } from './reservation';
import {
    applyReservationDraft,
    createReservationDraft,
    createReservationDraftSchema,
    type ReservationDraft,
} from './reservationDraft';
import { EMPTY_TIME_DRAFT } from './timeDraft';

const TIME_ZONES = { deviceTimeZone: 'Europe/Berlin', parkTimeZone: 'America/Los_Angeles' };
const DATE_ONLY = { ...EMPTY_TIME_DRAFT, date: '2027-04-02' };

const lottery = buildReservation(trip, {
    bookingRuleId: 'yose-half-dome',
    releaseId: 'lottery',
    tripDayIndex: 1,
    opensOn: '2027-03-01',
    closesOn: '2027-03-31',
    closesAt: toPacificTime('2027-03-31T20:59'),
    isEstimate: true,
    reminderOffsetsMin: [1440, 15, 0],
});
const timedLottery = { ...lottery, opensAt: toPacificTime('2027-03-01T07:00') };
const pausedLottery = { ...lottery, opensOn: null, closesOn: null, closesAt: null };

function buildDraft(reservation: Reservation, edits: Partial<ReservationDraft>) {
    return { ...createReservationDraft(reservation, [], TIME_ZONES), ...edits };
}

function applyEdits(reservation: Reservation, edits: Partial<ReservationDraft>) {
    const draft = buildDraft(reservation, edits);
    return applyReservationDraft(reservation, draft, TIME_ZONES.deviceTimeZone);
}

function listInvalidFields(reservation: Reservation, edits: Partial<ReservationDraft>) {
    const schema = createReservationDraftSchema(reservation, TIME_ZONES);
    const { issues = [] } = v.safeParse(schema, buildDraft(reservation, edits));
    return issues.map((issue) => v.getDotPath(issue));
}

describe('validation', () => {
    test.each<[string, Partial<ReservationDraft>]>([
        ['a blank name', { name: '  ' }],
        ['a name of 201 characters', { name: 'x'.repeat(201) }],
        ['a code of 41 characters', { confirmation: 'x'.repeat(41) }],
        ['notes of 2,001 characters', { notes: 'x'.repeat(2001) }],
        ['a date without a time', { at: DATE_ONLY }],
        ['an ambiguous time without a zone', { at: { ...DATE_ONLY, time: '09:30' } }],
        ['an ambiguous opening without a zone', { opensAt: { ...DATE_ONLY, time: '09:30' } }],
        ['a changed opening date without a time', { opensAt: DATE_ONLY }],
    ])('rejects %s', (_description, edits) => {
        expect(listInvalidFields(lottery, edits)).toEqual(Object.keys(edits));
    });

    test('accepts a code of 40 characters', () => {
        expect(listInvalidFields(tour, { confirmation: 'x'.repeat(40) })).toEqual([]);
    });

    test('accepts a computed opening whose hour is unknown', () => {
        expect(listInvalidFields(lottery, {})).toEqual([]);
    });
});

describe('applyReservationDraft', () => {
    test.each(Object.entries({ tour, lottery, timedLottery, pausedLottery }))(
        'changes nothing in an unedited %s',
        (_name, reservation) => {
            expect(applyEdits(reservation, {})).toEqual(reservation);
        },
    );

    test('uses the device zone when none was chosen', () => {
        const { at } = applyEdits(tour, { at: { ...DATE_ONLY, time: '09:30' } });
        expect(at).toEqual({ dateTime: '2027-04-02T09:30', timeZone: 'Europe/Berlin' });
    });

    test('detaches a typed opening from its booking rule', () => {
        const opensAt = { ...DATE_ONLY, time: '10:00', timeZone: 'America/New_York' };
        expect(applyEdits(timedLottery, { opensAt })).toMatchObject({
            ...NO_BOOKING_RULE,
            opensAt: { dateTime: '2027-04-02T10:00', timeZone: 'America/New_York' },
        });
    });

    test('keeps the closing of a lottery whose opening hour is typed', () => {
        const opensAt = { date: '2027-03-01', time: '07:00', timeZone: 'America/Los_Angeles' };
        expect(applyEdits(lottery, { opensAt })).toMatchObject({
            closesOn: lottery.closesOn,
            closesAt: lottery.closesAt,
        });
    });

    test('detaches a cleared opening from its booking rule', () => {
        expect(applyEdits(lottery, { opensAt: EMPTY_TIME_DRAFT })).toMatchObject(NO_BOOKING_RULE);
    });

    test('drops the 15-minute offset together with the opening', () => {
        const { reminderOffsetsMin } = applyEdits(timedLottery, { opensAt: EMPTY_TIME_DRAFT });
        expect(reminderOffsetsMin).toEqual([1440, 0]);
    });

    test('trims a pasted confirmation code', () => {
        expect(applyEdits(tour, { confirmation: ' VFT-1\n' }).confirmation).toBe('VFT-1');
    });
});

test('a draft without a time takes the zone of another reservation of the trip', () => {
    const draft = createReservationDraft(buildReservation(trip), [tour], TIME_ZONES);
    expect(draft.at.timeZone).toBe('America/Los_Angeles');
});
