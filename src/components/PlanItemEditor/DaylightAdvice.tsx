import type { ReactNode } from 'react';
import type { Daylight } from '../../domain/daylight';
import { getLatestStartMs, type DaylightWarning } from '../../domain/daylightWarnings';
import type { Hike } from '../../domain/park';
import { getLocalDate, getLocalTime, toZonedTime } from '../../domain/zonedTime';
import { useFormatter } from '../../store/hooks';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { Text } from '../Text/Text';

interface DaylightAdviceProps {
    hike: Hike;
    daylight: Daylight;
    warning: DaylightWarning | undefined;
}

export function DaylightAdvice({ hike, daylight, warning }: DaylightAdviceProps): ReactNode {
    const { t, formatTime } = useFormatter();
    const latestStartMs = getLatestStartMs(hike, daylight);
    const latestStart =
        latestStartMs === null ? null : toZonedTime(latestStartMs, daylight.timeZone);
    return (
        <>
            {warning && (
                <StatusBanner icon="weather-sunset" message={t(`daylight.warnings.${warning}`)} />
            )}
            {latestStart && getLocalDate(latestStart) === daylight.date && (
                <Text preset="caption" color="textSecondary">
                    {t('planEditor.latestStart', { time: formatTime(getLocalTime(latestStart)) })}
                </Text>
            )}
        </>
    );
}
