import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OutingReference } from '../../domain/outings';
import { IconTile } from '../Icon/IconTile';
import { PLAN_ITEM_ICONS } from '../PlanItemSummary/planItemIcons';
import { PlanItemSummary } from '../PlanItemSummary/PlanItemSummary';
import { styles } from './style';

interface OutingHeaderProps {
    parkId: string;
    outing: OutingReference;
}

export function OutingHeader({ parkId, outing }: OutingHeaderProps): ReactNode {
    return (
        <View style={styles.header}>
            <IconTile icon={PLAN_ITEM_ICONS[outing.kind]} size={44} />
            <View style={styles.headerText}>
                <PlanItemSummary parkId={parkId} item={outing} />
            </View>
        </View>
    );
}
