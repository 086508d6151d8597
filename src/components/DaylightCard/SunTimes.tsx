import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Daylight } from '../../domain/daylight';
import { getLocalDate, getLocalTime, toZonedTime } from '../../domain/zonedTime';
import { formatDuration } from '../../i18n/dayText';
import { useFormatter } from '../../store/hooks';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text, type TextProps } from '../Text/Text';
import { styles } from './style';

export function SunTimes({ daylight }: { daylight: Daylight }): ReactNode {
    const formatter = useFormatter();
    const { t, formatTime } = formatter;
    const isStacked = useIsStackedLayout();
    const { kind, date, timeZone, sunriseMs, sunsetMs, durationMin } = daylight;

    if (kind !== 'regular') {
        return (
            <View accessible style={styles.polarText}>
                <Text preset="heading">{t(`daylight.polarTitles.${kind}`)}</Text>
                <Text preset="caption" color="textSecondary">
                    {t(`daylight.polarMessages.${kind}`)}
                </Text>
            </View>
        );
    }

    const sunrise = sunriseMs === null ? null : toZonedTime(sunriseMs, timeZone);
    const sunset = sunsetMs === null ? null : toZonedTime(sunsetMs, timeZone);
    const isAfterMidnight = sunset !== null && getLocalDate(sunset) > date;
    return (
        <View style={[styles.figures, !isStacked && styles.figureColumns]}>
            <Figure
                label={t('daylight.sunrise')}
                value={sunrise ? formatTime(getLocalTime(sunrise)) : t('daylight.noSunrise')}
                preset={sunrise ? 'heading' : 'headline'}
            />
            <Figure
                label={t('daylight.duration')}
                value={formatDuration(durationMin, formatter)}
                preset="headline"
                align="center"
            />
            <Figure
                label={t('daylight.sunset')}
                value={sunset ? formatTime(getLocalTime(sunset)) : t('daylight.noSunset')}
                note={isAfterMidnight ? t('daylight.afterMidnight') : undefined}
                preset={sunset ? 'heading' : 'headline'}
                align="end"
            />
        </View>
    );
}

interface FigureProps extends Pick<TextProps, 'preset' | 'align'> {
    label: string;
    value: string;
    note?: string;
}

function Figure({ label, value, note, preset, align }: FigureProps): ReactNode {
    const isStacked = useIsStackedLayout();
    const textAlign = isStacked ? undefined : align;
    return (
        <View accessible style={isStacked ? styles.figureRow : styles.figureColumn}>
            <Text preset="caption" color="textSecondary" align={textAlign}>
                {label}
            </Text>
            <View style={styles.figureValue}>
                <Text preset={isStacked ? 'headline' : preset} align={textAlign}>
                    {value}
                </Text>
            </View>
            {note ? (
                <Text
                    preset="micro"
                    color="textSecondary"
                    align={align}
                    style={isStacked && styles.figureRowNote}
                >
                    {note}
                </Text>
            ) : null}
        </View>
    );
}
