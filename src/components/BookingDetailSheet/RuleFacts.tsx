import type { ReactNode } from 'react';
import { View } from 'react-native';
import { findRuleCampground } from '../../catalog/bookingRules';
import type { BookingRule } from '../../domain/bookingRule';
import type { LocalDate } from '../../domain/dates';
import { useFormatter } from '../../store/hooks';
import { ClosureNote } from '../BookingTimeline/ClosureNote';
import { useFormatSeason } from '../ParkCampgrounds/useFormatSeason';
import { Prose } from '../Prose/Prose';
import { useLocalizedPark } from '../Prose/useLocalizedPark';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface RuleFactsProps {
    rule: BookingRule;
    firstNight: LocalDate | undefined;
}

export function RuleFacts({ rule, firstNight }: RuleFactsProps): ReactNode {
    const { t, formatDate, formatMonthDayRange, joinFacts } = useFormatter();
    const styles = useStyles();
    const campground = findRuleCampground(useLocalizedPark(rule.parkId), rule);
    const formatCampgroundSeason = useFormatSeason(rule.parkId);

    function formatSeason(): string | null {
        if (campground) {
            return t('booking.season', { season: formatCampgroundSeason(campground) });
        }
        if (!rule.season) {
            return null;
        }
        const { year } = rule.season;
        const season = formatMonthDayRange(rule.season);
        return year ? t('booking.seasonOfYear', { year, season }) : t('booking.season', { season });
    }

    const facts = joinFacts(
        firstNight && t('booking.firstNight', { date: formatDate(firstNight, 'weekdayDayMonth') }),
        formatSeason(),
    );
    if (facts === '' && rule.note === null) {
        return null;
    }
    return (
        <View style={styles.facts}>
            {facts !== '' && (
                <Text preset="caption" color="textSecondary">
                    {facts}
                </Text>
            )}
            {rule.isClosed && <ClosureNote rule={rule} />}
            {rule.note !== null && <Prose>{rule.note}</Prose>}
        </View>
    );
}
