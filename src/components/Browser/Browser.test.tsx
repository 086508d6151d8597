import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { createFakeView } from '../../../test/fakes/views.fake';
import { renderParkGuide } from '../../../test/support/parkGuide';
import { describeOnPlatform } from '../../../test/support/platform';
import { flushUpdates, pressButton } from '../../../test/support/renderApp';
import { getPark } from '../../catalog/parks';
import type { WebViewProps } from '../../services/webView.service';
import { PAGE_TIMEOUT_MS } from './usePageLoad';

const PARK = getPark('kova');
const SECOND_PAGE = { url: 'https://login.example.com/start', canGoBack: true };

const FakeWebView = createFakeView<WebViewProps>('webView');

async function openBrowser() {
    const goBack = jest.fn();
    function WebView({ ref, ...props }: WebViewProps) {
        useImperativeHandle(ref, () => ({ goBack }));
        return <FakeWebView {...props} />;
    }
    const phone = await renderParkGuide(PARK.name, { services: { WebView } });
    await pressButton('Reserve');
    return { phone, goBack };
}

function emitEvent(name: string, payload?: unknown) {
    return flushUpdates(() => fireEvent(screen.getByTestId('webView'), name, payload));
}

const advanceTime = (durationMs: number) =>
    flushUpdates(() => jest.advanceTimersByTime(durationMs));
const queryFailure = () => screen.queryByRole('heading', { name: 'Needs a connection' });

test('shows progress until the page has loaded', async () => {
    await openBrowser();
    expect(screen.getByRole('progressbar', { name: 'Loading recreation.gov' })).toBeOnTheScreen();

    await emitEvent('progress', 1);

    expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows the host of the current page', async () => {
    await openBrowser();

    await emitEvent('navigate', SECOND_PAGE);
    await emitEvent('progress', 1);

    expect(screen.getByText('login.example.com')).toBeOnTheScreen();
});

test('opens the current page in the system browser', async () => {
    const { phone } = await openBrowser();
    await emitEvent('navigate', SECOND_PAGE);

    await pressButton('Open in your browser');

    expect(phone.system.openedUrls).toEqual([SECOND_PAGE.url]);
});

test('Previous page goes back in the web view', async () => {
    const { goBack } = await openBrowser();
    await emitEvent('navigate', SECOND_PAGE);

    await pressButton('Previous page');

    expect(goBack).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
    test('the system back button goes back in the web view', async () => {
        const { goBack } = await openBrowser();
        await emitEvent('navigate', SECOND_PAGE);

        await flushUpdates(() => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(goBack).toHaveBeenCalledTimes(1);
    });
});

test('a failure after complete progress shows the stored link', async () => {
    await openBrowser();

    await emitEvent('progress', 1);
    await emitEvent('fail');

    expect(screen.getByText('recreation.gov/camping/gateways/2795')).toBeOnTheScreen();
});

test('progress after a failure does not clear it', async () => {
    await openBrowser();
    const { onFail, onProgress } = screen.getByTestId('webView').props;

    await flushUpdates(() => {
        onFail();
        onProgress(1);
    });

    expect(queryFailure()).toBeOnTheScreen();
});

test('a load without progress times out', async () => {
    await openBrowser();

    await advanceTime(PAGE_TIMEOUT_MS);

    expect(queryFailure()).toBeOnTheScreen();
});

test('progress restarts the timeout', async () => {
    await openBrowser();
    await advanceTime(PAGE_TIMEOUT_MS - 1000);

    await emitEvent('progress', 0.3);
    await advanceTime(2000);

    expect(queryFailure()).toBeNull();
});

test('a later page does not time out', async () => {
    await openBrowser();
    await emitEvent('progress', 1);

    await emitEvent('progress', 0.1);
    await advanceTime(PAGE_TIMEOUT_MS);

    expect(queryFailure()).toBeNull();
});

test('Try again loads the stored link', async () => {
    await openBrowser();
    await emitEvent('fail');

    await pressButton('Try again');

    expect(screen.getByTestId('webView')).toHaveProp('url', PARK.reserveUrl);
});

test('a blocked redirect of the first page is a failure', async () => {
    await openBrowser();

    await emitEvent('blockUrl');

    expect(queryFailure()).toBeOnTheScreen();
});

test('a blocked link on a visible page shows a toast', async () => {
    await openBrowser();
    await emitEvent('progress', 1);

    await emitEvent('blockUrl');

    expect(screen.getByRole('alert')).toHaveTextContent(/This link can’t open here/);
});
