import { useEffect } from 'react';
import {
    Easing,
    ReduceMotion,
    useReducedMotion,
    useSharedValue,
    withDelay,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';

/** The badge waits for the screen transition, and the ticks wait for the badge. */
const STAGES = {
    badge: { delayMs: 200, durationMs: 450 },
    ticks: { delayMs: 650, durationMs: 400 },
};
const REDUCED_MOTION_STAGE = { delayMs: 0, durationMs: 150 };

/** Returns a value that animates from 0 to 1 after mounting. */
export function useReveal(stage: keyof typeof STAGES): SharedValue<number> {
    const { delayMs, durationMs } = useReducedMotion() ? REDUCED_MOTION_STAGE : STAGES[stage];
    const progress = useSharedValue(0);

    useEffect(() => {
        const animation = withTiming(1, {
            duration: durationMs,
            easing: Easing.out(Easing.cubic),
            // By default, Reanimated would also skip the fade.
            reduceMotion: ReduceMotion.Never,
        });
        progress.set(withDelay(delayMs, animation, ReduceMotion.Never));
    }, [delayMs, durationMs, progress]);

    return progress;
}
