import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';
import { FEE_RULES } from '../../catalog/feeRules';
import { MAX_PARTY_COUNT, type Party } from '../../domain/trip';
import { useFormatter } from '../../store/hooks';
import { IconButton } from '../Button/IconButton';
import { ListRow } from '../ListRow/ListRow';
import { Text } from '../Text/Text';
import { styles } from './style';

interface PersonCountFieldProps {
    control: Control<Party>;
    name: 'adultCount' | 'childCount';
    minCount: number;
}

export function PersonCountField({ control, name, minCount }: PersonCountFieldProps): ReactNode {
    const { t, formatNumber } = useFormatter();
    const { value: count, onChange } = useController({ control, name }).field;

    function changeCount(newCount: number): void {
        onChange(newCount);
        AccessibilityInfo.announceForAccessibility(formatNumber(newCount));
    }

    return (
        <ListRow
            title={t(`party.${name}.label`)}
            subtitle={t(`party.${name}.hint`, { age: FEE_RULES.freeUnderAge })}
            trailing={
                <View style={styles.stepper}>
                    <IconButton
                        icon="minus"
                        tone="muted"
                        haptic="selection"
                        label={t(`party.${name}.decrease`)}
                        disabled={count <= minCount}
                        onPress={() => changeCount(count - 1)}
                    />
                    <Text preset="heading" align="center" style={styles.count}>
                        {formatNumber(count)}
                    </Text>
                    <IconButton
                        icon="plus"
                        tone="muted"
                        haptic="selection"
                        label={t(`party.${name}.increase`)}
                        disabled={count >= MAX_PARTY_COUNT}
                        onPress={() => changeCount(count + 1)}
                    />
                </View>
            }
        />
    );
}
