import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill/Pill';

export function PermitPill(): ReactNode {
    const { t } = useTranslation();
    return (
        <Pill tone="attention" icon="ticket-confirmation" label={t('parkOutings.permitRequired')} />
    );
}
