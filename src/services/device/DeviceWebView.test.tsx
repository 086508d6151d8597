import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';
import { describeOnPlatform } from '../../../test/support/platform';
import type { WebViewHandle } from '../webView.service';
import { DeviceWebView } from './DeviceWebView';

const FIRST_URL = 'https://example.com/first';
const SECOND_URL = 'https://example.org/second';
const TERMINATION_EVENT =
    Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';

const mockResolveRequest = jest.fn();
const mockGoBack = jest.fn();
const mockInjectJavaScript = jest.fn();

// Only the native view and module are replaced, so the library's own JavaScript runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
    shouldStartLoadWithLockIdentifier: (shouldStart: boolean) => mockResolveRequest(shouldStart),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => {
    const { View } = jest.requireActual('react-native');
    return {
        __esModule: true,
        default: (props: object) => <View {...props} testID="nativeWebView" />,
        Commands: {
            goBack: () => mockGoBack(),
            injectJavaScript: (_view: unknown, script: string) => mockInjectJavaScript(script),
        },
    };
});

function renderWebView() {
    const props = {
        ref: createRef<WebViewHandle>(),
        onProgress: jest.fn(),
        onNavigate: jest.fn(),
        onFail: jest.fn(),
        onBlockUrl: jest.fn(),
    };
    render(<DeviceWebView url={FIRST_URL} {...props} />);
    return props;
}

const getNativeView = () => screen.getByTestId('nativeWebView');

function emitNativeEvent(name: string, nativeEvent: object = {}) {
    act(() =>
        getNativeView().props[name]({
            nativeEvent,
            persist: jest.fn(),
            isDefaultPrevented: () => false,
        }),
    );
}

/** Returns whether the load is allowed. Only iOS reports `isTopFrame`. */
function requestLoad(url: string, isTopFrame = true): boolean {
    emitNativeEvent('onShouldStartLoadWithRequest', {
        url,
        lockIdentifier: 1,
        ...(Platform.OS === 'ios' && { isTopFrame }),
    });
    return mockResolveRequest.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('allows an https page of another host', () => {
    renderWebView();

    expect(requestLoad(SECOND_URL)).toBe(true);
});

test.each(['http://example.com', 'file:///example.html', 'intent://example'])(
    'blocks %s',
    (url) => {
        const { onBlockUrl } = renderWebView();

        expect(requestLoad(url)).toBe(false);
        expect(onBlockUrl).toHaveBeenCalledTimes(1);
    },
);

test('does not pass a blocked URL to another app', () => {
    renderWebView();

    requestLoad('example-app://open');

    expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

describeOnPlatform('ios', () => {
    test.each([SECOND_URL, 'about:blank'])('allows the subframe %s', (url) => {
        renderWebView();

        expect(requestLoad(url, false)).toBe(true);
    });

    test('blocks an http subframe without a report', () => {
        const { onBlockUrl } = renderWebView();

        expect(requestLoad('http://example.com', false)).toBe(false);
        expect(onBlockUrl).not.toHaveBeenCalled();
    });
});

test('opens a new window in the same view, with its URL as a string literal', () => {
    renderWebView();

    emitNativeEvent('onOpenWindow', { targetUrl: 'https://example.org/?q="a"' });

    expect(mockInjectJavaScript).toHaveBeenCalledWith(
        'location.assign("https://example.org/?q=\\"a\\"");',
    );
});

test('does not open a new window that is not https', () => {
    renderWebView();

    emitNativeEvent('onOpenWindow', { targetUrl: 'http://example.org' });

    expect(mockInjectJavaScript).not.toHaveBeenCalled();
});

test('reports progress', () => {
    const { onProgress } = renderWebView();

    emitNativeEvent('onLoadingProgress', { progress: 0.4 });

    expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('reports only https locations', () => {
    const { onNavigate } = renderWebView();

    emitNativeEvent('onLoadingFinish', { url: 'about:blank', canGoBack: false });
    emitNativeEvent('onLoadingFinish', { url: SECOND_URL, canGoBack: true });

    expect(onNavigate.mock.calls).toEqual([[{ url: SECOND_URL, canGoBack: true }]]);
});

test.each([
    ['a network error', 'onLoadingError', { code: -2, description: 'Name not resolved' }],
    ['an HTTP error status', 'onHttpError', { statusCode: 403 }],
])('reports %s as a failure', (_description, eventName, nativeEvent) => {
    const { onFail } = renderWebView();

    emitNativeEvent(eventName, nativeEvent);

    expect(onFail).toHaveBeenCalledTimes(1);
});

test('remounts at the current page when the renderer terminates', () => {
    renderWebView();
    emitNativeEvent('onLoadingFinish', { url: SECOND_URL, canGoBack: true });
    const terminatedView = getNativeView();

    emitNativeEvent(TERMINATION_EVENT);

    expect(getNativeView() === terminatedView).toBe(false);
    expect(getNativeView().props.newSource).toEqual({ uri: SECOND_URL });
});

test('reports a failure when the renderer terminates a third time', () => {
    const { onFail } = renderWebView();

    emitNativeEvent(TERMINATION_EVENT);
    emitNativeEvent(TERMINATION_EVENT);
    emitNativeEvent(TERMINATION_EVENT);

    expect(onFail).toHaveBeenCalledTimes(1);
});

test('goBack reaches the native view', () => {
    const { ref } = renderWebView();

    ref.current?.goBack();

    expect(mockGoBack).toHaveBeenCalledTimes(1);
});
