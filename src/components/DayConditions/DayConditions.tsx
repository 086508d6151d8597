import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getMonth, type LocalDate } from '../../domain/dates';
import { getMonthProfile } from '../../domain/monthProfile';
import { getMoon } from '../../domain/moon';
import type { Park } from '../../domain/park';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { ListCard } from '../Card/ListCard';
import { IconTile } from '../Icon/IconTile';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { MoonTile } from './MoonTile';
import { styles } from './style';

interface DayConditionsProps {
    park: Park;
    date: LocalDate;
}

/** The moon and the typical temperatures. */
export const DayConditions = memo(function DayConditions({
    park,
    date,
}: DayConditionsProps): ReactNode {
    const { t, formatElevation, formatPercent, formatTemperature, formatTime } = useFormatter();
    const { phase, illuminatedFraction, isWaxing, events } = getMoon(park, date);
    const { highF, lowF } = getMonthProfile(park, getMonth(date));
    const isNorthernHemisphere = park.lat > 0;

    return (
        <ListCard style={styles.card}>
            <ConditionRow
                tile={
                    <MoonTile
                        illuminatedFraction={illuminatedFraction}
                        isLitFromRight={isWaxing === isNorthernHemisphere}
                    />
                }
                titleFacts={[
                    t(`daylight.moonPhases.${phase}`),
                    t('daylight.moonIllumination', { percent: formatPercent(illuminatedFraction) }),
                ]}
                captionFacts={events.map(({ kind, time }) =>
                    t(`daylight.moonEvents.${kind}`, { time: formatTime(time) }),
                )}
            />
            <ConditionRow
                tile={<IconTile icon="thermometer" tone="warning" />}
                titleFacts={[
                    t('parkMonths.high', { temperature: formatTemperature(highF) }),
                    t('parkMonths.low', { temperature: formatTemperature(lowF) }),
                ]}
                captionFacts={[
                    t('daylight.monthlyAverage'),
                    t('daylight.elevation', {
                        elevation: formatElevation(park.climate.elevationFt),
                    }),
                ]}
            />
        </ListCard>
    );
});

interface ConditionRowProps {
    tile: ReactNode;
    titleFacts: string[];
    captionFacts: string[];
}

function ConditionRow({ tile, titleFacts, captionFacts }: ConditionRowProps): ReactNode {
    const { joinFacts } = useFormatter();
    const isLargeText = useIsLargeText();
    const isStacked = useIsStackedLayout();
    const title = isLargeText ? titleFacts.join('\n') : joinFacts(...titleFacts);
    const caption = isStacked ? captionFacts.join('\n') : joinFacts(...captionFacts);
    return (
        <View accessible style={styles.conditionRow}>
            {tile}
            <View style={styles.conditionText}>
                <Text preset="label">{title}</Text>
                {captionFacts.length > 0 && (
                    <Text preset="caption" color="textSecondary">
                        {caption}
                    </Text>
                )}
            </View>
        </View>
    );
}
