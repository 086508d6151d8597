import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalTime } from '../../domain/dates';
import { PickerField } from '../Form/PickerField';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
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
        <View>
            <PickerField
                mode="time"
                label={t('planEditor.startTime')}
                placeholder={t('planEditor.anyTime')}
                value={value}
                defaultValue={DEFAULT_START_TIME}
                onChange={onChange}
            />
            {value && (
                <Touchable
                    aria-label={t('planEditor.clearTime')}
                    onPress={() => onChange(null)}
                    style={styles.clearButton}
                >
                    <Icon name="close-circle" color="textSecondary" />
                </Touchable>
            )}
        </View>
    );
}
