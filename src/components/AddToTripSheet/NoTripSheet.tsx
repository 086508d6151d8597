import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutingReference } from '../../domain/outings';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { OutingHeader } from '../PlanItemSummary/OutingHeader';
import { Sheet } from '../Sheet/Sheet';

interface NoTripSheetProps {
    parkId: string;
    outing: OutingReference;
    onClose(): void;
}

export function NoTripSheet({ parkId, outing, onClose }: NoTripSheetProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();

    function planTrip(): void {
        onClose();
        navigation.navigate('TripEditor', { parkId, outing });
    }

    return (
        <Sheet
            title={t('parkOutings.addToTrip')}
            onClose={onClose}
            footer={<Button icon="plus" label={t('parkDetail.planTrip')} onPress={planTrip} />}
        >
            <OutingHeader parkId={parkId} outing={outing} />
            <ListCard isMuted>
                <ListRow
                    icon="bag-personal-outline"
                    iconTone="surface"
                    title={t('addToTrip.noTripTitle')}
                    subtitle={t('addToTrip.noTripMessage')}
                />
            </ListCard>
        </Sheet>
    );
}
