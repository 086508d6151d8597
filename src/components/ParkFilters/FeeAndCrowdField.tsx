import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonth } from '../../domain/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Chip } from '../Chip/Chip';
import type { FilterFieldProps } from './filterFieldProps';
import { formatQuietMonth } from './filterLabels';
import { useStyles } from './style';

export function FeeAndCrowdField({ filters, onChange }: FilterFieldProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const { bestMonth, quietMonth, isFreeToEnter } = filters;
    const month = quietMonth ?? bestMonth ?? getMonth(today);
    return (
        <View style={styles.chipGroup}>
            <Chip
                label={t('parkFilters.free')}
                icon="currency-usd-off"
                isMuted
                isSelected={isFreeToEnter}
                onPress={() => onChange({ isFreeToEnter: !isFreeToEnter })}
                style={styles.iconChip}
            />
            <Chip
                label={formatQuietMonth(month, t)}
                icon="leaf"
                isMuted
                isSelected={quietMonth !== null}
                onPress={() => onChange({ quietMonth: quietMonth === null ? month : null })}
                style={styles.iconChip}
            />
        </View>
    );
}
