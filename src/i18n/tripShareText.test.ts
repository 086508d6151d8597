import { buildPlanItem } from '../../test/support/builders';
import { createTestFormatter } from '../../test/support/formatter';
import { tour, trip } from '../../test/support/tripScenario';
import { formatTripShareText, type SharedTrip } from './tripShareText';

const CODE = 'VFT-20931';
const bookedTour = { ...tour, confirmation: CODE };
const formatter = createTestFormatter('America/Los_Angeles');

function formatText(fields: Partial<SharedTrip>) {
    const park = { name: 'Yosemite', fullName: 'Yosemite National Park' };
    return formatTripShareText(
        { trip, park, reservations: [], planItems: [], shouldIncludeCodes: false, ...fields },
        formatter,
    );
}

test('lists the dates, reservations, day plan and notes', () => {
    const text = formatText({
        trip: { ...trip, notes: 'Fill up in Mariposa.' },
        reservations: [bookedTour],
        planItems: [
            buildPlanItem(trip, { dayIndex: 1, sortIndex: 2, name: 'Picnic' }),
            buildPlanItem(trip, {
                dayIndex: 1,
                sortIndex: 1,
                name: 'Mist Trail',
                startTime: '10:30',
            }),
        ],
    });
    expect(text.split('\n')).toEqual([
        'Summer in Yosemite',
        'Yosemite National Park',
        'Jul 17 – Jul 21, 2027 · 4 nights',
        '',
        'Reservations',
        '• Tram tour · Tour',
        '   Sun, Jul 18, 14:00 PDT',
        '',
        'Sunday, July 18',
        '• 10:30 · Mist Trail',
        '• Picnic',
        '',
        'Notes',
        'Fill up in Mariposa.',
    ]);
});

test('omits a default title and empty sections', () => {
    expect(formatText({ trip: { ...trip, title: 'Yosemite' } })).toBe(
        'Yosemite National Park\nJul 17 – Jul 21, 2027 · 4 nights',
    );
});

test('includes confirmation codes on request', () => {
    const text = formatText({ reservations: [bookedTour], shouldIncludeCodes: true });
    expect(text).toContain(`Confirmation code: ${CODE}`);
});

test('redacts a confirmation code that a note repeats', () => {
    const text = formatText({
        reservations: [{ ...bookedTour, notes: `Show ${CODE} at the desk` }],
    });
    expect(text).toContain('Show ••• at the desk');
});

test.each([CODE, 'AB+12(3)'])('redacts the code %s in another letter case', (confirmation) => {
    const notes = `Show ${confirmation.toLowerCase()} at the desk`;
    const text = formatText({ reservations: [{ ...tour, confirmation, notes }] });
    expect(text).toContain('Show ••• at the desk');
});

test('lists an item after the last day without a date', () => {
    const text = formatText({ planItems: [buildPlanItem(trip, { dayIndex: 5, name: 'Picnic' })] });
    expect(text).toContain(`${formatter.t('days.unscheduledTitle')}\n• Picnic`);
});
