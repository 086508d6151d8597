import fc from 'fast-check';
import { compareZonedTimes, hasPassed, toEpochMs, toZonedTime } from './zonedTime';

describe('around a daylight-saving change', () => {
    const RUN_OPTIONS = { seed: 20270314, numRuns: 500 };
    const timeArbitrary = fc
        .tuple(
            fc.nat(120),
            fc.constantFrom(
                'Pacific/Kiritimati',
                'Pacific/Pago_Pago',
                'America/Denver',
                'Europe/Berlin',
            ),
        )
        .map(([hour, timeZone]) => toZonedTime(Date.UTC(2027, 2, 12, hour), timeZone));

    test('`compareZonedTimes` orders times as their instants', () => {
        fc.assert(
            fc.property(timeArbitrary, timeArbitrary, (first, second) => {
                expect(Math.sign(compareZonedTimes(first, second))).toBe(
                    Math.sign(toEpochMs(first) - toEpochMs(second)),
                );
            }),
            RUN_OPTIONS,
        );
    });

    test('`hasPassed` agrees with the exact conversion', () => {
        fc.assert(
            fc.property(timeArbitrary, timeArbitrary.map(toEpochMs), (time, nowMs) => {
                expect(hasPassed(time, nowMs)).toBe(toEpochMs(time) <= nowMs);
            }),
            RUN_OPTIONS,
        );
    });
});
