import { HALF_DOME, UPPER_PINES } from '../../test/support/bookings';
import { getBookingRule } from '../catalog/bookingRules';
import { getBookingWindows } from './bookingWindows';
import { convertToZone } from './zonedTime';

const getWindows = (ruleId: string, arrivalDate: string) =>
    getBookingWindows(getBookingRule(ruleId), arrivalDate);

const listOpeningDates = (ruleId: string, arrivalDate: string) =>
    getWindows(ruleId, arrivalDate).map(({ opensOn }) => opensOn);

describe('a monthly block', () => {
    test('opens Upper Pines for 17 July 2027 on 15 March at 07:00 Pacific time', () => {
        expect(getWindows(UPPER_PINES, '2027-07-17')).toStrictEqual([
            {
                releaseId: 'monthly',
                opensOn: '2027-03-15',
                opensAt: { dateTime: '2027-03-15T07:00', timeZone: 'America/Los_Angeles' },
                isEstimate: false,
            },
        ]);
    });

    test.each([
        ['2027-07-17', '2027-03-15T15:00'],
        ['2027-08-17', '2027-04-15T16:00'],
    ])(
        'follows both daylight-saving changes: %s opens at %s in Berlin',
        (arrivalDate, expectedTime) => {
            const [window] = getWindows(UPPER_PINES, arrivalDate);
            expect(convertToZone(window!.opensAt!, 'Europe/Berlin').dateTime).toBe(expectedTime);
        },
    );

    test.each([
        ['2027-07-14', '2027-02-15'],
        ['2027-07-15', '2027-03-15'],
        ['2028-01-14', '2027-08-15'],
    ])('assigns %s to the block that opens on %s', (arrivalDate, expectedDate) => {
        expect(listOpeningDates(UPPER_PINES, arrivalDate)).toEqual([expectedDate]);
    });
});

describe('a rolling release', () => {
    test('lists a second release after the first', () => {
        expect(listOpeningDates('acad-cadillac-summit-road', '2027-07-15')).toEqual([
            '2027-04-16',
            '2027-07-13',
        ]);
    });

    test.each([
        ['2027-08-31', '2027-02-28'],
        ['2028-08-31', '2028-02-29'],
    ])('clamps six months before %s to %s', (arrivalDate, expectedDate) => {
        expect(listOpeningDates('zion-watchman-campground', arrivalDate)).toEqual([expectedDate]);
    });

    test.each(['2027-07-11', '2027-07-17'])('anchors %s to Sunday 11 July', (arrivalDate) => {
        expect(getWindows('yose-wilderness-permit', arrivalDate)[0]).toMatchObject({
            opensOn: '2027-01-24',
            closesOn: '2027-01-30',
        });
    });
});

describe('a fixed date', () => {
    test('applies the year offset', () => {
        expect(listOpeningDates('dena-riley-creek-campground', '2028-07-10')).toEqual([
            '2027-12-01',
        ]);
    });

    test.each(['2027-12-01', '2028-02-29'])(
        'counts from the year in which the range of %s starts',
        (arrivalDate) => {
            expect(listOpeningDates('zion-angels-landing', arrivalDate)[0]).toBe('2027-10-01');
        },
    );
});

describe('a lottery', () => {
    test('omits the times whose hour is unknown', () => {
        expect(getWindows(HALF_DOME, '2027-07-17')[0]).toStrictEqual({
            releaseId: 'lottery',
            opensOn: '2027-03-01',
            closesOn: '2027-03-31',
            isEstimate: false,
        });
    });

    test('closes on its own monthly schedule and time', () => {
        expect(getWindows('grca-backcountry-permit', '2027-10-10')[0]).toMatchObject({
            opensOn: '2027-05-16',
            closesAt: { dateTime: '2027-06-01T17:00', timeZone: 'America/Phoenix' },
        });
    });
});

describe('dated releases', () => {
    const SHUTTLE = 'glac-logan-pass-shuttle';

    test('uses only those of the arrival year', () => {
        expect(getWindows(SHUTTLE, '2026-08-01')).toMatchObject([
            { releaseId: 'rolling-2026-first', isEstimate: false },
            { releaseId: 'rolling-2026-second', isEstimate: false },
        ]);
    });

    test('estimates another year from the latest one', () => {
        expect(getWindows(SHUTTLE, '2028-08-01')).toMatchObject([
            { releaseId: 'rolling-2027-first', opensOn: '2028-07-02', isEstimate: true },
            { releaseId: 'rolling-2027-second', opensOn: '2028-07-31', isEstimate: true },
        ]);
    });

    test('ignores the wider arrival range of an earlier year', () => {
        expect(getWindows(SHUTTLE, '2027-07-03')).toEqual([]);
    });
});

test('marks the windows of a rule that needs a recheck as estimates', () => {
    expect(getWindows('zion-zion-lodge', '2027-10-02')).toMatchObject([{ isEstimate: true }]);
});

test('returns no window for a date that is out of season', () => {
    expect(getWindows('romo-timed-entry', '2027-12-01')).toEqual([]);
});

test('estimates an unannounced event for any date in its arrival range', () => {
    expect(getWindows('grsm-elkmont-firefly-viewing', '2027-06-05')).toMatchObject([
        { isEstimate: true },
    ]);
});

test('names the operand that a schedule lacks', () => {
    const rule = getBookingRule(UPPER_PINES);
    const releases = [{ ...rule.releases[0]!, dayOfMonth: undefined }];
    expect(() => getBookingWindows({ ...rule, releases }, '2027-07-17')).toThrow(
        'Missing operand "dayOfMonth"',
    );
});
