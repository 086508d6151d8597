import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import { Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    iconTone?: Tone;
    /** A short value at the end of the row. */
    value?: string;
    /** A control at the end of the row. With large text it moves below the title. */
    trailing?: ReactNode;
    /** Makes the row a button with a chevron. */
    onPress?(): void;
}

export function ListRow({
    title,
    subtitle,
    icon,
    iconTone,
    value,
    trailing,
    onPress,
}: ListRowProps): ReactNode {
    const isLargeText = useIsLargeText();
    const content = (
        <>
            {icon && <IconTile icon={icon} tone={iconTone} />}
            <View style={isLargeText ? styles.stackedBody : styles.body}>
                <View style={styles.text}>
                    <Text preset="headline">{title}</Text>
                    {subtitle ? (
                        <Text preset="caption" color="textSecondary">
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                {value ? <Text color="textSecondary">{value}</Text> : null}
                {trailing}
            </View>
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} style={styles.row}>
            {content}
            <View style={styles.chevron}>
                <Icon name="chevron-right" color="textSecondary" />
            </View>
        </Touchable>
    );
}
