import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { startApp } from '../../store/lifecycle.thunks';
import { Button } from '../Button/Button';
import { FieldError } from '../Form/FieldError';
import { ErrorScreen } from './ErrorScreen';

const ICONS = { failed: 'folder-alert-outline', newer_version: 'cellphone-arrow-down' } as const;

export function DatabaseErrorScreen({ status }: { status: keyof typeof ICONS }): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

    async function retryStart(): Promise<void> {
        setRetryStatus('pending');
        await dispatch(startApp());
        // A successful start unmounts this screen.
        setRetryStatus('failed');
    }

    return (
        <ErrorScreen
            icon={ICONS[status]}
            title={t(`startup.${status}.title`)}
            message={t(`startup.${status}.message`)}
            dataNotice={t('startup.keepInstalled')}
        >
            {retryStatus === 'failed' && <FieldError message={t('startup.retryFailed')} />}
            <Button
                icon="refresh"
                label={t('common.tryAgain')}
                disabled={retryStatus === 'pending'}
                onPress={retryStart}
            />
        </ErrorScreen>
    );
}
