import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { resolveTripTitle } from '../../domain/tripTitle';
import { useAppSelector } from '../../store/hooks';
import { selectTripContentCounts } from '../../store/trips.selectors';
import { ListCard } from '../Card/ListCard';
import { DeleteButton, type ConfirmationHandlers } from '../EditorScreen/DeleteButton';
import { Icon } from '../Icon/Icon';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const CONTENT_ROWS = [
    { kind: 'reservations', icon: 'ticket-confirmation-outline' },
    { kind: 'reminders', icon: 'bell-outline' },
    { kind: 'calendarEvents', icon: 'calendar-blank-outline' },
    { kind: 'planItems', icon: 'hiking' },
    { kind: 'packingItems', icon: 'bag-personal-outline' },
] as const;

interface DeleteTripButtonProps {
    trip: Trip;
    onConfirm(): void;
}

export function DeleteTripButton({ trip, onConfirm }: DeleteTripButtonProps): ReactNode {
    const { t } = useTranslation();
    return (
        <DeleteButton
            label={t('tripDeletion.delete')}
            onConfirm={onConfirm}
            renderConfirmation={(handlers) => <DeleteTripSheet {...handlers} trip={trip} />}
        />
    );
}

function DeleteTripSheet({ trip, ...handlers }: { trip: Trip } & ConfirmationHandlers): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const counts = useAppSelector((state) => selectTripContentCounts(state, trip.id), shallowEqual);
    const rows = CONTENT_ROWS.filter(({ kind }) => counts[kind] > 0);
    const title = resolveTripTitle(trip.title, getPark(trip.parkId));

    return (
        <ConfirmSheet
            {...handlers}
            title={t('tripDeletion.title')}
            message={
                rows.length > 0
                    ? t('tripDeletion.messageWithList', { title })
                    : t('tripDeletion.message', { title })
            }
            cancelLabel={t('tripDeletion.keep')}
            confirmLabel={t('tripDeletion.delete')}
        >
            {rows.length > 0 && (
                <ListCard isMuted>
                    {rows.map(({ kind, icon }) => (
                        <View key={kind} style={styles.contentRow}>
                            <Icon name={icon} color="textSecondary" />
                            <Text style={styles.fill}>
                                {t(`tripDeletion.contents.${kind}`, { count: counts[kind] })}
                            </Text>
                        </View>
                    ))}
                </ListCard>
            )}
            {counts.reservations > 0 && (
                <Text preset="caption" color="textSecondary">
                    {t('tripDeletion.bookingsRemain')}
                </Text>
            )}
        </ConfirmSheet>
    );
}
