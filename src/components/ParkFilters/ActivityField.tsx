import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggleItem } from '../../domain/collections';
import { ACTIVITIES, type Activity } from '../../domain/park';
import { Chip } from '../Chip/Chip';
import type { IconName } from '../Icon/Icon';
import type { FilterFieldProps } from './filterFieldProps';
import { useStyles } from './style';

const ACTIVITY_ICONS: Record<Activity, IconName> = {
    hiking: 'hiking',
    camping: 'tent',
    wildlife: 'paw',
    paddling: 'kayaking',
    stargazing: 'weather-night',
    scenic_driving: 'car-outline',
    caves: 'flashlight',
    snorkeling: 'diving-snorkel',
    climbing: 'carabiner',
    winter_sports: 'snowflake',
};

export function ActivityField({ filters: { activities }, onChange }: FilterFieldProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.chipGroup}>
            {ACTIVITIES.map((activity) => (
                <Chip
                    key={activity}
                    label={t(`parkFilters.activities.${activity}`)}
                    icon={ACTIVITY_ICONS[activity]}
                    isMuted
                    isSelected={activities.includes(activity)}
                    onPress={() => onChange({ activities: toggleItem(activities, activity) })}
                    style={styles.iconChip}
                />
            ))}
            <View style={styles.lastRowSpacer} />
        </View>
    );
}
