import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import type { DayEntry } from '../../domain/dayEntries';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { Card } from '../Card/Card';
import { FormField } from '../Form/FormField';
import { OrderRow } from './OrderRow';
import { useStyles } from './style';

interface OrderFieldProps {
    /** The entries of the day, including that of `itemId`. */
    entries: DayEntry[];
    itemId: string;
    onChange(entryIndex: number): void;
}

export function OrderField({ entries, itemId, onChange }: OrderFieldProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const itemIndex = entries.findIndex(({ id }) => id === itemId);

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
                    {entries.map((entry) => (
                        <OrderRow key={entry.id} entry={entry} isEdited={entry.id === itemId} />
                    ))}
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
