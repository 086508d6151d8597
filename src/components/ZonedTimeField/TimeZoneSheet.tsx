import type { ReactNode } from 'react';
import type { Park } from '../../domain/park';
import { findTimeZoneOption, type TimeZoneOption } from '../../domain/timeZoneOptions';
import type { ZonedTime } from '../../domain/zonedTime';
import { formatTimeZoneOption } from '../../i18n/timeZoneText';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectTimeZone } from '../../store/locale.selectors';
import { ListCard } from '../Card/ListCard';
import { RadioRow } from '../RadioRow/RadioRow';
import { Sheet } from '../Sheet/Sheet';

interface TimeZoneSheetProps {
    time: ZonedTime;
    park: Park;
    options: TimeZoneOption[];
    /** Whether to mark the option that matches the zone of `time`. */
    isZoneChosen: boolean;
    onSelect(timeZone: string): void;
    onClose(): void;
}

export function TimeZoneSheet({
    time,
    park,
    options,
    isZoneChosen,
    onSelect,
    onClose,
}: TimeZoneSheetProps): ReactNode {
    const formatter = useFormatter();
    const deviceTimeZone = useAppSelector(selectTimeZone);
    const selectedOption = isZoneChosen ? findTimeZoneOption(options, time) : undefined;
    const context = { dateTime: time.dateTime, park, deviceTimeZone };

    return (
        <Sheet title={formatter.t('timeZoneChoice.title')} onClose={onClose}>
            <ListCard isMuted role="radiogroup">
                {options.map((option) => {
                    const { title, equivalent } = formatTimeZoneOption(option, context, formatter);
                    const isSelected = option === selectedOption;
                    return (
                        <RadioRow
                            key={option.kind}
                            title={title}
                            subtitle={equivalent}
                            isSelected={isSelected}
                            onPress={isSelected ? onClose : () => onSelect(option.timeZone)}
                        />
                    );
                })}
            </ListCard>
        </Sheet>
    );
}
