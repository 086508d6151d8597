import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ContourLines } from '../ContourLines/ContourLines';
import { Deferred } from '../Deferred/Deferred';
import { useStyles } from './style';

/** A slate card with contour lines. Its text uses the `onBrand` colors. */
export function FeatureCard({ style, children, ...props }: ViewProps): ReactNode {
    const styles = useStyles();
    return (
        <View {...props} style={[styles.card, styles.featureCard, style]}>
            <Deferred>
                <ContourLines />
            </Deferred>
            {children}
        </View>
    );
}
