import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import type { VisitDate } from '../../domain/visitDates';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectEarnedParkIds } from '../../store/visits.selectors';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { Sheet } from '../Sheet/Sheet';
import { useVisitActions } from '../VisitActions/useVisitActions';
import { EditVisitDateSheet } from '../VisitDateSheet/EditVisitDateSheet';
import { ReturnVisitSheet } from '../VisitDateSheet/ReturnVisitSheet';
import { BadgeBackdrop } from './BadgeBackdrop';
import { BadgeHeader } from './BadgeHeader';
import { FactRow } from './FactRow';
import { useStyles } from './style';
import { VisitDateList } from './VisitDateList';

type Mode = { name: 'view' } | { name: 'addReturnVisit' } | { name: 'editDate'; date: VisitDate };

interface BadgeSheetProps {
    parkId: string;
    onClose(): void;
}

/** A park's badge with its visit dates. A date sheet replaces it while a date is edited. */
export function BadgeSheet({ parkId, onClose }: BadgeSheetProps): ReactNode {
    const { t, formatMonthRanges } = useFormatter();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const { markVisited, unmarkVisited } = useVisitActions();
    const visit = useAppSelector((state) => state.visits[parkId]);
    const position = useAppSelector(selectEarnedParkIds).indexOf(parkId) + 1;
    const [mode, setMode] = useState<Mode>({ name: 'view' });
    const park = getPark(parkId);
    const hasReturnVisits = visit !== undefined && visit.returnVisitDates.length > 0;

    function closeDateSheet(): void {
        setMode({ name: 'view' });
    }

    function openGuide(): void {
        onClose();
        navigation.navigate('ParkDetail', { parkId });
    }

    function toggleVisit(): void {
        onClose();
        void (visit ? unmarkVisited(parkId) : markVisited(parkId));
    }

    if (mode.name === 'addReturnVisit') {
        return <ReturnVisitSheet parkId={parkId} onClose={closeDateSheet} />;
    }
    if (mode.name === 'editDate' && visit) {
        return (
            <EditVisitDateSheet
                visit={visit}
                date={mode.date}
                isRemovable={hasReturnVisits}
                onClose={closeDateSheet}
            />
        );
    }
    return (
        <Sheet decoration={<BadgeBackdrop isEarned={visit !== undefined} />} onClose={onClose}>
            <BadgeHeader park={park} visit={visit} position={position} onClose={onClose} />
            {visit ? (
                <>
                    <VisitDateList
                        visit={visit}
                        onEditDate={(date) => setMode({ name: 'editDate', date })}
                        onAddReturnVisit={() => setMode({ name: 'addReturnVisit' })}
                    />
                    <View>
                        <Button label={t('badge.openGuide')} onPress={openGuide} />
                        <Button
                            variant="destructiveText"
                            icon="trash-can-outline"
                            label={
                                hasReturnVisits
                                    ? t('badge.removeAllVisits')
                                    : t('badge.removeVisit')
                            }
                            onPress={toggleVisit}
                        />
                    </View>
                </>
            ) : (
                <>
                    <ListCard isMuted>
                        <FactRow
                            icon="weather-sunny"
                            label={t('badge.bestMonths')}
                            value={formatMonthRanges(park.bestMonths)}
                        />
                    </ListCard>
                    <View style={styles.actions}>
                        <Button
                            icon="check-decagram-outline"
                            label={t('badge.markVisited')}
                            onPress={toggleVisit}
                        />
                        <Button variant="muted" label={t('badge.openGuide')} onPress={openGuide} />
                    </View>
                </>
            )}
        </Sheet>
    );
}
