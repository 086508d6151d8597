import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { getParkImage } from '../../catalog/parkImages';
import { useAppTheme } from '../../theme/theme';

const MAX_SMALL_BADGE_SIZE = 112;

export interface ParkBadgeProps {
    parkId: string;
    isEarned: boolean;
    size: number;
}

/** Decorative: the text or control around the badge names the park. */
export function ParkBadge({ parkId, isEarned, size }: ParkBadgeProps): ReactNode {
    const { dark } = useAppTheme();
    const earnedVariant = size > MAX_SMALL_BADGE_SIZE ? 'badgeLarge' : 'badge';
    const greyedVariant = dark ? 'badgeGreyedDark' : 'badgeGreyed';
    return (
        <Image
            source={getParkImage(parkId, isEarned ? earnedVariant : greyedVariant)}
            recyclingKey={parkId}
            accessibilityLabel=""
            style={{ width: size, height: size }}
        />
    );
}
