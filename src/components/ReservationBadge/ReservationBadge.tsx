import type { ReactNode } from 'react';
import type { ParkReservation } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { Pill } from '../Pill/Pill';

const APPEARANCES = {
    required: { tone: 'attention', icon: 'ticket-confirmation' },
    dropped: { tone: 'positive', icon: 'lock-open-variant-outline' },
    not_required: { tone: 'neutral', icon: 'ticket-outline' },
} as const;

export function ReservationBadge({ reservation }: { reservation: ParkReservation }): ReactNode {
    const { t } = useFormatter();
    const { status, year } = reservation;
    return <Pill label={t(`reservationStatus.${status}`, { year })} {...APPEARANCES[status]} />;
}
