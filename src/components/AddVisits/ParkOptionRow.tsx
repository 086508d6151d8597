import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import type { VisitDate } from '../../domain/visitDates';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Checkbox } from '../Checkbox/Checkbox';
import { ParkBadge } from '../ParkBadge/ParkBadge';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

const BADGE_SIZE = 48;

interface ParkOptionRowProps {
    park: Park;
    isVisited: boolean;
    isSelected: boolean;
    date: VisitDate;
    onChange(parkId: string, isSelected: boolean): void;
    onEditDate(parkId: string): void;
}

export const ParkOptionRow = memo(function ParkOptionRow({
    park,
    isVisited,
    isSelected,
    date,
    onChange,
    onEditDate,
}: ParkOptionRowProps): ReactNode {
    const { t, formatPartialDate, formatStates, joinFacts } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const subtitle = date === null ? formatStates(park.states) : formatPartialDate(date);
    const dateLabel = date === null ? t('badge.addDate') : t('badge.editDate');
    const dateButtonProps = {
        icon: date === null ? 'calendar-plus' : 'calendar-edit',
        label: dateLabel,
        'aria-label': joinFacts(dateLabel, park.name),
        onPress: () => onEditDate(park.id),
    } as const;

    return (
        <View style={styles.row}>
            <Touchable
                role="checkbox"
                aria-label={joinFacts(park.name, subtitle)}
                aria-checked={isSelected}
                haptic="selection"
                onPress={() => onChange(park.id, !isSelected)}
                style={[styles.checkbox, isLargeText && styles.stackedCheckbox]}
            >
                <Checkbox isChecked={isSelected} />
                {!isLargeText && (
                    <ParkBadge
                        parkId={park.id}
                        isEarned={isVisited || isSelected}
                        size={BADGE_SIZE}
                    />
                )}
                <View style={styles.rowText}>
                    <Text preset="headline">{park.name}</Text>
                    <Text
                        preset="caption"
                        color={date === null ? 'textSecondary' : 'positiveText'}
                        isBold={date !== null}
                    >
                        {subtitle}
                    </Text>
                </View>
            </Touchable>
            {isSelected && isLargeText && (
                <Button
                    {...dateButtonProps}
                    variant="tonal"
                    isSmall
                    style={styles.stackedDateButton}
                />
            )}
            {!isLargeText && (
                <IconButton
                    {...dateButtonProps}
                    tone={isSelected ? 'positive' : 'neutral'}
                    style={styles.dateButton}
                />
            )}
        </View>
    );
});
