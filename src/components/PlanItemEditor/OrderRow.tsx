import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayEntry } from '../../domain/dayEntries';
import { formatItemName } from '../../i18n/dayText';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { Icon, type IconName } from '../Icon/Icon';
import { RESERVATION_TYPE_ICONS } from '../Icon/reservationTypeIcons';
import { PLAN_ITEM_ICONS } from '../PlanItemSummary/planItemIcons';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface OrderRowProps {
    entry: DayEntry;
    isEdited: boolean;
}

export function OrderRow({ entry, isEdited }: OrderRowProps): ReactNode {
    const formatter = useFormatter();
    const { t, formatTime } = formatter;
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const isEditedNote = isEdited && entry.kind === 'item' && entry.record.kind === 'note';
    const name = isEditedNote ? t('planEditor.thisNote') : formatItemName(entry.record, formatter);
    const color = isEdited ? 'positiveText' : 'textSecondary';

    return (
        <View accessible style={[styles.orderRow, isEdited && styles.editedRow]}>
            <Icon name={getEntryIcon(entry)} size={18} color={color} />
            <View style={[styles.fill, !isLargeText && styles.orderColumns]}>
                <Text
                    color={isEdited ? 'positiveText' : 'textPrimary'}
                    isBold={isEdited}
                    numberOfLines={2}
                    style={styles.shrink}
                >
                    {name}
                </Text>
                {entry.time && (
                    <Text preset="caption" color={color}>
                        {formatTime(entry.time)}
                    </Text>
                )}
            </View>
        </View>
    );
}

function getEntryIcon({ kind, record }: DayEntry): IconName {
    return kind === 'item' ? PLAN_ITEM_ICONS[record.kind] : RESERVATION_TYPE_ICONS[record.type];
}
