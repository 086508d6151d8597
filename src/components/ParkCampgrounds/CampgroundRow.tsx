import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Campground } from '../../domain/park';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { BookingRuleSummary } from '../BookingRuleSummary/BookingRuleSummary';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { ReserveButton } from '../ParkReservations/ReserveButton';
import { Pill } from '../Pill/Pill';
import { Prose } from '../Prose/Prose';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { styles } from './style';
import { useFormatSeason } from './useFormatSeason';

const KIND_ICONS: Record<Campground['kind'], IconName> = {
    developed: 'tent',
    primitive: 'campfire',
    backcountry: 'hiking',
    group: 'account-group-outline',
};

interface CampgroundRowProps {
    parkId: string;
    campground: Campground;
}

export const CampgroundRow = memo(function CampgroundRow({
    parkId,
    campground,
}: CampgroundRowProps): ReactNode {
    const { t, joinFacts } = useFormatter();
    const formatSeason = useFormatSeason(parkId);
    const isLargeText = useIsLargeText();
    const hasIcon = !useIsStackedLayout();
    const { name, kind, sites, note, isClosed, bookingRuleId } = campground;
    return (
        <View style={styles.row}>
            <View style={isLargeText ? styles.stackedHeader : styles.header}>
                {hasIcon && (
                    <IconTile icon={KIND_ICONS[kind]} tone={isClosed ? 'neutral' : 'positive'} />
                )}
                <View accessible style={!isLargeText && styles.title}>
                    <Text preset="headline">{name}</Text>
                    <Text preset="caption" color="textSecondary">
                        {joinFacts(
                            kind !== 'developed' && t(`parkCamping.kinds.${kind}`),
                            sites !== null && t('parkCamping.sites', { count: sites }),
                            formatSeason(campground),
                        )}
                    </Text>
                </View>
                <BookingStatus campground={campground} />
            </View>
            {note && (
                <Prose preset="caption" color="textSecondary">
                    {note}
                </Prose>
            )}
            {bookingRuleId && !isClosed && <BookingRuleSummary bookingRuleId={bookingRuleId} />}
        </View>
    );
});

function BookingStatus({ campground }: { campground: Campground }): ReactNode {
    const { t } = useTranslation();
    const { name, isClosed, reservable, reserveUrl } = campground;
    if (isClosed) {
        return <Pill tone="attention" icon="cancel" label={t('parkCamping.closed')} />;
    }
    if (reservable) {
        return reserveUrl && <ReserveButton page={{ url: reserveUrl, title: name }} />;
    }
    return <Pill label={t('parkCamping.notReservable')} />;
}
