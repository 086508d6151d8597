import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../Button/Button';
import { useVisitActions } from '../VisitActions/useVisitActions';

export function VisitButton({ parkId }: { parkId: string }): ReactNode {
    const { t } = useTranslation();
    const { markVisited, unmarkVisited } = useVisitActions();
    const isVisited = useAppSelector((state) => parkId in state.visits);
    return (
        <Button
            variant="secondary"
            icon={isVisited ? 'check-decagram' : 'check-decagram-outline'}
            label={isVisited ? t('parkDetail.unmark') : t('parkDetail.markVisited')}
            onPress={() => void (isVisited ? unmarkVisited(parkId) : markVisited(parkId))}
        />
    );
}
