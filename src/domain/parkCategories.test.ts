import { getPark, PARKS } from '../catalog/parks';
import { MONTHS } from './dates';
import { buildParkCategories } from './parkCategories';
import { matchesFilters } from './parkFilters';

test('starts with the best, quiet and free categories', () => {
    const categoryIds = buildParkCategories(PARKS, 3).map(({ id }) => id);
    expect(categoryIds.slice(0, 3)).toEqual(['best', 'quiet', 'free']);
});

test('counts the parks that are best in the given month', () => {
    const parks = [
        { ...getPark('arch'), bestMonths: [3, 4] },
        { ...getPark('deva'), bestMonths: [3] },
        { ...getPark('dena'), bestMonths: [7] },
    ];
    expect(buildParkCategories(parks, 3)[0]).toMatchObject({ id: 'best', parkCount: 2 });
});

test('omits a category without parks', () => {
    const categoryIds = buildParkCategories([getPark('yose')], 3).map(({ id }) => id);
    expect(categoryIds).not.toContain('free');
});

test.each(MONTHS)('each cover belongs to its category in month %i', (month) => {
    const mismatches = buildParkCategories(PARKS, month).filter(
        ({ coverParkId, filters }) => !matchesFilters(getPark(coverParkId), filters, false),
    );
    expect(mismatches).toEqual([]);
});

test.each(MONTHS)('no cover repeats in month %i', (month) => {
    const coverParkIds = buildParkCategories(PARKS, month).map(({ coverParkId }) => coverParkId);
    expect(coverParkIds).toEqual([...new Set(coverParkIds)]);
});
