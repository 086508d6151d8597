import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BADGE_SHEET_COLORS } from '../../theme/passportColors';
import { useAppTheme } from '../../theme/theme';
import { BadgeContours } from '../ParkBadge/BadgeContours';
import { useStyles } from './style';
import { useBadgeSize } from './useBadgeSize';

export function BadgeBackdrop({ isEarned }: { isEarned: boolean }): ReactNode {
    const { colors, dark } = useAppTheme();
    const styles = useStyles();
    const badgeSize = useBadgeSize();
    const { earned, unearned, clearSurface } = BADGE_SHEET_COLORS[dark ? 'dark' : 'light'];
    const earnedLineColor = dark ? 'brandHighlight' : 'warningText';
    return (
        <View style={[styles.backdrop, { backgroundColor: isEarned ? earned : unearned }]}>
            <View style={{ height: badgeSize }}>
                <BadgeContours
                    badgeSize={badgeSize}
                    color={isEarned ? earnedLineColor : 'textSecondary'}
                />
            </View>
            <LinearGradient
                colors={[clearSurface, colors.surface]}
                locations={[0.35, 1]}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
