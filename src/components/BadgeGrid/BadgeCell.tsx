import { memo, type ReactNode } from 'react';
import { getPark } from '../../catalog/parks';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { ParkBadge } from '../ParkBadge/ParkBadge';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface BadgeCellProps {
    parkId: string;
    width: number;
    badgeSize: number;
    onSelect(parkId: string): void;
}

export const BadgeCell = memo(function BadgeCell({
    parkId,
    width,
    badgeSize,
    onSelect,
}: BadgeCellProps): ReactNode {
    const { t, formatPartialDate, joinFacts } = useFormatter();
    const styles = useStyles();
    const visit = useAppSelector((state) => state.visits[parkId]);
    const { name } = getPark(parkId);
    const statusText = visit ? t('passport.visited') : t('passport.notVisited');
    const dateText = visit?.visitedOn && formatPartialDate(visit.visitedOn);

    return (
        <Touchable
            aria-label={joinFacts(name, statusText, dateText)}
            onPress={() => onSelect(parkId)}
            style={[styles.cell, { width }]}
        >
            <ParkBadge parkId={parkId} isEarned={visit !== undefined} size={badgeSize} />
            <Text
                preset="caption"
                color={visit ? 'textPrimary' : 'textSecondary'}
                align="center"
                style={[styles.name, visit && styles.earnedName]}
            >
                {name}
            </Text>
            {visit && (
                <Text preset="micro" color="textSecondary" align="center" style={styles.date}>
                    {dateText ?? statusText}
                </Text>
            )}
        </Touchable>
    );
});
