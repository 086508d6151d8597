import { memo, type ReactNode } from 'react';
import type { Daylight } from '../../domain/daylight';
import { Card } from '../Card/Card';
import { SkyPicture } from './SkyPicture';
import { styles } from './style';
import { SunTimes } from './SunTimes';

interface DaylightCardProps {
    parkId: string;
    daylight: Daylight;
}

export const DaylightCard = memo(function DaylightCard({
    parkId,
    daylight,
}: DaylightCardProps): ReactNode {
    return (
        <Card style={styles.card}>
            <SkyPicture parkId={parkId} daylight={daylight} />
            <SunTimes daylight={daylight} />
        </Card>
    );
});
