import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { styles } from './style';

interface SettingFieldProps {
    label: string;
    hint?: string;
}

/** A row of a `ListCard` whose control is below its label. */
export function SettingField({
    label,
    hint,
    children,
}: PropsWithChildren<SettingFieldProps>): ReactNode {
    return (
        <View style={styles.field}>
            <View>
                <Text preset="headline">{label}</Text>
                {hint ? (
                    <Text preset="caption" color="textSecondary">
                        {hint}
                    </Text>
                ) : null}
            </View>
            {children}
        </View>
    );
}
