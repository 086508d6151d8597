import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDARD_OFFSETS_MIN } from '../../domain/reminderOffsets';
import { useServices } from '../../providers/ServicesProvider';
import { useSetting } from '../../providers/useSetting';
import { useSystemActions } from '../../providers/useSystemActions';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { ReminderOffsetChips } from '../ReminderOffsetChips/ReminderOffsetChips';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { NotificationsRow } from './NotificationsRow';
import { SettingField } from './SettingField';

export function RemindersSection(): ReactNode {
    const { t } = useTranslation();
    const { openExactAlarmSettings } = useServices().reminders;
    const { reportFailure } = useSystemActions();
    const [offsetsMin, saveOffsetsMin] = useSetting('defaultOffsetsMin');
    return (
        <>
            <SectionHeader title={t('settings.reminders')} />
            <ListCard>
                <NotificationsRow />
                {/* The app cannot read this permission, so the row shows no status. */}
                {openExactAlarmSettings && (
                    <ListRow
                        icon="alarm"
                        title={t('settings.exactAlarms')}
                        subtitle={t('settings.exactAlarmsHint')}
                        onPress={() => void openExactAlarmSettings().catch(reportFailure)}
                    />
                )}
                <SettingField
                    label={t('settings.defaultReminders')}
                    hint={t('settings.defaultRemindersHint')}
                >
                    <ReminderOffsetChips
                        isMuted
                        options={STANDARD_OFFSETS_MIN}
                        value={offsetsMin}
                        onChange={saveOffsetsMin}
                    />
                </SettingField>
            </ListCard>
        </>
    );
}
