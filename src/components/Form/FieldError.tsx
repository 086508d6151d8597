import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface FieldErrorProps {
    message: string;
    /** States the fix. */
    detail?: string;
}

export function FieldError({ message, detail = '' }: FieldErrorProps): ReactNode {
    const styles = useStyles();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${message} ${detail}`.trim());
    }, [message, detail]);

    return (
        <View accessible role="alert" style={styles.error}>
            <Icon name="alert-circle" size={18} color="errorText" />
            <View style={styles.shrinkingText}>
                <Text preset="label" color="errorText">
                    {message}
                </Text>
                {detail ? (
                    <Text preset="caption" color="errorText">
                        {detail}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}
