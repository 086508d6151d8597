import { createTestFormatter } from '../../test/support/formatter';
import { translateSeason } from './seasonText';

const formatter = createTestFormatter('Europe/Paris', 'fr-FR');

test.each([
    ['November to April', 'nov. – avr.'],
    ['Late June to early September', 'fin juin – début sept.'],
    ['Mid-April to October', 'mi-avr. – oct.'],
    ['All year', 'Toute l’année'],
    ['Season varies', 'Saison variable'],
])('translates "%s"', (season, expectedText) => {
    expect(translateSeason(season, formatter)).toBe(expectedText);
});

test('keeps a range that has further text in English', () => {
    const season = 'Late May to mid-October, then winter camping';
    expect(translateSeason(season, formatter)).toBe(season);
});
