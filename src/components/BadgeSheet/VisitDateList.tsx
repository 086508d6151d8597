import type { ReactNode } from 'react';
import type { Visit } from '../../domain/visit';
import { listVisitDates, type VisitDate } from '../../domain/visitDates';
import { useFormatter } from '../../store/hooks';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { FactRow } from './FactRow';
import { useStyles } from './style';

interface VisitDateListProps {
    visit: Visit;
    onEditDate(date: VisitDate): void;
    onAddReturnVisit(): void;
}

export function VisitDateList({
    visit,
    onEditDate,
    onAddReturnVisit,
}: VisitDateListProps): ReactNode {
    const { t, formatPartialDate, joinFacts } = useFormatter();
    const styles = useStyles();
    const hasReturnVisits = visit.returnVisitDates.length > 0;
    const firstLabel = hasReturnVisits ? t('badge.firstVisit') : t('passport.visited');

    return (
        <ListCard isMuted>
            {listVisitDates(visit).map((date, index) => {
                const dateText = date && formatPartialDate(date);
                const actionLabel = date === null ? t('badge.addDate') : t('badge.editDate');
                return (
                    <FactRow
                        key={index}
                        icon={index === 0 ? 'calendar-check-outline' : 'calendar-refresh-outline'}
                        label={index === 0 ? firstLabel : t('badge.returnVisit')}
                        value={dateText ?? t('visitDate.noDate')}
                    >
                        <Button
                            variant="secondary"
                            isSmall
                            icon="pencil-outline"
                            label={actionLabel}
                            aria-label={joinFacts(actionLabel, dateText)}
                            onPress={() => onEditDate(date)}
                            style={styles.rowAction}
                        />
                    </FactRow>
                );
            })}
            <Button
                variant="text"
                icon="plus"
                label={t('badge.addReturnVisit')}
                onPress={onAddReturnVisit}
                style={styles.addButton}
            />
        </ListCard>
    );
}
