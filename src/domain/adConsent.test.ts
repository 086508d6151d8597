import { resolveAdConsent } from './adConsent';

test.each(['DE', 'IE', 'NO', 'IS', 'LI', 'GB', 'CH', 'RE'])('asks in %s', (regionCode) => {
    expect(resolveAdConsent('unknown', 'regional', regionCode)).toBe('unknown');
});

test.each([null, '', '150', 'EU', 'ZZ'])('asks when the region is %p', (regionCode) => {
    expect(resolveAdConsent('unknown', 'regional', regionCode)).toBe('unknown');
});

test.each(['US', 'JP', 'AU'])('personalizes by default in %s', (regionCode) => {
    expect(resolveAdConsent('unknown', 'regional', regionCode)).toBe('granted');
});

test.each([
    ['denied', 'US'],
    ['granted', 'DE'],
] as const)('keeps the answer %s in %s', (answer, regionCode) => {
    expect(resolveAdConsent(answer, 'regional', regionCode)).toBe(answer);
});

test('never asks for a slot without an ad source', () => {
    expect(resolveAdConsent('unknown', 'not_applicable', 'DE')).toBe('denied');
});
