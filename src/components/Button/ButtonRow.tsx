import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './style';

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.row}>
            {Children.map(
                children,
                (child) => child && <View style={styles.rowItem}>{child}</View>,
            )}
        </View>
    );
}
