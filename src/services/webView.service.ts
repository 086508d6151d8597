import type { Ref } from 'react';

export interface WebViewHandle {
    goBack(): void;
}

export interface WebViewLocation {
    /** Always an https URL. */
    url: string;
    canGoBack: boolean;
}

export interface WebViewProps {
    /** The https URL of the first page. Remount the view to load another one. */
    url: string;
    /** `progress` is from 0 to 1. It also reaches 1 for a failed load, before or after `onFail`. */
    onProgress(progress: number): void;
    onNavigate(location: WebViewLocation): void;
    /** Reports a network error, a TLS error or an HTTP error status of the main frame. */
    onFail(): void;
    /** Reports a navigation that was cancelled because its URL is not https. */
    onBlockUrl(): void;
    ref?: Ref<WebViewHandle>;
}
