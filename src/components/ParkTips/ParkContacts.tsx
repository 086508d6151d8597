import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayHost } from '../../domain/links';
import type { Park } from '../../domain/park';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';

export function ParkContacts({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
    const { openUrl } = useSystemActions();
    const openBrowser = useOpenBrowser();
    const { name, visitorCenter, stampLocations, phone, officialUrl } = park;
    return (
        <ListCard>
            <ListRow
                icon="home-outline"
                title={t('parkTips.visitorCenter')}
                subtitle={visitorCenter}
            />
            {stampLocations.length > 0 && (
                <ListRow
                    icon="stamper"
                    title={t('parkTips.stamps')}
                    subtitle={stampLocations.join('\n')}
                />
            )}
            {phone && (
                <ListRow
                    icon="phone-outline"
                    title={t('parkTips.call')}
                    subtitle={formatPhoneNumber(phone)}
                    onPress={() => openUrl(`tel:${phone}`)}
                />
            )}
            <ListRow
                icon="web"
                title={t('parkTips.website')}
                subtitle={getDisplayHost(officialUrl)}
                onPress={() => openBrowser({ url: officialUrl, title: name })}
            />
        </ListCard>
    );
}

/** Groups the digits of a North American E.164 number: "+1 970-586-1206". */
function formatPhoneNumber(phone: string): string {
    return isolateLeftToRight(phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 $1-$2-$3'));
}
