import { useState, type ReactNode } from 'react';
import { getMonth } from '../../domain/dates';
import { getMonthProfile, listMonthProfiles } from '../../domain/monthProfile';
import type { Climate, Park } from '../../domain/park';
import type { Formatter } from '../../i18n/formatter';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Card } from '../Card/Card';
import { Prose } from '../Prose/Prose';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { ChartLegend } from './ChartLegend';
import { MonthColumns } from './MonthColumns';
import { MonthPanel } from './MonthPanel';
import { MonthRows } from './MonthRows';
import { useStyles } from './style';

/** The best months, crowds and normal weather of a park. The current month is selected first. */
export function MonthChart({ park }: { park: Park }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const today = useAppSelector(selectToday);
    const [selectedMonth, setSelectedMonth] = useState(getMonth(today));
    const listProps = {
        profiles: listMonthProfiles(park),
        selectedMonth,
        onSelect: setSelectedMonth,
    };

    return (
        <Card style={styles.card}>
            {isStacked ? (
                <MonthRows {...listProps} />
            ) : (
                <>
                    <MonthColumns {...listProps} />
                    <MonthPanel
                        profile={getMonthProfile(park, selectedMonth)}
                        onSelect={setSelectedMonth}
                    />
                    <ChartLegend />
                </>
            )}
            <Prose style={styles.paragraph}>{park.bestMonthsReason}</Prose>
            <Text preset="caption" color="textSecondary" style={styles.paragraph}>
                {formatClimateSource(park.climate, formatter)}
            </Text>
        </Card>
    );
}

function formatClimateSource(climate: Climate, { t, formatElevation }: Formatter): string {
    const elevation = formatElevation(climate.elevationFt);
    return climate.stationName === null
        ? t('parkMonths.estimate', { elevation })
        : t('parkMonths.station', { elevation, name: climate.stationName });
}
