import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    summary: { gap: 4, paddingVertical: 20 },
    topic: { gap: 12, paddingVertical: 14 },
    horizontalTopic: { flexDirection: 'row' },
    topicText: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
