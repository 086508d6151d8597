import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectProgress } from '../../store/visits.selectors';
import { Text } from '../Text/Text';
import { useStyles } from './style';
import { useReveal } from './useReveal';

/** One tick for each park. The last `newBadgeCount` visited ticks fill in sequence. */
export function ProgressTicks({ newBadgeCount }: { newBadgeCount: number }): ReactNode {
    const { t, formatPercent, joinFacts } = useFormatter();
    const styles = useStyles();
    const { visitCount, parkCount, remainingCount, fraction } = useAppSelector(selectProgress);
    const revealProgress = useReveal('ticks');
    const previousCount = visitCount - newBadgeCount;

    return (
        <View accessible style={styles.progress}>
            <View style={styles.ticks}>
                {Array.from({ length: parkCount }, (_, index) => (
                    <View
                        key={index}
                        style={[styles.tick, index < previousCount && styles.filledTick]}
                    >
                        {index >= previousCount && index < visitCount && (
                            <NewTick
                                index={index - previousCount}
                                tickCount={newBadgeCount}
                                revealProgress={revealProgress}
                            />
                        )}
                    </View>
                ))}
            </View>
            <View style={styles.progressCaptions}>
                <Text preset="label" color="onBrand">
                    {joinFacts(
                        t('passport.progress', { visitCount, parkCount }),
                        formatPercent(fraction),
                    )}
                </Text>
                <Text preset="caption" color="onBrandMuted">
                    {remainingCount === 0
                        ? t('passport.complete')
                        : t('passport.remainingCount', { count: remainingCount })}
                </Text>
            </View>
        </View>
    );
}

interface NewTickProps {
    index: number;
    tickCount: number;
    revealProgress: SharedValue<number>;
}

function NewTick({ index, tickCount, revealProgress }: NewTickProps): ReactNode {
    const styles = useStyles();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: clamp(revealProgress.get() * tickCount - index, 0, 1),
    }));
    return <Animated.View style={[styles.newTick, fadeStyle]} />;
}
