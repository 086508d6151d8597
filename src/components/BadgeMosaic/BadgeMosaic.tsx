import type { ReactNode } from 'react';
import { View } from 'react-native';
import { splitIntoRows } from '../../domain/gridRows';
import { ParkBadge } from '../ParkBadge/ParkBadge';
import { computeMosaicLayout } from './mosaicLayout';
import { styles } from './style';

const GAP_FRACTION = 0.06;

interface BadgeMosaicProps {
    parkIds: string[];
    maxWidth: number;
    maxHeight: number;
}

/** Earned badges in centered rows, as large as the bounds allow. Decorative. */
export function BadgeMosaic({ parkIds, maxWidth, maxHeight }: BadgeMosaicProps): ReactNode {
    const { columnCount, cellSize } = computeMosaicLayout(parkIds.length, maxWidth, maxHeight);
    const gap = Math.round(cellSize * GAP_FRACTION);
    return (
        <View aria-hidden style={{ gap }}>
            {splitIntoRows(parkIds, columnCount).map((rowParkIds, rowIndex) => (
                <View key={rowIndex} style={[styles.row, { gap }]}>
                    {rowParkIds.map((parkId) => (
                        <ParkBadge key={parkId} parkId={parkId} isEarned size={cellSize - gap} />
                    ))}
                </View>
            ))}
        </View>
    );
}
