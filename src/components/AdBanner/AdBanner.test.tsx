import { screen } from '@testing-library/react-native';
import { buildAd } from '../../../test/support/ads';
import { buildReservation, buildTrip } from '../../../test/support/builders';
import type { PhoneOptions } from '../../../test/support/phone';
import {
    flushUpdates,
    openTab,
    pressButton,
    pressControl,
    renderApp,
    restartApp,
} from '../../../test/support/renderApp';
import type { Ad } from '../../domain/ads';
import type { AdSlot } from '../../services/adSlot.service';
import { renderAdImage } from '../../services/device/feedAdSlot';

const CONSENT_TITLE = 'Allow personalized ads?';
const ADS = [
    buildAd({ advertiser: 'General advertiser', url: 'https://example.com/general' }),
    buildAd({ advertiser: 'Trip advertiser', parkIds: ['yose'] }),
    buildAd({ advertiser: 'Park advertiser', parkIds: ['acad'] }),
];
const trip = buildTrip({ parkId: 'yose' });

function renderAppWithAds(options: PhoneOptions = {}, load: AdSlot['load'] = async () => ADS) {
    const adSlot: AdSlot = { consent: 'regional', load, render: renderAdImage };
    return renderApp({ records: { trips: [trip] }, ...options, services: { adSlot } });
}

function listVisibleAdvertisers() {
    return screen.queryAllByText(/ advertiser$/).map(({ props }) => props.children);
}

describe('placement', () => {
    test.each(['Parks', 'Trips', 'Passport'])('%s has one labeled banner', async (tabName) => {
        await renderAppWithAds();

        await openTab(tabName);

        expect(screen.getAllByText('Ad')).toHaveLength(1);
    });

    test('Park detail prefers the ad for its park', async () => {
        await renderAppWithAds();

        await pressButton(/^Acadia/);

        expect(listVisibleAdvertisers()).toEqual(['Park advertiser']);
    });

    test('an editor has no banner', async () => {
        await renderAppWithAds();
        await openTab('Trips');

        await pressButton('New trip');

        expect(listVisibleAdvertisers()).toEqual([]);
    });

    test('a trip opened from a reminder has no banner', async () => {
        const at = { dateTime: '2027-07-18T10:00', timeZone: 'America/Los_Angeles' };
        const reservations = [buildReservation(trip, { at, reminderOffsetsMin: [0] })];
        const { reminders } = await renderAppWithAds({
            records: { trips: [trip], reservations },
            notifications: 'granted',
        });

        await flushUpdates(() => reminders.tapReminder(reminders.pending[0]!));

        expect(screen.getByText('Valley Floor Tour')).toBeOnTheScreen();
        expect(listVisibleAdvertisers()).toEqual([]);
    });

    test('a tap opens the link of the ad', async () => {
        const phone = await renderAppWithAds({ records: {} });

        await pressControl('link', /^Ad · General advertiser/);

        expect(phone.system.openedUrls).toEqual(['https://example.com/general']);
    });
});

describe('loading', () => {
    async function renderAppWithLateFeed() {
        let resolveLoad: (ads: Ad[]) => void;
        await renderAppWithAds({}, () => new Promise((resolve) => (resolveLoad = resolve)));
        await flushUpdates(() => resolveLoad(ADS));
    }

    test('collapses when the load fails', async () => {
        await renderAppWithAds({}, () => Promise.reject(new Error('HTTP status 503')));

        expect(listVisibleAdvertisers()).toEqual([]);
    });

    test('collapses on a screen that opens offline', async () => {
        const phone = await renderAppWithAds();
        await flushUpdates(() => phone.network.setOnline(false));

        await openTab('Trips');

        expect(listVisibleAdvertisers()).toEqual([]);
    });

    test('does not insert a late ad into the focused screen', async () => {
        await renderAppWithLateFeed();

        expect(listVisibleAdvertisers()).toEqual([]);
    });

    test('shows a late ad when the user returns to the screen', async () => {
        await renderAppWithLateFeed();

        await openTab('Settings');
        await openTab('Parks');

        expect(listVisibleAdvertisers()).toEqual(['Trip advertiser']);
    });
});

describe('consent', () => {
    const device = { regionCode: 'DE' };

    test.each([
        ['Allow', 'Trip advertiser'],
        ['Decline', 'General advertiser'],
    ])('%s leads to the ad of %s', async (answer, advertiser) => {
        await renderAppWithAds({ device });

        await pressButton(answer);
        await openTab('Trips');

        expect(listVisibleAdvertisers()).toEqual([advertiser]);
    });

    test('shows no personalized ad behind the sheet', async () => {
        await renderAppWithAds({ device: { regionCode: null } });

        expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
        expect(screen.queryByText('Trip advertiser', { includeHiddenElements: true })).toBeNull();
    });

    test('does not ask again after an answer', async () => {
        const phone = await renderAppWithAds({ device });
        await pressButton('Decline');

        await restartApp(phone);

        expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    });

    test('does not ask in a build without a feed', async () => {
        await renderApp({ device });

        expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    });

    test('Settings turns personalized ads off where they are on by default', async () => {
        await renderAppWithAds({ device: { regionCode: 'US' } });
        await openTab('Settings');
        await pressButton(/^Personalized ads/);

        await pressControl('radio', /^Off/);
        await pressButton('Back');
        await openTab('Parks');

        expect(listVisibleAdvertisers()).toEqual(['General advertiser']);
    });
});
