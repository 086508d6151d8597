import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemActions } from '../../providers/useSystemActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAreRemindersOff } from '../../store/records.selectors';
import { enableReminders } from '../../store/reminderPermission.thunks';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { styles } from './style';

export function RemindersOffBanner(): ReactNode {
    const { t } = useTranslation();
    const { reportFailure } = useSystemActions();
    const dispatch = useAppDispatch();
    const areRemindersOff = useAppSelector(selectAreRemindersOff);
    if (!areRemindersOff) {
        return null;
    }
    return (
        <StatusBanner
            icon="bell-off-outline"
            message={t('tripDetail.remindersOff')}
            onPress={() => void dispatch(enableReminders()).catch(reportFailure)}
            style={styles.banner}
        />
    );
}
