import type { ReactNode } from 'react';
import type { Park } from '../../domain/park';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { useFormatter } from '../../store/hooks';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { NoteRow } from './NoteRow';

/** States what is known of next year's rules, and links to the park's page about them. */
export function OutlookRow({ park }: { park: Park }): ReactNode {
    const { t, formatDate } = useFormatter();
    const openBrowser = useOpenBrowser();
    const { outlook, officialUrl = park.officialUrl } = park.reservation;
    return (
        <NoteRow
            icon="calendar-clock-outline"
            onPress={() => openBrowser({ url: officialUrl, title: park.name })}
        >
            <Text preset="label">
                {t(`parkEntry.outlook.${outlook.status}`, { year: outlook.year })}
            </Text>
            {outlook.summary && (
                <Prose preset="caption" color="textSecondary">
                    {outlook.summary}
                </Prose>
            )}
            <Text preset="caption" color="textSecondary">
                {outlook.checkedOn
                    ? t('parkEntry.checkedOn', { date: formatDate(outlook.checkedOn) })
                    : t('parkEntry.checkOfficialPage')}
            </Text>
        </NoteRow>
    );
}
