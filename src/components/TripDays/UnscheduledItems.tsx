import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addDays } from '../../domain/dates';
import type { Trip } from '../../domain/trip';
import { useSave } from '../../providers/useSave';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectUnscheduledItems } from '../../store/planItems.selectors';
import { savePlanItem } from '../../store/planItems.thunks';
import { Button } from '../Button/Button';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { PlanItemCard } from './PlanItemCard';
import { useStyles } from './style';

interface UnscheduledItemsProps {
    trip: Trip;
    selectedDayIndex: number;
}

/** The items whose day was removed from the trip. Each can be moved to the selected day. */
export function UnscheduledItems({ trip, selectedDayIndex }: UnscheduledItemsProps): ReactNode {
    const { t, formatDate, formatList } = useFormatter();
    const styles = useStyles();
    const save = useSave();
    const items = useAppSelector((state) => selectUnscheduledItems(state, trip));
    if (items.length === 0) {
        return null;
    }

    const date = formatDate(addDays(trip.startDate, selectedDayIndex), 'weekdayDayMonth');
    const moveLabel = t('days.moveToDay', { date });
    return (
        <>
            <SectionHeader title={t('days.unscheduledTitle')} />
            <View style={styles.unscheduledItems}>
                <StatusBanner icon="calendar-alert" message={t('days.unscheduledMessage')} />
                {items.map((item) => (
                    <PlanItemCard
                        key={item.id}
                        parkId={trip.parkId}
                        item={item}
                        time={item.startTime}
                        footer={
                            <Button
                                variant="tonal"
                                isSmall
                                icon="arrow-up"
                                label={moveLabel}
                                aria-label={formatList([moveLabel, item.name])}
                                haptic="selection"
                                onPress={() =>
                                    void save(savePlanItem({ ...item, dayIndex: selectedDayIndex }))
                                }
                                style={styles.moveButton}
                            />
                        }
                    />
                ))}
            </View>
        </>
    );
}
