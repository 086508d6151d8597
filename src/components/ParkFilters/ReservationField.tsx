import { Switch } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PARKS } from '../../catalog/parks';
import { useAppTheme } from '../../theme/theme';
import { ListRow } from '../ListRow/ListRow';
import { Touchable } from '../Touchable/Touchable';
import type { FilterFieldProps } from './filterFieldProps';
import { useStyles } from './style';

const RESERVATION_YEAR = Math.max(...PARKS.map((park) => park.reservation.year));

/** The whole row is the control, because the switch is smaller than the minimum touch size. */
export function ReservationField({ filters, onChange }: FilterFieldProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const styles = useStyles();
    const { isReservationRequired } = filters;
    const detail = t('parkFilters.reservationDetail', { year: RESERVATION_YEAR });
    return (
        <Touchable
            role="switch"
            aria-label={t('parkFilters.reservation')}
            aria-checked={isReservationRequired}
            accessibilityHint={detail}
            haptic="selection"
            onPress={() => onChange({ isReservationRequired: !isReservationRequired })}
            style={styles.switchRow}
        >
            <ListRow
                icon="ticket-confirmation"
                iconTone="attention"
                title={t('parkFilters.reservation')}
                subtitle={detail}
                trailing={
                    <View aria-hidden pointerEvents="none">
                        <Switch
                            value={isReservationRequired}
                            color={colors.progressFill}
                            thumbColor={colors.onBrand}
                            trackColor={{ false: colors.chartMuted, true: colors.progressFill }}
                            ios_backgroundColor={colors.chartMuted}
                        />
                    </View>
                }
            />
        </Touchable>
    );
}
