import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingOpening } from '../../domain/bookingOpenings';
import type { BookingRule } from '../../domain/bookingRule';
import { Button } from '../Button/Button';
import type { BookingActions } from './useBookingActions';

interface BookButtonProps {
    rule: BookingRule;
    opening?: BookingOpening;
    actions: BookingActions;
}

export function BookButton({ rule, opening, actions }: BookButtonProps): ReactNode {
    const { t } = useTranslation();
    const label = t(opening?.release.kind === 'lottery' ? 'booking.apply' : 'booking.book');
    return (
        <Button
            isSmall
            variant="tonal"
            label={label}
            aria-label={t('booking.actionLabel', { action: label, name: rule.name })}
            trailingIcon="arrow-top-right"
            onPress={() => actions.openBookingSite(rule, opening)}
        />
    );
}
