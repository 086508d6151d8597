import type { ReactNode } from 'react';
import { Checkbox } from '../Checkbox/Checkbox';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface CheckboxFieldProps {
    label: string;
    isChecked: boolean;
    onChange(isChecked: boolean): void;
}

export function CheckboxField({ label, isChecked, onChange }: CheckboxFieldProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            haptic="selection"
            onPress={() => onChange(!isChecked)}
            style={styles.checkboxRow}
        >
            <Checkbox isChecked={isChecked} />
            <Text style={styles.shrink}>{label}</Text>
        </Touchable>
    );
}
