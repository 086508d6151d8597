import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { addDays, countDaysBetween, type LocalDate } from '../../domain/dates';
import { getDateRangeError, MAX_TRIP_DAYS, type TripForm } from '../../domain/trip';
import { formatTripLength } from '../../i18n/tripText';
import { useFormatter } from '../../store/hooks';
import { FieldError } from '../Form/FieldError';
import { FormField } from '../Form/FormField';
import { PickerField } from '../Form/PickerField';
import { useStyles } from './style';

export const DateFields = memo(function DateFields({ isNew }: { isNew: boolean }): ReactNode {
    const formatter = useFormatter();
    const { t, formatDate } = formatter;
    const styles = useStyles();
    const { field: start } = useController<TripForm, 'startDate'>({
        name: 'startDate',
        rules: { deps: 'endDate' },
    });
    const { field: end, fieldState } = useController<TripForm, 'endDate'>({ name: 'endDate' });
    const [hasPickedEndDate, setHasPickedEndDate] = useState(false);
    const errorCode = fieldState.error?.message;
    const dates = { startDate: start.value, endDate: end.value };

    /** A default end date follows the start. A stored one follows only to stay valid. */
    function changeStartDate(startDate: LocalDate): void {
        const nightCount = countDaysBetween(start.value, end.value);
        const isRangeValid = getDateRangeError({ ...dates, startDate }) === null;
        start.onChange(startDate);
        if (!hasPickedEndDate && (isNew || !isRangeValid)) {
            end.onChange(addDays(startDate, nightCount));
        }
    }

    function changeEndDate(endDate: LocalDate): void {
        setHasPickedEndDate(true);
        end.onChange(endDate);
    }

    return (
        <View style={styles.dates}>
            <View style={styles.dateRow}>
                <DateField
                    label={t('tripEditor.startDate')}
                    value={start.value}
                    onChange={changeStartDate}
                />
                <DateField
                    label={t('tripEditor.endDate')}
                    hint={getDateRangeError(dates) ? undefined : formatTripLength(dates, formatter)}
                    value={end.value}
                    isInvalid={fieldState.invalid}
                    onChange={changeEndDate}
                />
            </View>
            {errorCode === 'endBeforeStart' && (
                <FieldError
                    message={t('tripEditor.endBeforeStart')}
                    detail={t('tripEditor.chooseLaterDate', { date: formatDate(start.value) })}
                />
            )}
            {errorCode === 'tripTooLong' && (
                <FieldError
                    message={t('tripEditor.tripTooLong', { count: MAX_TRIP_DAYS })}
                    detail={t('tripEditor.chooseEarlierDate', {
                        date: formatDate(addDays(start.value, MAX_TRIP_DAYS - 1)),
                    })}
                />
            )}
        </View>
    );
});

interface DateFieldProps {
    label: string;
    hint?: string;
    value: LocalDate;
    isInvalid?: boolean;
    onChange(date: LocalDate): void;
}

function DateField({ hint, ...props }: DateFieldProps): ReactNode {
    const styles = useStyles();
    const { label, value, isInvalid } = props;
    return (
        <FormField label={label} hint={hint} isInvalid={isInvalid} style={styles.dateField}>
            <PickerField {...props} mode="date" defaultValue={value} />
        </FormField>
    );
}
