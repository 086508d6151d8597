import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import type { Visit } from '../../domain/visit';
import { useFormatter } from '../../store/hooks';
import { IconButton } from '../Button/IconButton';
import { ElevatedBadge } from '../ParkBadge/ElevatedBadge';
import { Text } from '../Text/Text';
import { useStyles } from './style';
import { useBadgeSize } from './useBadgeSize';

interface BadgeHeaderProps {
    park: Park;
    visit: Visit | undefined;
    /** 1 for the badge that was earned first. */
    position: number;
    onClose(): void;
}

export function BadgeHeader({ park, visit, position, onClose }: BadgeHeaderProps): ReactNode {
    const { t, formatStates, joinFacts } = useFormatter();
    const styles = useStyles();
    const size = useBadgeSize();

    return (
        <View style={styles.header}>
            <ElevatedBadge parkId={park.id} isEarned={visit !== undefined} size={size} />
            <Text role="heading" preset="titleLarge" align="center" style={styles.name}>
                {park.name}
            </Text>
            <Text color="textSecondary" align="center">
                {joinFacts(
                    formatStates(park.states),
                    visit?.visitedOn && t('badge.number', { position }),
                    !visit && t('badge.notEarned'),
                )}
            </Text>
            <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
                style={styles.closeButton}
            />
        </View>
    );
}
