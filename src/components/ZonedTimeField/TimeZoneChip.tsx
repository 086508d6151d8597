import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findTimeZoneOption, type TimeZoneOption } from '../../domain/timeZoneOptions';
import { getZoneAbbreviation } from '../../domain/zoneAbbreviation';
import type { ZonedTime } from '../../domain/zonedTime';
import { Chip } from '../Chip/Chip';

interface TimeZoneChipProps {
    time: ZonedTime;
    options: TimeZoneOption[];
    isZoneChosen: boolean;
    onPress(): void;
}

export function TimeZoneChip({
    time,
    options,
    isZoneChosen,
    onPress,
}: TimeZoneChipProps): ReactNode {
    const { t } = useTranslation();
    const kind = findTimeZoneOption(options, time)?.kind ?? 'other';
    const zone = getZoneAbbreviation(time);
    const zoneLabel = kind === 'other' ? zone : t(`timeZoneChoice.chip.${kind}`, { zone });
    return (
        <Chip
            role="button"
            icon="earth"
            trailingIcon="chevron-down"
            label={isZoneChosen ? zoneLabel : t('timeZoneChoice.title')}
            accessibilityHint={t('timeZoneChoice.changeHint')}
            isSelected={false}
            onPress={onPress}
        />
    );
}
