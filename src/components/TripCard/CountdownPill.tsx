import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTripPhase, type TripDates } from '../../domain/trip';
import { formatTripStatus } from '../../i18n/tripText';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Pill } from '../Pill/Pill';
import { useStyles } from './style';

/** Overlays the top corner of a card's picture. Renders nothing when `dates` are past. */
export function CountdownPill({ dates }: { dates: TripDates }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const phase = getTripPhase(dates, today);
    if (phase === 'past') {
        return null;
    }
    return (
        <View style={styles.countdownArea}>
            <Pill
                tone={phase === 'in_progress' ? 'highlight' : 'surface'}
                label={formatTripStatus(dates, today, formatter)}
                style={styles.countdown}
            />
        </View>
    );
}
