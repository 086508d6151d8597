import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitStatus } from '../../domain/parkFilters';
import { useAppNavigation } from '../../navigation/routes';
import { EMPTY_STATE_BUTTON } from '../../theme/layout';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './style';

export function EmptyBadgeGrid({ visitStatus }: { visitStatus: VisitStatus }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    return (
        <Card style={styles.emptyCard}>
            {visitStatus === 'visited' ? (
                <EmptyState
                    icon="check-decagram-outline"
                    title={t('passport.noVisitedTitle')}
                    message={t('passport.noVisitedMessage')}
                >
                    <Button
                        icon="plus"
                        label={t('passport.addVisit')}
                        onPress={() => navigation.navigate('AddVisits')}
                        style={EMPTY_STATE_BUTTON}
                    />
                </EmptyState>
            ) : (
                <EmptyState
                    icon="trophy-outline"
                    title={t('passport.noUnvisitedTitle')}
                    message={t('passport.noUnvisitedMessage')}
                />
            )}
        </Card>
    );
}
