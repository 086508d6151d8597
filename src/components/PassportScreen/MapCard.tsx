import { memo, type ReactNode } from 'react';
import { Card } from '../Card/Card';
import { ParkMap } from '../ParkMap/ParkMap';
import { useStyles } from './style';

interface MapCardProps {
    onSelectPark(parkId: string): void;
}

export const MapCard = memo(function MapCard({ onSelectPark }: MapCardProps): ReactNode {
    const styles = useStyles();
    return (
        <Card style={styles.mapCard}>
            <ParkMap onSelectPark={onSelectPark} />
        </Card>
    );
});
