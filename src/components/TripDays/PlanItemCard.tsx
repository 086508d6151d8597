import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanItem } from '../../domain/planItem';
import { useAppNavigation } from '../../navigation/routes';
import { PLAN_ITEM_ICONS } from '../PlanItemSummary/planItemIcons';
import { PlanItemSummary } from '../PlanItemSummary/PlanItemSummary';
import { EntryCard, type EntryCardProps } from './EntryCard';

interface PlanItemCardProps extends Pick<EntryCardProps, 'time' | 'trailing' | 'footer'> {
    parkId: string;
    item: PlanItem;
}

export function PlanItemCard({ parkId, item, ...cardProps }: PlanItemCardProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { id: itemId, tripId, dayIndex, kind } = item;
    return (
        <EntryCard
            {...cardProps}
            icon={PLAN_ITEM_ICONS[kind]}
            tone={kind === 'note' ? 'neutral' : 'positive'}
            accessibilityHint={t('days.editHint')}
            onPress={() => navigation.navigate('PlanItemEditor', { tripId, dayIndex, itemId })}
        >
            <PlanItemSummary parkId={parkId} item={item} />
        </EntryCard>
    );
}
