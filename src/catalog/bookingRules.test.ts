import { getBookingRule, listBookableRules } from './bookingRules';

test('marks the rule of a closed campground as an estimate', () => {
    const rule = listBookableRules('sequ').find(({ id }) => id === 'sequ-dorst-creek-campground');
    expect(rule).toMatchObject({ isClosed: true, needsRecheck: true });
});

test('gives a rule without a season the season of its campground', () => {
    const rule = listBookableRules('yose').find(
        ({ name }) => name === 'Tuolumne Meadows Campground',
    );
    expect(rule?.season).toEqual({ from: '07-01', to: '09-30', year: null });
});

test('names an unknown rule id', () => {
    expect(() => getBookingRule('missing')).toThrow('Unknown bookingRuleId "missing"');
});
