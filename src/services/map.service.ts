export interface MapViewProps {
    lat: number;
    lon: number;
    markerTitle: string;
    markerColor: string;
    isDark: boolean;
    /** The heights that other views cover. The map keeps its logo and controls outside them. */
    insets: { top: number; bottom: number };
    /** There is no event for a tile failure, so the caller must apply a timeout. */
    onTilesLoad(): void;
}
