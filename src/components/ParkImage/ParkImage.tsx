import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { getParkImage } from '../../catalog/parkImages';
import { getPark } from '../../catalog/parks';

interface ParkImageProps {
    parkId: string;
    /** `thumbnail` is square, for up to 96 dp. A list never uses `hero`. */
    size: 'thumbnail' | 'card' | 'hero';
    /** Without it, the picture is decorative. */
    altText?: string;
    style: StyleProp<ImageStyle>;
}

/** The park's poster, cropped around its focal point. */
export function ParkImage({ parkId, size, altText, style }: ParkImageProps): ReactNode {
    const { focalPoint, placeholderColor } = getPark(parkId).picture;
    return (
        <Image
            source={getParkImage(parkId, size)}
            recyclingKey={parkId}
            accessible={altText !== undefined}
            accessibilityLabel={altText ?? ''}
            contentPosition={{ left: `${focalPoint.x * 100}%`, top: `${focalPoint.y * 100}%` }}
            transition={150}
            style={[{ backgroundColor: placeholderColor }, style]}
        />
    );
}
