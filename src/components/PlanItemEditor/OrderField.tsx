import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { DayEntry } from '../../domain/dayEntries';
import type { PlanItem } from '../../domain/planItem';
import { formatItemName } from '../../i18n/dayText';
import { useFormatter } from '../../store/hooks';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { Card } from '../Card/Card';
import { FormField } from '../Form/FormField';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface OrderFieldProps {
    /** The entries of the day, including that of `item`. */
    entries: DayEntry[];
    item: PlanItem;
    onChange(entryIndex: number): void;
}

export function OrderField({ entries, item, onChange }: OrderFieldProps): ReactNode {
    const formatter = useFormatter();
    const { t, formatTime, joinFacts } = formatter;
    const styles = useStyles();
    const itemIndex = entries.findIndex(({ id }) => id === item.id);

    function formatPosition(index: number): string {
        return t('reorder.position', { position: index + 1, total: entries.length });
    }

    function moveItem(index: number): void {
        onChange(index);
        AccessibilityInfo.announceForAccessibility(formatPosition(index));
    }

    return (
        <FormField label={t('planEditor.order')} hint={formatPosition(itemIndex)}>
            <Card style={styles.orderCard}>
                <View>
                    {entries.map(({ id, time, record }) => {
                        const isEdited = id === item.id;
                        const name =
                            isEdited && item.kind === 'note'
                                ? t('planEditor.thisNote')
                                : formatItemName(record, formatter);
                        return (
                            <View key={id} style={[styles.orderRow, isEdited && styles.editedRow]}>
                                <Text
                                    preset={isEdited ? 'label' : 'caption'}
                                    color={isEdited ? 'positiveText' : 'textSecondary'}
                                    numberOfLines={2}
                                >
                                    {joinFacts(time && formatTime(time), name)}
                                </Text>
                            </View>
                        );
                    })}
                </View>
                <ButtonRow>
                    <Button
                        variant="muted"
                        icon="arrow-up"
                        label={t('reorder.moveUp')}
                        haptic="selection"
                        disabled={itemIndex === 0}
                        onPress={() => moveItem(itemIndex - 1)}
                    />
                    <Button
                        variant="muted"
                        icon="arrow-down"
                        label={t('reorder.moveDown')}
                        haptic="selection"
                        disabled={itemIndex === entries.length - 1}
                        onPress={() => moveItem(itemIndex + 1)}
                    />
                </ButtonRow>
            </Card>
        </FormField>
    );
}
