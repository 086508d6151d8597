import { useState, type ReactNode } from 'react';
import { getPark } from '../../catalog/parks';
import type { PartialDate } from '../../domain/dates';
import { isFutureDate } from '../../domain/visitDateOptions';
import type { VisitDate } from '../../domain/visitDates';
import { useAppSelector, useFormatter, useIsLargeText } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { PartialDatePicker } from './PartialDatePicker';
import { useStyles } from './style';

interface VisitDateSheetProps {
    parkId: string;
    initialDate: VisitDate;
    /** Without an `initialDate`, the picker opens at the decade of this date. */
    referenceDate?: PartialDate;
    /** Adds a button that saves `null`. */
    isDateOptional: boolean;
    onSave(date: VisitDate): void;
    /** Adds a button that removes the date. */
    onRemove?(): void;
    onClose(): void;
}

export function VisitDateSheet({
    parkId,
    initialDate,
    referenceDate,
    isDateOptional,
    onSave,
    onRemove,
    onClose,
}: VisitDateSheetProps): ReactNode {
    const { t, joinFacts } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const today = useAppSelector(selectToday);
    const [date, setDate] = useState(initialDate);
    // With large text, two fixed buttons would leave too little space for the picker.
    const noDateButton = isDateOptional && (
        <Button variant="muted" label={t('visitDate.noDate')} onPress={() => onSave(null)} />
    );

    return (
        <Sheet
            title={t('visitDate.title')}
            onClose={onClose}
            footer={
                <ButtonRow>
                    {!isLargeText && noDateButton}
                    <Button
                        label={t('visitDate.save')}
                        disabled={date === null || isFutureDate(date, today)}
                        onPress={() => onSave(date)}
                    />
                </ButtonRow>
            }
        >
            <Text color="textSecondary" style={styles.hint}>
                {joinFacts(getPark(parkId).name, t('visitDate.hint'))}
            </Text>
            <PartialDatePicker value={date} referenceDate={referenceDate} onChange={setDate} />
            {isLargeText && noDateButton}
            {onRemove && (
                <Button
                    variant="destructiveText"
                    isSmall
                    icon="trash-can-outline"
                    label={t('visitDate.remove')}
                    onPress={onRemove}
                />
            )}
        </Sheet>
    );
}
