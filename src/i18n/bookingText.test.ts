import { getOpening, HALF_DOME, UPPER_PINES } from '../../test/support/bookings';
import { buildTrip } from '../../test/support/builders';
import { createTestFormatter } from '../../test/support/formatter';
import { getBookingRule } from '../catalog/bookingRules';
import { formatRuleSummary } from './bookingRuleText';
import { createBookingTextFormatter } from './bookingText';

const trip = buildTrip();

const createBookingText = (timeZone = 'Europe/Berlin') =>
    createBookingTextFormatter(createTestFormatter(timeZone), timeZone, '2027-03-12');

test.each([
    [UPPER_PINES, 'Europe/Berlin', 'Mon, Mar 15, 15:00 your time · 07:00\u00A0PDT'],
    [UPPER_PINES, 'America/Los_Angeles', 'Mon, Mar 15, 07:00'],
    ['zion-south-campground', 'America/New_York', 'Sat, Jul 3, usually 10:00'],
    [UPPER_PINES, 'Australia/Sydney', 'Tue, Mar 16, 01:00 your time · Mon, Mar 15, 07:00\u00A0PDT'],
    [
        'zion-south-campground',
        'Europe/Berlin',
        'Sat, Jul 3, usually 16:00 your time · 10:00\u00A0EDT',
    ],
    [HALF_DOME, 'Europe/Berlin', 'Mon, Mar 1, hour unknown'],
    ['dena-riley-creek-campground', 'Europe/Berlin', 'Dec 1, 2026, hour unknown'],
])('states the opening time of %s in %s', (ruleId, timeZone, expectedText) => {
    expect(createBookingText(timeZone).formatOpeningTime(getOpening(ruleId, trip))).toBe(
        expectedText,
    );
});

test('counts the days to the opening date of the device', () => {
    expect(
        createBookingText('Australia/Sydney').formatStatus(
            getOpening(UPPER_PINES, trip),
            'upcoming',
        ),
    ).toBe('Opens in 4 days');
});

test('formats the status of an estimate as expected', () => {
    expect(createBookingText().formatStatus(getOpening('romo-timed-entry', trip), 'upcoming')).toBe(
        'Expected in 81 days',
    );
});

test.each([
    [UPPER_PINES, 'Booking opens: up to 5 months ahead, on day 15 of each month'],
    ['glac-apgar-campground', 'Booking opens: 6 months ahead · 4 days ahead'],
    ['katm-brooks-camp-campground', 'Booking opens: Jan 7 · Jan 15 · Jan 19'],
    ['wica-elk-mountain-campground', 'Booking expected to open: 10 months ahead'],
    ['maca-cave-tours', 'Sale date unknown'],
])('summarizes %s', (ruleId, expectedText) => {
    expect(formatRuleSummary(getBookingRule(ruleId), 2027, createTestFormatter('UTC'))).toBe(
        expectedText,
    );
});
