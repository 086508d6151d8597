import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const DAY_PICTURE: number = require('../../../assets/empty-state-light.webp');
const NIGHT_PICTURE: number = require('../../../assets/empty-state-dark.webp');

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message: string;
    style?: StyleProp<ViewStyle>;
}

/** The illustration and text of an empty, offline, denied or error state. `children` follow. */
export function EmptyState({
    icon,
    title,
    message,
    style,
    children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
    const { dark } = useAppTheme();
    const styles = useStyles();
    // With large text or a small window, the full-size picture would push the actions off screen.
    const isCompact = useIsStackedLayout();
    return (
        <View style={[styles.container, style]}>
            <View aria-hidden style={styles.illustration}>
                <Image
                    source={dark ? NIGHT_PICTURE : DAY_PICTURE}
                    style={isCompact ? styles.compactPicture : styles.picture}
                />
                <View style={[styles.iconTile, isCompact && styles.compactIconTile]}>
                    <Icon name={icon} size={isCompact ? 22 : 26} color="onBrand" />
                </View>
            </View>
            <View style={styles.text}>
                <Text role="heading" preset="title" align="center">
                    {title}
                </Text>
                <Text
                    color="textSecondary"
                    align="center"
                    style={!isCompact && styles.narrowMessage}
                >
                    {message}
                </Text>
            </View>
            {children}
        </View>
    );
}
