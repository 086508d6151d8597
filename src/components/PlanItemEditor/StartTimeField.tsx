import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalTime } from '../../domain/dates';
import { IconButton } from '../Button/IconButton';
import { PickerField } from '../Form/PickerField';
import { useStyles } from './style';

const DEFAULT_START_TIME = '09:00';

interface StartTimeFieldProps {
    value: LocalTime | null;
    onChange(time: LocalTime | null): void;
}

export function StartTimeField({ value, onChange }: StartTimeFieldProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.timeRow}>
            <View style={styles.fill}>
                <PickerField
                    mode="time"
                    label={t('planEditor.startTime')}
                    placeholder={t('planEditor.anyTime')}
                    value={value}
                    defaultValue={DEFAULT_START_TIME}
                    onChange={onChange}
                />
            </View>
            {value && (
                <IconButton
                    icon="close"
                    label={t('planEditor.clearTime')}
                    onPress={() => onChange(null)}
                />
            )}
        </View>
    );
}
