import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getMonth, type LocalDate } from '../../domain/dates';
import { getMonthProfile } from '../../domain/monthProfile';
import { getMoon } from '../../domain/moon';
import type { Park } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';
import { MoonTile } from './MoonTile';
import { useStyles } from './style';

interface DayConditionsProps {
    park: Park;
    date: LocalDate;
}

/** The moon and the typical temperatures. */
export function DayConditions({ park, date }: DayConditionsProps): ReactNode {
    const { t, formatElevation, formatPercent, formatTemperature, formatTime, joinFacts } =
        useFormatter();
    const styles = useStyles();
    const { phase, illuminatedFraction, isWaxing, events } = getMoon(park, date);
    const { highF, lowF } = getMonthProfile(park, getMonth(date));
    const isNorthernHemisphere = park.lat > 0;

    return (
        <View style={styles.conditions}>
            <ConditionRow
                tile={
                    <MoonTile
                        illuminatedFraction={illuminatedFraction}
                        isLitFromRight={isWaxing === isNorthernHemisphere}
                    />
                }
                title={joinFacts(
                    t(`daylight.moonPhases.${phase}`),
                    t('daylight.moonIllumination', { percent: formatPercent(illuminatedFraction) }),
                )}
                caption={joinFacts(
                    ...events.map(({ kind, time }) =>
                        t(`daylight.moonEvents.${kind}`, { time: formatTime(time) }),
                    ),
                )}
            />
            <ConditionRow
                tile={<IconTile icon="thermometer" tone="warning" />}
                title={joinFacts(
                    t('parkMonths.high', { temperature: formatTemperature(highF) }),
                    t('parkMonths.low', { temperature: formatTemperature(lowF) }),
                )}
                caption={joinFacts(
                    t('daylight.monthlyAverage'),
                    t('daylight.elevation', {
                        elevation: formatElevation(park.climate.elevationFt),
                    }),
                )}
            />
        </View>
    );
}

interface ConditionRowProps {
    tile: ReactNode;
    title: string;
    caption: string;
}

function ConditionRow({ tile, title, caption }: ConditionRowProps): ReactNode {
    const styles = useStyles();
    return (
        <View accessible style={styles.conditionRow}>
            {tile}
            <View style={styles.conditionText}>
                <Text preset="label">{title}</Text>
                {caption ? (
                    <Text preset="caption" color="textSecondary">
                        {caption}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}
