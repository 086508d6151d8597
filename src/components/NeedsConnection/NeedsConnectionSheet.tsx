import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { BrowserPage } from '../../navigation/parkRoutes';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useAppDispatch } from '../../store/hooks';
import { refreshConnection } from '../../store/lifecycle.thunks';
import { IconButton } from '../Button/IconButton';
import { Sheet } from '../Sheet/Sheet';
import { NeedsConnection } from './NeedsConnection';
import { useStyles } from './style';

interface NeedsConnectionSheetProps {
    page: BrowserPage;
    /** Is called when a retry finds a connection. */
    onConnect(): void;
    onClose(): void;
}

export function NeedsConnectionSheet({
    page,
    onConnect,
    onClose,
}: NeedsConnectionSheetProps): ReactNode {
    const { t } = useTranslation();
    const { system } = useServices();
    const { reportFailure } = useSystemActions();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const [hasRetryFailed, setHasRetryFailed] = useState(false);

    async function retryConnection(): Promise<void> {
        if (await dispatch(refreshConnection())) {
            onConnect();
            return;
        }
        setHasRetryFailed(true);
        system.playHaptic('error');
        AccessibilityInfo.announceForAccessibility(t('browser.stillOffline'));
    }

    return (
        <Sheet onClose={onClose}>
            <NeedsConnection
                page={page}
                message={hasRetryFailed ? t('browser.stillOffline') : t('browser.offlineMessage')}
                onRetry={() => void retryConnection().catch(reportFailure)}
            />
            <IconButton
                icon="close"
                tone="muted"
                label={t('common.close')}
                onPress={onClose}
                style={styles.closeButton}
            />
        </Sheet>
    );
}
