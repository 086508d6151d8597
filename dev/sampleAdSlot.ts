import type { Ad } from '../src/domain/ads';
import type { AdSlot } from '../src/services/adSlot.service';
import { renderAdImage } from '../src/services/device/feedAdSlot';

/** Two ads of fictional advertisers: one that is not targeted, and one for three Utah parks. */
export const sampleAdSlot: AdSlot = {
    consent: 'regional',
    load: async () => [
        createSampleAd('Sample Outfitters', 'Tents for every season', '#17684F', []),
        createSampleAd('Sample Camper Vans', 'See Utah by camper van', '#9C3D26', [
            'arch',
            'brca',
            'zion',
        ]),
    ],
    render: renderAdImage,
};

function createSampleAd(advertiser: string, altText: string, color: string, parkIds: string[]): Ad {
    const svg = `
        <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 50" fill="#FFF4DE">
            <rect width="320" height="50" fill="${color}"/>
            <circle cx="292" cy="16" r="8" fill="#F5CB7A"/>
            <path d="M206 50 250 12l20 18 12-8 38 28z" opacity=".25"/>
            <path d="m246 50 18-26 18 26h-12l-6-12-6 12z"/>
            <text x="14" y="30" font-family="sans-serif" font-size="15" font-weight="700">${altText}</text>
        </svg>`;
    const image = `data:image/svg+xml;base64,${btoa(svg.trim())}`;
    return { advertiser, altText, image, url: 'https://example.com/', parkIds, languages: [] };
}
