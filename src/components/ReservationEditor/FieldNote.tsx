import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './style';

interface FieldNoteProps {
    icon: IconName;
    text: string;
    color?: ColorName;
}

export function FieldNote({ icon, text, color = 'textSecondary' }: FieldNoteProps): ReactNode {
    return (
        <View style={styles.note}>
            <Icon name={icon} size={16} color={color} />
            <Text preset="caption" color={color} style={styles.noteText}>
                {text}
            </Text>
        </View>
    );
}
