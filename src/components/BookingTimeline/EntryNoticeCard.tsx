import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasTimedEntry, isEveryAreaBooked, type EntryNotice } from '../../domain/entryNotice';
import type { EntryRule } from '../../domain/park';
import type { Reservation } from '../../domain/reservation';
import { useFormatter } from '../../store/hooks';
import { Card } from '../Card/Card';
import { FactsCaption } from '../FactsCaption/FactsCaption';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const APPEARANCE = {
    booked: { icon: 'check-circle', color: 'positiveText', titleKey: 'entryNotice.saved' },
    missing: {
        icon: 'ticket-confirmation-outline',
        color: 'attentionText',
        titleKey: 'entryNotice.missing',
    },
} as const;

interface EntryNoticeCardProps {
    notice: EntryNotice;
    reservations: Reservation[];
}

/** States whether the trip has a timed entry, and the rules until every area is booked. */
export function EntryNoticeCard({ notice, reservations }: EntryNoticeCardProps): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const { icon, color, titleKey } =
        APPEARANCE[hasTimedEntry(reservations) ? 'booked' : 'missing'];
    return (
        <Card accessible style={styles.notice}>
            <View style={styles.noticeIcon}>
                <Icon name={icon} size={18} color={color} />
            </View>
            <View style={styles.noticeBody}>
                <Text preset="label" color={color}>
                    {t(titleKey)}
                </Text>
                {!isEveryAreaBooked(notice.rules, reservations) && (
                    <>
                        <NoticeBasis notice={notice} />
                        {notice.rules.map((rule) => (
                            <EntryRuleText key={rule.area} rule={rule} />
                        ))}
                    </>
                )}
            </View>
        </Card>
    );
}

function NoticeBasis({ notice: { basis, year, rulesYear } }: { notice: EntryNotice }): ReactNode {
    const { t } = useFormatter();
    const isUnannounced = basis === 'not_announced';
    return (
        <View>
            <Text preset="caption">
                {t(isUnannounced ? 'entryNotice.notAnnounced' : 'entryNotice.required', { year })}
            </Text>
            <FactsCaption
                facts={[
                    isUnannounced && t('entryNotice.previouslyRequired', { year: rulesYear }),
                    basis === 'standing_rule' && t('entryNotice.standingRule'),
                ]}
            />
        </View>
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
