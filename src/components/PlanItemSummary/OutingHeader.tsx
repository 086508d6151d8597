import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OutingReference } from '../../domain/outings';
import { useIsLargeText } from '../../store/hooks';
import { IconTile } from '../Icon/IconTile';
import { PLAN_ITEM_ICONS } from './planItemIcons';
import { PlanItemSummary } from './PlanItemSummary';
import { styles } from './style';

interface OutingHeaderProps {
    parkId: string;
    outing: OutingReference;
}

/** The icon, name and facts of a hike or drive. */
export function OutingHeader({ parkId, outing }: OutingHeaderProps): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.header}>
            {!isLargeText && <IconTile icon={PLAN_ITEM_ICONS[outing.kind]} size={40} />}
            <View style={styles.headerText}>
                <PlanItemSummary parkId={parkId} item={outing} />
            </View>
        </View>
    );
}
