import { memo, type ReactNode } from 'react';
import type { Trip } from '../../domain/trip';
import { ListCard } from '../Card/ListCard';
import { DateRange } from './DateRange';
import { MarkVisitedButton } from './MarkVisitedButton';
import { useStyles } from './style';
import { TripActions } from './TripActions';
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
                <TripActions trip={trip} />
                {promptStatus === 'dismissed' && (
                    <MarkVisitedButton
                        isSmall
                        trip={trip}
                        variant="text"
                        style={styles.cardAction}
                    />
                )}
            </ListCard>
        </>
    );
});
