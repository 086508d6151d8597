import { buildAd } from '../../test/support/ads';
import { findAd, parseAdFeed } from './ads';

describe('parseAdFeed', () => {
    test('treats an ad without parkIds and languages as untargeted', () => {
        const ads = [buildAd({ parkIds: undefined, languages: undefined })];

        expect(parseAdFeed({ version: 1, ads })).toEqual([buildAd()]);
    });

    test.each([
        ['a link that is not https', { url: 'http://example.com/' }],
        ['an image that needs its own request', { image: 'https://example.com/ad.png' }],
        ['an oversized image', { image: `data:image/png;base64,${'A'.repeat(100_000)}` }],
        ['no advertiser', { advertiser: ' ' }],
        ['no alternative text', { altText: undefined }],
    ])('rejects an ad with %s', (_description, fields) => {
        expect(() => parseAdFeed({ version: 1, ads: [buildAd(fields)] })).toThrow();
    });

    test('rejects another version', () => {
        expect(() => parseAdFeed({ version: 2, ads: [] })).toThrow();
    });
});

describe('findAd', () => {
    const untargetedAd = buildAd();
    const zionAd = buildAd({ parkIds: ['zion'] });
    const acadiaAd = buildAd({ parkIds: ['acad'] });
    const ads = [zionAd, untargetedAd, acadiaAd];

    test('returns the ad of the first park that has one', () => {
        expect(findAd(ads, ['yose', 'acad', 'zion'], 'en')).toBe(acadiaAd);
    });

    test('returns an untargeted ad when no park matches', () => {
        expect(findAd(ads, ['yose'], 'en')).toBe(untargetedAd);
    });

    test('returns null when every ad targets another park', () => {
        expect(findAd([zionAd], ['yose'], 'en')).toBeNull();
    });

    test('skips an ad for another language', () => {
        const germanAd = buildAd({ languages: ['de'] });

        expect(findAd([buildAd({ languages: ['en'] }), germanAd], [], 'de')).toBe(germanAd);
    });
});
