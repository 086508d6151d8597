import { LinearProgress } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectDirection } from '../../store/locale.selectors';
import { useAppTheme } from '../../theme/theme';
import { styles } from './style';

const STEP_ANIMATION = { duration: 180 };

interface LoadingBarProps {
    /** The accessibility label. */
    label: string;
    /** From 0 to 1. Without it, the bar is indeterminate. */
    progress?: number;
}

/** A progress line along the bottom edge of its parent. */
export function LoadingBar({ label, progress }: LoadingBarProps): ReactNode {
    const { colors } = useAppTheme();
    const isMirrored = useAppSelector(selectDirection) === 'rtl';
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            style={[styles.container, isMirrored && styles.mirrored]}
        >
            {/* The library rounds the value that it reports to screen readers down to 0. */}
            <LinearProgress
                aria-hidden
                value={progress}
                animation={progress === undefined ? undefined : STEP_ANIMATION}
                color={colors.progressFill}
                trackColor={colors.transparent}
                style={styles.bar}
            />
        </View>
    );
}
