import {
    addVisitDate,
    combineVisitDates,
    removeVisitDate,
    replaceVisitDate,
    type VisitDate,
} from './visitDates';

function buildDates(visitedOn: VisitDate, ...returnVisitDates: string[]) {
    return { visitedOn, returnVisitDates };
}

describe('combineVisitDates', () => {
    test('sorts dates of mixed precision', () => {
        expect(combineVisitDates(['2019-07-04', '2020', '1974', '2019-03'])).toEqual(
            buildDates('1974', '2019-03', '2019-07-04', '2020'),
        );
    });

    test('drops duplicates', () => {
        expect(combineVisitDates(['1974', '1974'])).toEqual(buildDates('1974'));
    });

    test('prefers a known date to an unknown one', () => {
        expect(combineVisitDates([null, '1974'])).toEqual(buildDates('1974'));
    });
});

describe('addVisitDate', () => {
    test('makes an earlier date the first visit', () => {
        expect(addVisitDate(buildDates('2020'), '1974')).toEqual(buildDates('1974', '2020'));
    });

    test('keeps an undated first visit', () => {
        expect(addVisitDate(buildDates(null), '2020')).toEqual(buildDates(null, '2020'));
    });
});

describe('replaceVisitDate', () => {
    test('dates an undated visit', () => {
        expect(replaceVisitDate(buildDates(null, '2020'), null, '1974')).toEqual(
            buildDates('1974', '2020'),
        );
    });

    test('reorders a first visit that moves past a return visit', () => {
        expect(replaceVisitDate(buildDates('1974', '2020'), '1974', '2024')).toEqual(
            buildDates('2020', '2024'),
        );
    });

    test('keeps the return visits when the first date is cleared', () => {
        expect(replaceVisitDate(buildDates('1974', '2020'), '1974', null)).toEqual(
            buildDates(null, '2020'),
        );
    });
});

describe('removeVisitDate', () => {
    test.each(['1974', null])('promotes the next visit when the first (%s) is removed', (date) => {
        expect(removeVisitDate(buildDates(date, '2020'), date)).toEqual(buildDates('2020'));
    });

    test('leaves an undated visit when the only date is removed', () => {
        expect(removeVisitDate(buildDates('1974'), '1974')).toEqual(buildDates(null));
    });
});
