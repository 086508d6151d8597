import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import type { Point } from '../../domain/mapMarkers';
import { Text } from '../Text/Text';
import { POINTER_SIZE, useStyles } from './style';

/** How far the callout may extend past the map, into the padding of the surrounding card. */
const MAX_OVERFLOW = 6;

interface MapCalloutProps {
    text: string;
    /** The center of the dot, in dp. */
    anchor: Point;
    /** The distance between `anchor` and the callout, in dp. */
    offset: number;
    mapWidth: number;
}

/** A label above a dot, or below it at the top edge of the map. */
export function MapCallout({ text, anchor, offset, mapWidth }: MapCalloutProps): ReactNode {
    const styles = useStyles();
    const [layout, setLayout] = useState<LayoutRectangle>();
    const { width = 0, height = 0 } = layout ?? {};

    const maxStart = mapWidth - width + MAX_OVERFLOW;
    const start = Math.round(Math.max(-MAX_OVERFLOW, Math.min(anchor.x - width / 2, maxStart)));
    const isAbove = anchor.y - offset - height >= -MAX_OVERFLOW;
    const top = Math.round(isAbove ? anchor.y - offset - height : anchor.y + offset);

    return (
        <View
            onLayout={({ nativeEvent }) => setLayout((measured) => measured ?? nativeEvent.layout)}
            style={[styles.callout, layout ? { start, top } : styles.unmeasuredCallout]}
        >
            <View
                style={[
                    styles.pointer,
                    isAbove ? styles.downwardPointer : styles.upwardPointer,
                    { start: anchor.x - start - POINTER_SIZE / 2 },
                ]}
            />
            <Text
                preset="fixedLabel"
                color="onAction"
                isBold
                numberOfLines={1}
                style={styles.calloutText}
            >
                {text}
            </Text>
        </View>
    );
}
