import { getBookingRule, listBookableRules } from './bookingRules';

test('omits the rule of a closed campground', () => {
    const { id, parkId } = getBookingRule('sequ-dorst-creek-campground');
    expect(listBookableRules(parkId).map((rule) => rule.id)).not.toContain(id);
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
