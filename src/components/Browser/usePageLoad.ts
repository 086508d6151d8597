import { useEffect, useState } from 'react';
import type { WebViewLocation } from '../../services/webView.service';

/** The longest interval without progress before the first page is shown. */
export const PAGE_TIMEOUT_MS = 20_000;
/** The last part of a load is mostly images and scripts, so the page is shown before it ends. */
const VISIBLE_PROGRESS = 0.7;

interface PageState {
    status: 'loading' | 'visible' | 'failed';
    progress: number;
    location: WebViewLocation;
}

interface PageLoad extends PageState {
    setProgress(progress: number): void;
    setLocation(location: WebViewLocation): void;
    markFailed(): void;
    retryLoad(): void;
}

/** Tracks the load of `url`. A failure is final until `retryLoad`, whatever events follow it. */
export function usePageLoad(url: string): PageLoad {
    const [state, setState] = useState(() => createInitialState(url));
    const { status, progress } = state;

    // Later pages have no timeout: it would discard a checkout that is only slow.
    useEffect(() => {
        if (status === 'loading') {
            const timer = setTimeout(() => setState(toFailedState), PAGE_TIMEOUT_MS);
            return () => clearTimeout(timer);
        }
    }, [status, progress]);

    return {
        ...state,
        setProgress: (value) => setState((current) => applyProgress(current, value)),
        setLocation: (location) => setState((current) => ({ ...current, location })),
        markFailed: () => setState(toFailedState),
        retryLoad: () => setState(createInitialState(url)),
    };
}

function createInitialState(url: string): PageState {
    return { status: 'loading', progress: 0, location: { url, canGoBack: false } };
}

function applyProgress(state: PageState, progress: number): PageState {
    const shouldShowPage = state.status === 'loading' && progress >= VISIBLE_PROGRESS;
    return { ...state, progress, status: shouldShowPage ? 'visible' : state.status };
}

function toFailedState(state: PageState): PageState {
    return { ...state, status: 'failed' };
}
