import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MonthProfile } from '../../domain/monthProfile';
import { useChangeAnnouncement } from '../../providers/useAnnouncement';
import { useFormatter } from '../../store/hooks';
import { IconButton } from '../Button/IconButton';
import { Text } from '../Text/Text';
import { formatMonthText } from './monthText';
import { useStyles } from './style';

interface MonthPanelProps {
    profile: MonthProfile;
    onSelect(month: number): void;
}

/** The selected month's figures. Its buttons are full-size alternatives to the narrow columns. */
export function MonthPanel({ profile, onSelect }: MonthPanelProps): ReactNode {
    const formatter = useFormatter();
    const { t, joinFacts } = formatter;
    const styles = useStyles();
    const { month } = profile;
    const text = formatMonthText(profile, formatter);
    useChangeAnnouncement(
        joinFacts(text.name, text.visitors, text.temperatures, text.precipitation),
    );
    return (
        <View style={styles.panel}>
            <IconButton
                icon="chevron-left"
                tone="neutral"
                haptic="selection"
                label={t('parkMonths.previousMonth')}
                onPress={() => onSelect(month === 1 ? 12 : month - 1)}
            />
            <View accessible style={styles.panelText}>
                <Text preset="label" align="center">
                    {joinFacts(text.name, text.visitors)}
                </Text>
                <Text preset="caption" color="textSecondary" align="center">
                    {text.temperatures}
                </Text>
                <Text preset="caption" color="textSecondary" align="center">
                    {text.precipitation}
                </Text>
            </View>
            <IconButton
                icon="chevron-right"
                tone="neutral"
                haptic="selection"
                label={t('parkMonths.nextMonth')}
                onPress={() => onSelect(month === 12 ? 1 : month + 1)}
            />
        </View>
    );
}
