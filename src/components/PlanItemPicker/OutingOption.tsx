import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OutingReference } from '../../domain/outings';
import { Icon } from '../Icon/Icon';
import { Pill } from '../Pill/Pill';
import { PlanItemSummary } from '../PlanItemSummary/PlanItemSummary';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface OutingOptionProps {
    parkId: string;
    outing: OutingReference;
    plannedDatesText: string | null;
    onSelect(outing: OutingReference): void;
}

export function OutingOption({
    parkId,
    outing,
    plannedDatesText,
    onSelect,
}: OutingOptionProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable onPress={() => onSelect(outing)} style={styles.option}>
            <View style={styles.optionText}>
                <PlanItemSummary parkId={parkId} item={outing} isDescriptionVisible />
                {plannedDatesText && (
                    <Pill
                        tone="positive"
                        icon="check"
                        label={plannedDatesText}
                        style={styles.pill}
                    />
                )}
            </View>
            <View style={styles.addIcon}>
                <Icon name="plus" color="positiveText" />
            </View>
        </Touchable>
    );
}
