import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { NO_BREAK_SPACE } from '../../i18n/whitespace';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { getHitSlop } from '../../theme/layout';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { SUMMARY_HEIGHT, useStyles } from './style';
import { TimelineNode, type NodeKind } from './TimelineNode';

interface TimelineItemProps {
    nodeKind: NodeKind;
    isLast: boolean;
    title: string;
    caption: ReactNode;
    /** Spans the full width below the caption. */
    time?: ReactNode;
    trailing: ReactNode;
    onPress(): void;
}

/** The layout of one timeline row. `children` go below its header. */
export function TimelineItem({
    nodeKind,
    isLast,
    title,
    caption,
    time,
    trailing,
    onPress,
    children,
}: PropsWithChildren<TimelineItemProps>): ReactNode {
    const { t, directionMark } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.item}>
            <TimelineNode kind={nodeKind} isLast={isLast} />
            <View style={styles.itemBody}>
                <View style={styles.itemHeader}>
                    <Touchable
                        accessibilityHint={t('booking.showDetails')}
                        hitSlop={getHitSlop(SUMMARY_HEIGHT)}
                        onPress={onPress}
                        style={styles.summary}
                    >
                        <Text
                            preset="headline"
                            aria-label={title}
                            color={nodeKind === 'closed' ? 'textSecondary' : 'textPrimary'}
                        >
                            {directionMark}
                            {title}
                            {directionMark}
                            {NO_BREAK_SPACE}
                            <Icon name="information-outline" size={14} color="textSecondary" />
                        </Text>
                        {caption}
                    </Touchable>
                    {!isLargeText && trailing}
                </View>
                {time}
                {isLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
                {children}
            </View>
        </View>
    );
}
