import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPark, PARKS } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { useSave } from '../../providers/useSave';
import { useAppSelector, useIsLargeText } from '../../store/hooks';
import { selectVisitCount } from '../../store/records.selectors';
import { dismissVisitPrompt } from '../../store/trips.thunks';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { Card } from '../Card/Card';
import { ParkBadge } from '../ParkBadge/ParkBadge';
import { Text } from '../Text/Text';
import { MarkVisitedButton } from './MarkVisitedButton';
import { useStyles } from './style';

const BADGE_SIZE = 88;

export function VisitPrompt({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const save = useSave();
    const isLargeText = useIsLargeText();
    const visitCount = useAppSelector(selectVisitCount);
    const isReturnVisit = useAppSelector((state) => trip.parkId in state.visits);

    return (
        <Card style={styles.prompt}>
            <View style={isLargeText ? styles.stack : styles.promptRow}>
                <ParkBadge parkId={trip.parkId} isEarned={isReturnVisit} size={BADGE_SIZE} />
                <View style={styles.promptText}>
                    <Text role="heading" preset="heading">
                        {t('tripDetail.visitQuestion', { park: getPark(trip.parkId).name })}
                    </Text>
                    <Text preset="caption" color="textSecondary">
                        {isReturnVisit
                            ? t('tripDetail.returnVisit')
                            : t('tripDetail.nextBadge', {
                                  position: visitCount + 1,
                                  total: PARKS.length,
                              })}
                    </Text>
                </View>
            </View>
            <ButtonRow>
                <Button
                    variant="muted"
                    label={t('common.notNow')}
                    onPress={() => void save(dismissVisitPrompt(trip.id))}
                />
                <MarkVisitedButton trip={trip} />
            </ButtonRow>
        </Card>
    );
}
