import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../store/hooks';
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
    captions: ReactNode;
    trailing: ReactNode;
    onPress(): void;
}

/** The layout of one timeline row. `children` go below its header. */
export function TimelineItem({
    nodeKind,
    isLast,
    title,
    captions,
    trailing,
    onPress,
    children,
}: PropsWithChildren<TimelineItemProps>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.item}>
            <TimelineNode kind={nodeKind} isLast={isLast} />
            <View style={styles.itemBody}>
                <View style={isLargeText ? styles.stackedItemHeader : styles.itemHeader}>
                    <Touchable
                        accessibilityHint={t('booking.showDetails')}
                        hitSlop={getHitSlop(SUMMARY_HEIGHT)}
                        onPress={onPress}
                        style={[
                            styles.summary,
                            isLargeText ? styles.stackedSummary : styles.inlineSummary,
                        ]}
                    >
                        <View style={styles.title}>
                            <Text
                                preset="headline"
                                color={nodeKind === 'closed' ? 'textSecondary' : 'textPrimary'}
                                style={styles.shrinkingText}
                            >
                                {title}
                            </Text>
                            <Icon name="chevron-right" size={16} color="textSecondary" />
                        </View>
                        {captions}
                    </Touchable>
                    {trailing}
                </View>
                {children}
            </View>
        </View>
    );
}
