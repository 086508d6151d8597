import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableReminders } from '../../store/reminderPermission.thunks';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';

export function NotificationsRow(): ReactNode {
    const { t } = useTranslation();
    const { system } = useServices();
    const { reportFailure } = useSystemActions();
    const dispatch = useAppDispatch();
    const isGranted = useAppSelector((state) => state.environment.reminderPermission === 'granted');

    if (isGranted) {
        return (
            <ListRow
                icon="bell-ring-outline"
                title={t('settings.notifications')}
                subtitle={t('settings.remindersOn')}
                onPress={() => void system.openSettings().catch(reportFailure)}
            />
        );
    }
    return (
        <ListRow
            icon="bell-off-outline"
            iconTone="warning"
            title={t('settings.notifications')}
            subtitle={t('settings.remindersOff')}
            trailing={
                <Button
                    isSmall
                    label={t('settings.turnOn')}
                    onPress={() => void dispatch(enableReminders()).catch(reportFailure)}
                />
            }
        />
    );
}
