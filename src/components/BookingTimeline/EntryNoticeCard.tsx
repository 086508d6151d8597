import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEntryNotice, hasTimedEntry, type EntryNotice } from '../../domain/entryNotice';
import type { EntryRule } from '../../domain/park';
import type { Reservation } from '../../domain/reservation';
import type { Trip } from '../../domain/trip';
import { useFormatter } from '../../store/hooks';
import { Card } from '../Card/Card';
import { FactsCaption } from '../FactsCaption/FactsCaption';
import { Icon } from '../Icon/Icon';
import { Pill } from '../Pill/Pill';
import { useLocalizedPark } from '../Prose/useLocalizedPark';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface EntryNoticeCardProps {
    trip: Trip;
    reservations: Reservation[];
}

/** States whether the trip's dates need an entry reservation, and whether the trip has one. */
export function EntryNoticeCard({ trip, reservations }: EntryNoticeCardProps): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const park = useLocalizedPark(trip.parkId);
    const notice = getEntryNotice(park.reservation, trip);
    const { title, detail } = formatNotice(notice, park.reservation.year, t);
    const hasReservation = hasTimedEntry(reservations);

    return (
        <Card accessible style={styles.notice}>
            <View style={styles.noticeIcon}>
                <NoticeIcon notice={notice} />
            </View>
            <View style={styles.noticeBody}>
                <View>
                    <Text preset="label">{title}</Text>
                    {detail !== undefined && (
                        <Text preset="caption" color="textSecondary">
                            {detail}
                        </Text>
                    )}
                </View>
                {notice.rules.map((rule) => (
                    <EntryRuleText key={rule.area} rule={rule} />
                ))}
                {notice.rules.length > 0 && (
                    <Pill
                        tone={hasReservation ? 'positive' : 'attention'}
                        label={t(hasReservation ? 'entryNotice.saved' : 'entryNotice.missing')}
                        style={styles.noticePill}
                    />
                )}
            </View>
        </Card>
    );
}

function NoticeIcon({ notice }: { notice: EntryNotice }): ReactNode {
    if (notice.rules.length > 0) {
        return <Icon name="ticket-confirmation-outline" color="attentionText" />;
    }
    return notice.basis === 'not_announced' ? (
        <Icon name="information-outline" color="textSecondary" />
    ) : (
        <Icon name="check-circle-outline" color="positiveText" />
    );
}

function EntryRuleText({ rule }: { rule: EntryRule }): ReactNode {
    const { t, formatDateRange, formatTime } = useFormatter();
    const { area, startDate, endDate, startTime, endTime } = rule;
    const isAllYear = startDate.endsWith('-01-01') && endDate.endsWith('-12-31');
    const dates = isAllYear
        ? t('entryNotice.allYear')
        : formatDateRange(startDate, endDate, 'dayMonth');
    const hours =
        startTime &&
        endTime &&
        t('format.range', { start: formatTime(startTime), end: formatTime(endTime) });
    return (
        <View>
            <Text preset="caption">{area}</Text>
            <FactsCaption facts={[dates, hours]} />
        </View>
    );
}

function formatNotice(
    { basis, year, rules }: EntryNotice,
    rulesYear: number,
    t: TFunction,
): { title: string; detail?: string } {
    const hasRules = rules.length > 0;
    if (basis === 'not_announced') {
        const detailKey = hasRules
            ? 'entryNotice.previouslyRequired'
            : 'entryNotice.previouslyNotRequired';
        return {
            title: t('entryNotice.notAnnounced', { year }),
            detail: t(detailKey, { year: rulesYear }),
        };
    }
    if (hasRules) {
        const detail = basis === 'standing_rule' ? t('entryNotice.standingRule') : undefined;
        return { title: t('entryNotice.required', { year }), detail };
    }
    return {
        title: t(
            basis === 'no_change_found' ? 'entryNotice.noneFound' : 'entryNotice.notRequired',
            { year },
        ),
    };
}
