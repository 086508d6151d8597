import { getPark } from './parks';
import { getLocalizedPark } from './prose';

jest.mock('./data/prose/de.json', () => ({ 'yose.summary': 'Granit und Wasserfälle.' }));
jest.mock('./data/prose/fr.json', () => {
    throw new Error('The French table was evaluated');
});

test('uses a translation where one exists', () => {
    expect(getLocalizedPark('yose', 'de').summary).toBe('Granit und Wasserfälle.');
});

test('keeps the English of an untranslated text', () => {
    expect(getLocalizedPark('yose', 'de').gettingThere).toBe(getPark('yose').gettingThere);
});

test('changes no text for English', () => {
    expect(getLocalizedPark('yose', 'en')).toEqual(getPark('yose'));
});

test('returns the same object for equal arguments', () => {
    expect(getLocalizedPark('yose', 'de')).toBe(getLocalizedPark('yose', 'de'));
});

test('evaluates a table on the first use of its language, not on import', () => {
    expect(() => getLocalizedPark('yose', 'fr')).toThrow('The French table was evaluated');
});
