import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getYear, type LocalDate } from '../../domain/dates';
import type { TripDates } from '../../domain/trip';
import { formatTripLength } from '../../i18n/tripText';
import { useAppSelector, useFormatter, useIsLargeText } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function DateRange({ dates }: { dates: TripDates }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View style={[styles.dateRange, isLargeText ? styles.stack : styles.dateRow]}>
            <LabeledDate label={formatter.t('tripDetail.arrive')} date={dates.startDate} />
            <View style={[styles.length, !isLargeText && styles.inlineLength]}>
                <View style={styles.connector}>
                    <View style={[styles.endpoint, styles.filledEndpoint]} />
                    <View style={styles.line} />
                </View>
                <Text preset="caption" color="textSecondary" align="center" style={styles.shrink}>
                    {formatTripLength(dates, formatter)}
                </Text>
                <View style={styles.connector}>
                    <View style={styles.line} />
                    <View style={styles.endpoint} />
                </View>
            </View>
            <LabeledDate
                label={formatter.t('tripDetail.leave')}
                date={dates.endDate}
                align={isLargeText ? undefined : 'end'}
            />
        </View>
    );
}

interface LabeledDateProps {
    label: string;
    date: LocalDate;
    align?: 'end';
}

function LabeledDate({ label, date, align }: LabeledDateProps): ReactNode {
    const { formatDate, joinFacts } = useFormatter();
    const styles = useStyles();
    const isCurrentYear = getYear(date) === getYear(useAppSelector(selectToday));
    return (
        <View accessible style={styles.shrink}>
            <Text preset="caption" color="textSecondary" align={align}>
                {joinFacts(label, !isCurrentYear && formatDate(date, 'year'))}
            </Text>
            <Text preset="headline" align={align}>
                {formatDate(date, 'weekdayDayMonth')}
            </Text>
        </View>
    );
}
