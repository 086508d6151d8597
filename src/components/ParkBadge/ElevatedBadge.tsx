import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ParkBadge, type ParkBadgeProps } from './ParkBadge';
import { useStyles } from './style';

/** A `ParkBadge` that has a shadow when it is earned. */
export function ElevatedBadge(props: ParkBadgeProps): ReactNode {
    const styles = useStyles();
    return (
        <View>
            {props.isEarned && <View style={styles.shadow} />}
            <ParkBadge {...props} />
        </View>
    );
}
