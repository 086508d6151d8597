import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export interface Fact {
    label: string;
    value: string;
}

export function FactRow({ label, value }: Fact): ReactNode {
    const styles = useStyles();
    return (
        <View accessible style={styles.factRow}>
            <Text color="textSecondary" style={styles.shrink}>
                {label}
            </Text>
            <Prose preset="label" style={styles.shrink}>
                {value}
            </Prose>
        </View>
    );
}
