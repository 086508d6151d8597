import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../providers/useAnnouncement';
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
    useAnnouncement(`${message} ${detail}`.trim());

    return (
        <View accessible role="alert" style={styles.error}>
            <Icon name="alert-circle" size={18} color="errorText" />
            <View style={styles.shrink}>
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
