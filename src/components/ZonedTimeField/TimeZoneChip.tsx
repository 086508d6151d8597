import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findTimeZoneOption, type TimeZoneOption } from '../../domain/timeZoneOptions';
import { getZoneAbbreviation } from '../../domain/zoneAbbreviation';
import type { ZonedTime } from '../../domain/zonedTime';
import { Chip } from '../Chip/Chip';

interface TimeZoneChipProps {
    time: ZonedTime;
    options: TimeZoneOption[];
    onPress(): void;
}

export function TimeZoneChip({ time, options, onPress }: TimeZoneChipProps): ReactNode {
    const { t } = useTranslation();
    const kind = findTimeZoneOption(options, time)?.kind ?? 'other';
    const zone = getZoneAbbreviation(time);
    return (
        <Chip
            role="button"
            icon="earth"
            trailingIcon="chevron-down"
            label={kind === 'other' ? zone : t(`timeZoneChoice.chip.${kind}`, { zone })}
            accessibilityHint={t('timeZoneChoice.changeHint')}
            isSelected={false}
            onPress={onPress}
        />
    );
}
