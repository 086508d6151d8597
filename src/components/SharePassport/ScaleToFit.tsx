import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useStyles } from './style';

interface ScaleToFitProps {
    width: number;
    height: number;
}

/** Lays out `children` at `width` × `height`, and scales the result to fit the parent. */
export function ScaleToFit({
    width,
    height,
    children,
}: PropsWithChildren<ScaleToFitProps>): ReactNode {
    const styles = useStyles();
    const [scale, setScale] = useState<number | null>(null);

    function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        setScale(Math.min(layout.width / width, layout.height / height));
    }

    return (
        <View onLayout={updateScale} style={styles.fitArea}>
            <View
                style={[
                    styles.fitContent,
                    { width, height },
                    scale === null ? styles.unmeasured : { transform: [{ scale }] },
                ]}
            >
                {children}
            </View>
        </View>
    );
}
