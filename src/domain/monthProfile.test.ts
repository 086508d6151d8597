import { MONTHS } from './dates';
import { getMonthProfile, listMonthProfiles } from './monthProfile';

const PARK = {
    monthlyVisitors: [0, 10, 20, 30, 50, 89, 100, 90, 60, 30, 20, 10],
    bestMonths: [5, 7],
    climate: {
        stationName: 'Headquarters',
        elevationFt: 4000,
        period: '1991-2020',
        highF: MONTHS.map((month) => 60 + month),
        lowF: MONTHS.map((month) => 30 + month),
        precipitationIn: MONTHS.map((month) => month / 10),
    },
};

test('a profile holds the figures of its month', () => {
    expect(getMonthProfile(PARK, 5)).toEqual({
        month: 5,
        visitorCount: 50,
        crowdLevel: 0.5,
        isBest: true,
        isPeak: false,
        highF: 65,
        lowF: 35,
        precipitationIn: 0.5,
    });
});

test('a peak month has at least 90% of the visitors of the busiest month', () => {
    const peakProfiles = listMonthProfiles(PARK).filter(({ isPeak }) => isPeak);

    expect(peakProfiles.map(({ month }) => month)).toEqual([7, 8]);
});

test('a park without visitors has a crowd level of 0', () => {
    const park = { ...PARK, monthlyVisitors: MONTHS.map(() => 0) };

    expect(getMonthProfile(park, 1).crowdLevel).toBe(0);
});

test('throws for a month outside 1 to 12', () => {
    expect(() => getMonthProfile(PARK, 0)).toThrow('No value for month 0');
});
