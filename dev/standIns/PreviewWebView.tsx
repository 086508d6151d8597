import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useState,
    type ComponentType,
    type ReactNode,
} from 'react';
import type { WebViewProps } from '../../src/services/webView.service';
import type { PreviewOptions } from '../previewOptions';
import { PreviewWebPage } from './PreviewWebPage';

type LoadEvent = { delayMs: number; result: number | 'failure' };

const FAST_LOAD: LoadEvent[] = [
    { delayMs: 50, result: 0.4 },
    { delayMs: 300, result: 1 },
];

/** A numeric `result` is the progress. */
const LOAD_EVENTS: Record<PreviewOptions['network'], LoadEvent[]> = {
    online: FAST_LOAD,
    // An offline preview opens the browser only after `fakes.network.setOnline(true)`.
    offline: FAST_LOAD,
    slow: [
        { delayMs: 200, result: 0.4 },
        { delayMs: 12_000, result: 1 },
    ],
    failing: [{ delayMs: 300, result: 'failure' }],
};

/** Returns a stand-in that emits the events of a page load and sends no request. */
export function createPreviewWebView(
    network: PreviewOptions['network'],
): ComponentType<WebViewProps> {
    return function PreviewWebView({
        url,
        onProgress,
        onNavigate,
        onFail,
        onBlockUrl,
        ref,
    }: WebViewProps): ReactNode {
        const [historyIndex, setHistoryIndex] = useState(0);
        const currentUrl =
            historyIndex === 0 ? url : new URL(`/page-${historyIndex + 1}`, url).href;

        useImperativeHandle(ref, () => ({ goBack: () => setHistoryIndex(historyIndex - 1) }));

        const emitEvent = useEffectEvent(({ result }: LoadEvent) =>
            result === 'failure' ? onFail() : onProgress(result),
        );
        const emitLocation = useEffectEvent(() =>
            onNavigate({ url: currentUrl, canGoBack: historyIndex > 0 }),
        );

        useEffect(() => {
            emitLocation();
            const timers = LOAD_EVENTS[network].map((event) =>
                setTimeout(() => emitEvent(event), event.delayMs),
            );
            return () => timers.forEach(clearTimeout);
        }, [historyIndex]);

        return (
            <PreviewWebPage
                url={currentUrl}
                onFollowLink={() => setHistoryIndex(historyIndex + 1)}
                onFollowInsecureLink={onBlockUrl}
                onFollowBrokenLink={onFail}
            />
        );
    };
}
