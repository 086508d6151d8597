import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../providers/useAnnouncement';
import { EmptyState } from '../EmptyState/EmptyState';
import type { IconName } from '../Icon/Icon';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { useStyles } from './style';

interface ErrorScreenProps {
    icon: IconName;
    title: string;
    message: string;
    /** States what the error means for the user's stored records. */
    dataNotice: string;
}

/** Replaces the whole app. `children` stay visible below the scrolling explanation. */
export function ErrorScreen({
    icon,
    title,
    message,
    dataNotice,
    children,
}: PropsWithChildren<ErrorScreenProps>): ReactNode {
    const styles = useStyles();
    useAnnouncement(title);

    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <EmptyState
                    icon={icon}
                    title={title}
                    message={message}
                    style={styles.explanation}
                />
                <StatusBanner icon="shield-check-outline" tone="surface" message={dataNotice} />
            </ScrollView>
            <View style={styles.footer}>{children}</View>
        </SafeAreaView>
    );
}
