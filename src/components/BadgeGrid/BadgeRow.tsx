import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeCell } from './BadgeCell';
import { useStyles } from './style';
import { useBadgeColumns } from './useBadgeColumns';

interface BadgeRowProps {
    parkIds: string[];
    isFirst: boolean;
    isLast: boolean;
    onSelectPark(parkId: string): void;
}

/** Consecutive rows form one card, so that a virtualized list can mount each separately. */
export function BadgeRow({ parkIds, isFirst, isLast, onSelectPark }: BadgeRowProps): ReactNode {
    const styles = useStyles();
    const { cellWidth, badgeSize } = useBadgeColumns();
    return (
        <View
            style={[
                styles.row,
                isFirst ? styles.firstRow : styles.followingRow,
                isLast && styles.lastRow,
                isFirst && isLast && styles.onlyRow,
            ]}
        >
            {parkIds.map((parkId, columnIndex) => (
                // An index key lets a recycled row reuse its cells.
                <BadgeCell
                    key={columnIndex}
                    parkId={parkId}
                    width={cellWidth}
                    badgeSize={badgeSize}
                    onSelect={onSelectPark}
                />
            ))}
        </View>
    );
}
