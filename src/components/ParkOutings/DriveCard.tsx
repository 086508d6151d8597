import { memo, type ReactNode } from 'react';
import { View, type ImageStyle } from 'react-native';
import type { Drive } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { ParkImage } from '../ParkImage/ParkImage';
import { Prose } from '../Prose/Prose';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

/** Each offset moves a different part of the enlarged poster into the picture's frame. */
const CROP_OFFSETS = [
    { start: '-80%', top: '-25%' },
    { start: '-5%', top: '-50%' },
    { start: '-155%', top: '-40%' },
    { start: '-50%', top: '-70%' },
    { start: '-125%', top: '-5%' },
] satisfies ImageStyle[];

interface DriveCardProps {
    parkId: string;
    drive: Drive;
    index: number;
    onSelect(drive: Drive): void;
}

export const DriveCard = memo(function DriveCard({
    parkId,
    drive,
    index,
    onSelect,
}: DriveCardProps): ReactNode {
    const { formatDistance } = useFormatter();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    return (
        <Touchable
            onPress={() => onSelect(drive)}
            style={[styles.driveCard, isStacked && styles.stackedDriveCard]}
        >
            <View style={styles.drivePicture}>
                <ParkImage
                    parkId={parkId}
                    size="hero"
                    style={[styles.poster, CROP_OFFSETS[index % CROP_OFFSETS.length]]}
                />
            </View>
            <View style={styles.driveText}>
                <View style={!isStacked && styles.titleRow}>
                    <Text preset="headline" style={!isStacked && styles.fill}>
                        {drive.name}
                    </Text>
                    <Text preset="label" color="positiveText" style={styles.titleValue}>
                        {formatDistance(drive.lengthMi)}
                    </Text>
                </View>
                <Prose preset="caption" color="textSecondary">
                    {drive.summary}
                </Prose>
                <View style={styles.iconRow}>
                    <Icon name="calendar-blank-outline" size={14} color="textSecondary" />
                    <Prose preset="micro" color="textSecondary" style={styles.shrink}>
                        {drive.season}
                    </Prose>
                </View>
            </View>
        </Touchable>
    );
});
