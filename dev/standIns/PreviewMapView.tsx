import type { ComponentType } from 'react';
import type { MapViewProps } from '../../src/services/map.service';
import type { PreviewOptions } from '../previewOptions';

export function createPreviewMapView(
    _network: PreviewOptions['network'],
): ComponentType<MapViewProps> {
    return () => null;
}
