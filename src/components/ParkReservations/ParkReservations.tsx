import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDisplayHost } from '../../domain/links';
import type { Park } from '../../domain/park';
import { ListCard } from '../Card/ListCard';
import { Prose } from '../Prose/Prose';
import { ReservationBadge } from '../ReservationBadge/ReservationBadge';
import { Text } from '../Text/Text';
import { EntryRulePanel } from './EntryRulePanel';
import { OutlookRow } from './OutlookRow';
import { PermitRow } from './PermitRow';
import { ReserveButton } from './ReserveButton';
import { useStyles } from './style';

export function ParkReservations({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { reservation, reserveUrl, name } = park;
    return (
        <ListCard>
            <View style={styles.status}>
                <View style={styles.wrappingRow}>
                    <Text preset="overline" color="textSecondary" style={styles.shrink}>
                        {t('parkEntry.title', { year: reservation.year })}
                    </Text>
                    <ReservationBadge reservation={reservation} />
                </View>
                <Text role="heading" preset="heading">
                    {t(`parkEntry.answers.${reservation.status}`)}
                </Text>
                <Prose color="textSecondary">{reservation.details}</Prose>
                {reservation.rules.map((rule, index) => (
                    <EntryRulePanel key={index} rule={rule} />
                ))}
            </View>
            {reservation.otherPermits.map((permit) => (
                <PermitRow key={permit.name} permit={permit} />
            ))}
            <OutlookRow park={park} />
            <View style={styles.reserveRow}>
                <View style={styles.reserveText}>
                    <Text preset="label">{t('parkEntry.reserveTitle')}</Text>
                    <Text preset="caption" color="textSecondary">
                        {t('parkEntry.opensSite', { host: getDisplayHost(reserveUrl) })}
                    </Text>
                </View>
                <ReserveButton
                    aria-label={t('parkDetail.reserve')}
                    page={{ url: reserveUrl, title: t('parkEntry.pageTitle', { name }) }}
                />
            </View>
        </ListCard>
    );
}
