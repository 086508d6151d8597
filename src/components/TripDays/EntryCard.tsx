import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalTime } from '../../domain/dates';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

export interface EntryCardProps {
    icon: IconName;
    tone: Tone;
    time: LocalTime | null;
    accessibilityHint: string;
    /** A separate control at the end of the card. */
    trailing?: ReactNode;
    footer?: ReactNode;
    onPress(): void;
}

export function EntryCard({
    icon,
    tone,
    time,
    trailing,
    footer,
    children,
    ...touchableProps
}: PropsWithChildren<EntryCardProps>): ReactNode {
    const { formatTime } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.card}>
            <View style={styles.cardRow}>
                <Touchable {...touchableProps} style={styles.cardButton}>
                    {!isLargeText && (
                        <View style={styles.cardIcon}>
                            <IconTile icon={icon} tone={tone} />
                        </View>
                    )}
                    <View style={styles.fill}>
                        {time && (
                            <Text preset="label" color="textSecondary">
                                {formatTime(time)}
                            </Text>
                        )}
                        {children}
                    </View>
                </Touchable>
                <View style={styles.cardTrailing}>{trailing}</View>
            </View>
            {footer}
        </View>
    );
}
