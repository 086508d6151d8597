import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../store/hooks';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface NoteRowProps {
    icon: IconName;
    /** Makes the row a link. */
    onPress?(): void;
}

export function NoteRow({ icon, onPress, children }: PropsWithChildren<NoteRowProps>): ReactNode {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const content = (
        <>
            {!isLargeText && <Icon name={icon} size={22} color="textSecondary" />}
            <View style={styles.fill}>{children}</View>
        </>
    );
    if (!onPress) {
        return <View style={styles.noteRow}>{content}</View>;
    }
    return (
        <Touchable role="link" onPress={onPress} style={styles.noteRow}>
            {content}
            <Icon name="arrow-top-right" size={18} color="positiveText" />
        </Touchable>
    );
}
