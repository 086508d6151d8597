import { getPark } from '../catalog/parks';
import type { Park } from './park';
import { countActiveFilters, matchesFilters, NO_FILTERS, type ParkFilters } from './parkFilters';

const BASE_PARK = getPark('yose');

function isMatch(
    parkFields: Partial<Park>,
    filters: Partial<ParkFilters>,
    isVisited = false,
): boolean {
    return matchesFilters(
        { ...BASE_PARK, ...parkFields },
        { ...NO_FILTERS, ...filters },
        isVisited,
    );
}

describe('matchesFilters', () => {
    test.each([
        ['all', true, true],
        ['all', false, true],
        ['visited', true, true],
        ['visited', false, false],
        ['unvisited', true, false],
        ['unvisited', false, true],
    ] as const)('visitStatus %s with isVisited %s gives %s', (visitStatus, isVisited, expected) => {
        expect(isMatch({}, { visitStatus }, isVisited)).toBe(expected);
    });

    test.each([
        ['required', true],
        ['dropped', false],
        ['not_required', false],
    ] as const)('isReservationRequired with status %s gives %s', (status, expected) => {
        const reservation = { ...BASE_PARK.reservation, status };
        expect(isMatch({ reservation }, { isReservationRequired: true })).toBe(expected);
    });

    test.each([
        [5, true],
        [7, false],
    ])('bestMonth %i with best months May and June gives %s', (bestMonth, expected) => {
        expect(isMatch({ bestMonths: [5, 6] }, { bestMonth })).toBe(expected);
    });

    test.each([
        ['cuva', true],
        ['yose', false],
    ])('isFreeToEnter with %s gives %s', (parkId, expected) => {
        expect(isMatch(getPark(parkId), { isFreeToEnter: true })).toBe(expected);
    });

    test.each([
        [0, false],
        [9, false],
        [10, true],
        [50, true],
        [51, false],
    ])('quietMonth at %i percent of the busiest month gives %s', (percent, expected) => {
        const monthlyVisitors = [percent, ...Array<number>(11).fill(100)];
        expect(isMatch({ monthlyVisitors }, { quietMonth: 1 })).toBe(expected);
    });

    test('accepts a park with all selected activities', () => {
        const park: Partial<Park> = { activities: ['hiking', 'caves', 'camping'] };
        expect(isMatch(park, { activities: ['caves', 'hiking'] })).toBe(true);
    });

    test('rejects a park that lacks one selected activity', () => {
        expect(isMatch({ activities: ['hiking'] }, { activities: ['caves', 'hiking'] })).toBe(
            false,
        );
    });

    test('rejects a park that passes only one of two filters', () => {
        expect(isMatch({ bestMonths: [5] }, { bestMonth: 5, visitStatus: 'visited' })).toBe(false);
    });
});

describe('countActiveFilters', () => {
    test('is 0 by default', () => {
        expect(countActiveFilters(NO_FILTERS)).toBe(0);
    });

    test('counts each filter and each activity', () => {
        const filters: ParkFilters = {
            visitStatus: 'visited',
            isReservationRequired: true,
            isFreeToEnter: true,
            bestMonth: 1,
            quietMonth: 1,
            activities: ['caves', 'hiking'],
        };
        expect(countActiveFilters(filters)).toBe(7);
    });
});
