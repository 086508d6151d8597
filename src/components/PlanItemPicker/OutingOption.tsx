import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OutingReference } from '../../domain/outings';
import { Icon } from '../Icon/Icon';
import { Pill } from '../Pill/Pill';
import { OutingDescription } from '../PlanItemSummary/OutingDescription';
import { OutingHeader } from '../PlanItemSummary/OutingHeader';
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
            <OutingHeader parkId={parkId} outing={outing} />
            <View style={styles.optionBody}>
                <View style={styles.optionText}>
                    <OutingDescription parkId={parkId} outing={outing} />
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
                    <Icon name="plus" color="onAction" />
                </View>
            </View>
        </Touchable>
    );
}
