import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { ParkImage } from '../ParkImage/ParkImage';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './style';

interface PictureRowProps extends TouchableProps {
    parkId: string;
    title: string;
    subtitle: string;
    /** Replaces the chevron. */
    trailing?: ReactNode;
}

/** A pressable card with a park picture at its start edge. `children` follow the subtitle. */
export function PictureRow({
    parkId,
    title,
    subtitle,
    trailing,
    children,
    style,
    ...props
}: PictureRowProps): ReactNode {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <Touchable {...props} style={[styles.row, style]}>
            <View style={[styles.picture, isLargeText && styles.narrowPicture]}>
                <ParkImage parkId={parkId} size="thumbnail" style={StyleSheet.absoluteFill} />
            </View>
            <View style={styles.text}>
                <Text preset="headline">{title}</Text>
                <Text preset="caption" color="textSecondary">
                    {subtitle}
                </Text>
                {children}
            </View>
            {trailing ?? <Icon name="chevron-right" color="textSecondary" />}
        </Touchable>
    );
}
