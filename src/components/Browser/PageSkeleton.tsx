import { Skeleton } from '@rneui/themed';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStyles } from './style';

const BLOCK_GROUPS: ViewStyle[][] = [
    [{ height: 200 }],
    [
        { height: 24, width: '66%' },
        { height: 14, width: '44%' },
    ],
    [{ height: 14 }, { height: 14, width: '92%' }, { height: 14, width: '72%' }],
    [{ height: 52 }],
];

/** Covers the web view until its first page is visible. */
export const PageSkeleton = memo(function PageSkeleton(): ReactNode {
    const styles = useStyles();
    const animation = useReducedMotion() ? 'none' : 'pulse';
    return (
        <View aria-hidden style={styles.skeleton}>
            <View style={styles.skeletonColumn}>
                {BLOCK_GROUPS.map((sizes, groupIndex) => (
                    <View key={groupIndex} style={styles.skeletonGroup}>
                        {sizes.map((size, index) => (
                            <Skeleton
                                key={index}
                                animation={animation}
                                style={[styles.skeletonBlock, size]}
                                skeletonStyle={styles.skeletonPulse}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </View>
    );
});
