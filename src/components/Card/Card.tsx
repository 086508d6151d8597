import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './style';

export function Card({ style, ...props }: ViewProps): ReactNode {
    const styles = useStyles();
    return <View {...props} style={[styles.card, style]} />;
}
