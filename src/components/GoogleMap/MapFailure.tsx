import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../providers/useAnnouncement';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { HEADER_HEIGHT } from '../Screen/style';
import { useStyles } from './style';

export function MapFailure({ onRetry }: { onRetry(): void }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    useAnnouncement(t('browser.needsConnection'));
    return (
        <ScrollView
            contentContainerStyle={[
                styles.failure,
                { paddingBottom: insets.bottom + HEADER_HEIGHT },
            ]}
        >
            <EmptyState
                icon="map-marker-off-outline"
                title={t('browser.needsConnection')}
                message={t('googleMap.failedMessage')}
            >
                <Button
                    icon="refresh"
                    label={t('common.tryAgain')}
                    onPress={onRetry}
                    style={styles.retryButton}
                />
            </EmptyState>
        </ScrollView>
    );
}
