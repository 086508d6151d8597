import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../domain/trip';
import { Button, type ButtonProps } from '../Button/Button';
import { useVisitActions } from '../VisitActions/useVisitActions';

interface MarkVisitedButtonProps extends Pick<ButtonProps, 'variant' | 'isSmall' | 'style'> {
    trip: Trip;
}

export function MarkVisitedButton({ trip, ...buttonProps }: MarkVisitedButtonProps): ReactNode {
    const { t } = useTranslation();
    const { markVisited } = useVisitActions();
    return (
        <Button
            {...buttonProps}
            icon="check-decagram-outline"
            label={t('tripDetail.markVisited')}
            onPress={() => void markVisited(trip.parkId, trip)}
        />
    );
}
