import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getDistanceMi } from '../../domain/geography';
import type { Park } from '../../domain/park';
import type { ParkResult } from '../../domain/parkSearch';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { PictureRow } from '../PictureRow/PictureRow';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface ParkOptionProps {
    park: Park;
    match?: ParkResult['match'];
    origin?: Park;
    isSelected: boolean;
    onSelect(parkId: string): void;
}

export const ParkOption = memo(function ParkOption({
    park,
    match,
    origin,
    isSelected,
    onSelect,
}: ParkOptionProps): ReactNode {
    const { t, formatDistance, formatStates, joinFacts } = useFormatter();
    const styles = useStyles();
    const distanceText = origin && formatDistance(Math.round(getDistanceMi(origin, park)));
    return (
        <View style={styles.column}>
            <PictureRow
                parkId={park.id}
                title={park.name}
                subtitle={joinFacts(distanceText, formatStates(park.states))}
                aria-selected={isSelected}
                haptic="selection"
                trailing={
                    isSelected ? <Icon name="check-circle" size={24} color="positiveText" /> : null
                }
                onPress={() => onSelect(park.id)}
            >
                {match ? (
                    <Text preset="caption" color="positiveText" isBold>
                        {t(`parks.matches.${match.kind}`, { name: match.name })}
                    </Text>
                ) : null}
            </PictureRow>
        </View>
    );
});
