import { useImperativeHandle, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalDate } from '../../domain/dates';
import type { Park } from '../../domain/park';
import { isTimeZoneMissing, type ReservationDraft } from '../../domain/reservationDraft';
import { EMPTY_TIME_DRAFT, resolveTimeDraft, type TimeDraft } from '../../domain/timeDraft';
import { listTimeZoneOptions, type TimeZoneOption } from '../../domain/timeZoneOptions';
import { useAppSelector } from '../../store/hooks';
import { selectTimeZone } from '../../store/locale.selectors';
import { Button } from '../Button/Button';
import { FieldError } from '../Form/FieldError';
import { FormField } from '../Form/FormField';
import { PickerField } from '../Form/PickerField';
import { styles } from './style';
import { TimeZoneChip } from './TimeZoneChip';
import { TimeZoneSheet } from './TimeZoneSheet';

const DEFAULT_TIME = '10:00';

interface ZonedTimeFieldProps {
    name: 'at' | 'opensAt';
    park: Park;
    /** The picker's initial date, and the date of a time that is picked without one. */
    defaultDate: LocalDate;
}

/** An optional date and time of the reservation form. It asks for the zone when that matters. */
export function ZonedTimeField({
    name,
    park,
    defaultDate,
    children,
}: PropsWithChildren<ZonedTimeFieldProps>): ReactNode {
    const { t } = useTranslation();
    const deviceTimeZone = useAppSelector(selectTimeZone);
    const { field, fieldState } = useController<ReservationDraft, typeof name>({ name });
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const draft = field.value;
    const zonedTime = resolveTimeDraft(draft, deviceTimeZone);
    const timeZones = { deviceTimeZone, parkTimeZone: park.timeZone };
    const options = listOptions(draft);
    const isZoneMissing = isTimeZoneMissing(name, draft, timeZones);

    // A failed validation focuses the first invalid field, which reopens a dismissed zone sheet.
    useImperativeHandle(field.ref, () => ({ focus: () => setIsSheetOpen(isZoneMissing) }));

    function listOptions(timeDraft: TimeDraft): TimeZoneOption[] {
        const time = resolveTimeDraft(timeDraft, deviceTimeZone);
        return time ? listTimeZoneOptions(name, time, timeZones) : [];
    }

    function changeDraft(changedDraft: TimeDraft): void {
        field.onChange(changedDraft);
        // Booking sites publish hours in different zones, so an earlier answer does not apply.
        const isNewOpeningHour = name === 'opensAt' && changedDraft.time !== draft.time;
        const isZoneUnknown = changedDraft.timeZone === null || isNewOpeningHour;
        setIsSheetOpen(isZoneUnknown && listOptions(changedDraft).length > 1);
    }

    function clearDraft(): void {
        field.onChange({ ...EMPTY_TIME_DRAFT, timeZone: name === 'at' ? draft.timeZone : null });
    }

    function changeTimeZone(timeZone: string): void {
        field.onChange({ ...draft, timeZone });
        setIsSheetOpen(false);
    }

    return (
        <FormField
            label={t(`reservationEditor.fieldLabels.${name}`)}
            hint={t('common.optional')}
            isInvalid={fieldState.invalid}
        >
            <View style={styles.pickers}>
                <View style={styles.datePicker}>
                    <PickerField
                        mode="date"
                        label={t(`reservationEditor.dateLabels.${name}`)}
                        placeholder={t('reservationEditor.addDate')}
                        dateStyle="weekdayDayMonthYear"
                        value={draft.date}
                        defaultValue={defaultDate}
                        onChange={(date) => changeDraft({ ...draft, date })}
                    />
                </View>
                <View style={styles.timePicker}>
                    <PickerField
                        mode="time"
                        label={t(`reservationEditor.timeLabels.${name}`)}
                        placeholder={t('reservationEditor.addTime')}
                        value={draft.time}
                        defaultValue={DEFAULT_TIME}
                        isInvalid={fieldState.invalid && !isZoneMissing}
                        onChange={(time) =>
                            changeDraft({ ...draft, time, date: draft.date ?? defaultDate })
                        }
                    />
                </View>
            </View>
            {draft.date !== null && (
                <View style={styles.actions}>
                    {fieldState.invalid && (
                        <View style={styles.error}>
                            <FieldError
                                message={
                                    isZoneMissing
                                        ? t('reservationEditor.timeZoneRequired')
                                        : t('reservationEditor.timeRequired')
                                }
                            />
                        </View>
                    )}
                    {zonedTime && options.length > 1 && (
                        <TimeZoneChip
                            time={zonedTime}
                            options={options}
                            isZoneChosen={!isZoneMissing}
                            onPress={() => setIsSheetOpen(true)}
                        />
                    )}
                    <Button
                        variant="text"
                        isSmall
                        icon="close"
                        label={t('reservationEditor.clear')}
                        aria-label={t(`reservationEditor.clearLabels.${name}`)}
                        onPress={clearDraft}
                        style={styles.clearButton}
                    />
                </View>
            )}
            {children}
            {isSheetOpen && zonedTime && (
                <TimeZoneSheet
                    time={zonedTime}
                    park={park}
                    options={options}
                    isZoneChosen={!isZoneMissing}
                    onSelect={changeTimeZone}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </FormField>
    );
}
