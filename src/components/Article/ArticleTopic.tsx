import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../store/hooks';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';
import { styles } from './style';

interface ArticleTopicProps {
    icon: IconName;
    title: string;
    text: string;
}

/** A titled paragraph in a `ListCard`. */
export function ArticleTopic({ icon, title, text }: ArticleTopicProps): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <View style={[styles.topic, !isLargeText && styles.horizontalTopic]}>
            <IconTile icon={icon} />
            <View style={styles.topicText}>
                <Text role="heading" preset="headline">
                    {title}
                </Text>
                <Text color="textSecondary">{text}</Text>
            </View>
        </View>
    );
}
