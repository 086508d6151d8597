import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { ErrorScreen } from './ErrorScreen';

export function RecoveryScreen({ onRecover }: { onRecover(): void }): ReactNode {
    const { t } = useTranslation();
    return (
        <ErrorScreen
            icon="sign-caution"
            title={t('recovery.title')}
            message={t('recovery.message')}
            dataNotice={t('recovery.dataIsSafe')}
        >
            <Button label={t('recovery.backToParks')} onPress={onRecover} />
        </ErrorScreen>
    );
}
