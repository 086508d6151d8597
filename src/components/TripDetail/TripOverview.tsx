import { memo, type ReactNode } from 'react';
import type { Trip } from '../../domain/trip';
import { CalendarButton } from '../CalendarButton/CalendarButton';
import { ListCard } from '../Card/ListCard';
import { DateRange } from './DateRange';
import { MarkVisitedButton } from './MarkVisitedButton';
import { useStyles } from './style';
import { useVisitPromptStatus } from './useVisitPromptStatus';
import { VisitPrompt } from './VisitPrompt';

/** The cards between the hero and the tabs. */
export const TripOverview = memo(function TripOverview({ trip }: { trip: Trip }): ReactNode {
    const styles = useStyles();
    const promptStatus = useVisitPromptStatus(trip);
    return (
        <>
            {promptStatus === 'visible' && <VisitPrompt trip={trip} />}
            <ListCard style={styles.datesCard}>
                <DateRange dates={trip} />
                <CalendarButton tripId={trip.id} style={styles.cardAction} />
                {promptStatus === 'dismissed' && (
                    <MarkVisitedButton trip={trip} variant="text" style={styles.cardAction} />
                )}
            </ListCard>
        </>
    );
});
