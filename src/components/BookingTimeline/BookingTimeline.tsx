import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { isPausedBooking } from '../../domain/computedBookings';
import { getEntryNotice } from '../../domain/entryNotice';
import type { Trip } from '../../domain/trip';
import { selectApplicableReservations } from '../../store/bookingWindows.selectors';
import { useAppSelector } from '../../store/hooks';
import { useLocalizedPark } from '../Prose/useLocalizedPark';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { BookingHelp } from './BookingHelp';
import { EntryNoticeCard } from './EntryNoticeCard';
import { NoEntryRuleNote } from './NoEntryRuleNote';
import { useStyles } from './style';
import { TripOpenings } from './TripOpenings';

/** The whole "When to book" section, with its header and the entry reservation notice. */
export const BookingTimeline = memo(function BookingTimeline({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const reservations = useAppSelector(
        (state) => selectApplicableReservations(state, trip),
        shallowEqual,
    );
    const notice = getEntryNotice(useLocalizedPark(trip.parkId).reservation, trip);
    const hasEntryRules = notice.rules.length > 0;

    return (
        <View>
            <SectionHeader title={t('booking.title')} action={<BookingHelp />} />
            <View style={styles.sections}>
                {hasEntryRules && <EntryNoticeCard notice={notice} reservations={reservations} />}
                {reservations.filter(isPausedBooking).map(({ id, name }) => (
                    <StatusBanner
                        key={id}
                        icon="bell-sleep-outline"
                        message={t('booking.paused', { name })}
                    />
                ))}
                <TripOpenings trip={trip} reservations={reservations} />
                {!hasEntryRules && <NoEntryRuleNote notice={notice} />}
            </View>
        </View>
    );
});
