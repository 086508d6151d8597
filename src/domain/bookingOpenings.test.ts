import { buildComputedBooking } from '../../test/support/bookings';
import { buildTrip } from '../../test/support/builders';
import { getBookingRule, listBookableRules } from '../catalog/bookingRules';
import { listRuleOpenings, listUndatedRules, type BookingOpening } from './bookingOpenings';

const TODAY = '2027-01-10';
const fieryFurnace = getBookingRule('arch-fiery-furnace');
const devilsGarden = getBookingRule('arch-devils-garden-campground');
const trip = buildTrip({ parkId: 'arch', startDate: '2027-02-26', endDate: '2027-03-03' });

const listArrivalDates = (openings: BookingOpening[]) =>
    openings.map(({ arrivalDate }) => arrivalDate);

test('a stay starts on the first night that is in season', () => {
    expect(listArrivalDates(listRuleOpenings(devilsGarden, trip, [], TODAY))).toEqual([
        '2027-03-01',
    ]);
});

test('no stay starts on the departure day', () => {
    expect(listRuleOpenings(devilsGarden, { ...trip, endDate: '2027-03-01' }, [], TODAY)).toEqual(
        [],
    );
});

test('a one-day booking is for the first trip day by default', () => {
    expect(listArrivalDates(listRuleOpenings(fieryFurnace, trip, [], TODAY))).toEqual([
        '2027-02-26',
    ]);
});

test('a one-day booking is for today during the trip', () => {
    expect(listArrivalDates(listRuleOpenings(fieryFurnace, trip, [], '2027-03-02'))).toEqual([
        '2027-03-02',
    ]);
});

test('a one-day booking is for the selected day and each day with a reservation', () => {
    const reservation = buildComputedBooking(fieryFurnace.id, trip, { dayIndex: 3 });
    expect(listRuleOpenings(fieryFurnace, trip, [reservation], TODAY, 1)).toMatchObject([
        { arrivalDate: '2027-02-27', reservation: undefined },
        { arrivalDate: '2027-03-01', reservation },
    ]);
});

test('ignores a selected day after the end of the trip', () => {
    expect(listArrivalDates(listRuleOpenings(fieryFurnace, trip, [], TODAY, 9))).toEqual([
        '2027-02-26',
    ]);
});

test.each([
    ['2027-07-01', ['Crystal Cave Tour']],
    ['2027-01-20', []],
])('lists a rule without a sale date only in its season (%s)', (date, expectedNames) => {
    const dayTrip = buildTrip({ parkId: 'sequ', startDate: date, endDate: date });
    expect(listUndatedRules(listBookableRules('sequ'), dayTrip).map(({ name }) => name)).toEqual(
        expectedNames,
    );
});
