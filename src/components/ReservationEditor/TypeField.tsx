import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESERVATION_TYPES } from '../../domain/reservation';
import type { ReservationDraft } from '../../domain/reservationDraft';
import { Chip } from '../Chip/Chip';
import { RESERVATION_TYPE_ICONS } from '../Icon/reservationTypeIcons';
import { styles } from './style';

export const TypeField = memo(function TypeField(): ReactNode {
    const { t } = useTranslation();
    const { field } = useController<ReservationDraft, 'type'>({ name: 'type' });
    return (
        <View role="radiogroup" aria-label={t('reservationEditor.type')} style={styles.types}>
            {RESERVATION_TYPES.map((type) => (
                <View key={type} style={styles.typeCell}>
                    <Chip
                        role="radio"
                        icon={RESERVATION_TYPE_ICONS[type]}
                        label={t(`reservationTypes.${type}`)}
                        isSelected={type === field.value}
                        onPress={() => field.onChange(type)}
                        style={styles.typeChip}
                    />
                </View>
            ))}
        </View>
    );
});
