import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrowserPage } from '../../navigation/parkRoutes';
import { IconButton } from '../Button/IconButton';
import { Sheet } from '../Sheet/Sheet';
import { NeedsConnection } from './NeedsConnection';
import { useStyles } from './style';

interface NeedsConnectionSheetProps {
    page: BrowserPage;
    onRetry(): void;
    onClose(): void;
}

export function NeedsConnectionSheet({
    page,
    onRetry,
    onClose,
}: NeedsConnectionSheetProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Sheet onClose={onClose}>
            <NeedsConnection page={page} message={t('browser.offlineMessage')} onRetry={onRetry} />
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
