import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BADGE_SHEET_COLORS } from '../../theme/passportColors';
import { useAppTheme } from '../../theme/theme';
import { ContourLines } from '../ContourLines/ContourLines';
import { useStyles } from './style';

export function BadgeBackdrop({ isEarned }: { isEarned: boolean }): ReactNode {
    const { colors, dark } = useAppTheme();
    const styles = useStyles();
    const { earned, unearned, clearSurface } = BADGE_SHEET_COLORS[dark ? 'dark' : 'light'];
    return (
        <View style={[styles.backdrop, { backgroundColor: isEarned ? earned : unearned }]}>
            <ContourLines color={isEarned ? 'warningText' : 'textSecondary'} />
            <LinearGradient
                colors={[clearSurface, colors.surface]}
                locations={[0.35, 1]}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
