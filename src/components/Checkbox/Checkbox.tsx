import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { useStyles } from './style';

/** Decorative: the control around it has the checkbox role and state. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.box, isChecked && styles.checkedBox]}>
            {isChecked && <Icon name="check-bold" size={16} color="onAction" />}
        </View>
    );
}
