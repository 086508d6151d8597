import { memo, type ReactNode } from 'react';
import type { Daylight } from '../../domain/daylight';
import type { Park } from '../../domain/park';
import { Card } from '../Card/Card';
import { DayConditions } from './DayConditions';
import { SkyPicture } from './SkyPicture';
import { useStyles } from './style';
import { SunTimes } from './SunTimes';

interface DaylightCardProps {
    park: Park;
    daylight: Daylight;
}

export const DaylightCard = memo(function DaylightCard({
    park,
    daylight,
}: DaylightCardProps): ReactNode {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            <SkyPicture parkId={park.id} daylight={daylight} />
            <SunTimes daylight={daylight} />
            <DayConditions park={park} date={daylight.date} />
        </Card>
    );
});
