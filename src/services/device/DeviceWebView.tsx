import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { isHttpsUrl } from '../../domain/links';
import type { WebViewProps } from '../webView.service';

/** The library opens any URL outside its whitelist in another app, before the app can block it. */
const ALL_ORIGINS = ['*'];
/** Bounds the reloads of a page that terminates the renderer on every load. */
const MAX_RESTART_COUNT = 2;

interface LoadRequest {
    url: string;
    /** Android does not report it. */
    isTopFrame?: boolean;
}

export function DeviceWebView({
    url,
    onProgress,
    onNavigate,
    onFail,
    onBlockUrl,
    ref,
}: WebViewProps): ReactNode {
    const webViewRef = useRef<WebView>(null);
    const currentUrl = useRef(url);
    const [renderer, setRenderer] = useState({ restartCount: 0, source: { uri: url } });

    useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));

    function shouldStartLoad({ url: requestUrl, isTopFrame = true }: LoadRequest): boolean {
        if (isHttpsUrl(requestUrl)) {
            return true;
        }
        if (isTopFrame) {
            onBlockUrl();
            return false;
        }
        // Payment and CAPTCHA widgets create about:blank frames, which send no request.
        return requestUrl.startsWith('about:');
    }

    function openInSameView(targetUrl: string): void {
        if (shouldStartLoad({ url: targetUrl })) {
            // A change of `source` would be ignored when the same link is opened twice.
            webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)});`);
        }
    }

    function reportLocation({ url: pageUrl, canGoBack }: WebViewNavigation): void {
        if (isHttpsUrl(pageUrl)) {
            currentUrl.current = pageUrl;
            onNavigate({ url: pageUrl, canGoBack });
        }
    }

    function restartRenderer(): void {
        if (renderer.restartCount === MAX_RESTART_COUNT) {
            onFail();
            return;
        }
        setRenderer({
            restartCount: renderer.restartCount + 1,
            source: { uri: currentUrl.current },
        });
    }

    return (
        <WebView
            key={renderer.restartCount}
            ref={webViewRef}
            source={renderer.source}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={shouldStartLoad}
            onOpenWindow={({ nativeEvent }) => openInSameView(nativeEvent.targetUrl)}
            onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
            onNavigationStateChange={reportLocation}
            onError={() => onFail()}
            onHttpError={() => onFail()}
            onRenderProcessGone={restartRenderer}
            onContentProcessDidTerminate={restartRenderer}
        />
    );
}
