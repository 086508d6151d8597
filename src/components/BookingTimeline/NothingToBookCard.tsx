import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPark } from '../../catalog/parks';
import type { Trip } from '../../domain/trip';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function NothingToBookCard({ trip }: { trip: Trip }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const openBrowser = useOpenBrowser();
    const { name, reserveUrl } = getPark(trip.parkId);
    return (
        <Card style={styles.emptyCard}>
            <Text color="textSecondary">{t('booking.nothingToBook')}</Text>
            <Button
                isSmall
                variant="tonal"
                label={t('booking.searchBookingSite')}
                trailingIcon="arrow-top-right"
                onPress={() => openBrowser({ url: reserveUrl, title: name, tripId: trip.id })}
            />
        </Card>
    );
}
