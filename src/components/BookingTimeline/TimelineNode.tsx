import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { Icon } from '../Icon/Icon';
import { useStyles } from './style';

const NODE_COLORS = {
    featured: { halo: 'attentionSurface', dot: 'attentionFill' },
    open: { halo: 'positiveSurface', dot: 'progressFill' },
    booked: { halo: 'positiveSurface', dot: 'positiveText' },
    upcoming: { halo: 'transparent', dot: 'transparent' },
    closed: { halo: 'transparent', dot: 'chartMuted' },
} satisfies Record<string, { halo: ColorName; dot: ColorName }>;

export type NodeKind = keyof typeof NODE_COLORS;

export function TimelineNode({ kind, isLast }: { kind: NodeKind; isLast: boolean }): ReactNode {
    const { colors } = useAppTheme();
    const styles = useStyles();
    const { halo, dot } = NODE_COLORS[kind];
    const dotStyle = kind === 'upcoming' ? styles.hollowDot : { backgroundColor: colors[dot] };
    return (
        <View style={styles.track}>
            <View style={[styles.node, { backgroundColor: colors[halo] }]}>
                {kind === 'booked' ? (
                    <Icon name="check-bold" size={14} color={dot} />
                ) : (
                    <View style={[styles.dot, dotStyle]} />
                )}
            </View>
            {!isLast && <View style={styles.line} />}
        </View>
    );
}
