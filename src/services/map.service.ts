export interface MapViewProps {
    lat: number;
    lon: number;
}
