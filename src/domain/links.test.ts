import { getDisplayHost, getDisplayUrl, getGoogleMapsUrl, isHttpsUrl } from './links';

test.each(['https://www.recreation.gov/', 'HTTPS://NPS.GOV'])('isHttpsUrl accepts %s', (url) => {
    expect(isHttpsUrl(url)).toBe(true);
});

test.each(['http://example.com', 'tel:+12095550100', 'file:///a', 'https://', 'https://[', ''])(
    'isHttpsUrl rejects "%s"',
    (url) => {
        expect(isHttpsUrl(url)).toBe(false);
    },
);

test('getDisplayHost omits the www prefix', () => {
    expect(getDisplayHost('https://www.recreation.gov/camping')).toBe('recreation.gov');
});

test('getDisplayHost does not take a user name for the host', () => {
    expect(getDisplayHost('https://recreation.gov@example.com/')).toBe('example.com');
});

test('getDisplayUrl keeps the path and the query', () => {
    expect(getDisplayUrl('https://www.recreation.gov/search?q=Zion')).toBe(
        'recreation.gov/search?q=Zion',
    );
});

test('getGoogleMapsUrl queries the latitude, then the longitude', () => {
    const url = new URL(getGoogleMapsUrl({ lat: -14.25, lon: -170.68 }));

    expect(url.searchParams.get('query')).toBe('-14.25,-170.68');
});
