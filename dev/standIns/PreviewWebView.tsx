import type { ComponentType } from 'react';
import type { WebViewProps } from '../../src/services/webView.service';
import type { PreviewOptions } from '../previewOptions';

export function createPreviewWebView(
    _network: PreviewOptions['network'],
): ComponentType<WebViewProps> {
    return () => null;
}
