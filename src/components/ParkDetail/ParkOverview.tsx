import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Park } from '../../domain/park';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { ParkReservations } from '../ParkReservations/ParkReservations';
import { Prose } from '../Prose/Prose';
import { StatRow } from './StatRow';
import { useStyles } from './style';
import { VisitButton } from './VisitButton';

interface ParkOverviewProps {
    park: Park;
    onPlanTrip(): void;
}

/** The content between the hero and the section tabs. */
export const ParkOverview = memo(function ParkOverview({
    park,
    onPlanTrip,
}: ParkOverviewProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <>
            <StatRow park={park} />
            <ButtonRow>
                <Button icon="plus" label={t('parkDetail.planTrip')} onPress={onPlanTrip} />
                <VisitButton parkId={park.id} />
            </ButtonRow>
            <Prose style={styles.summary}>{park.summary}</Prose>
            <ParkReservations park={park} />
        </>
    );
});
