import { memo, type ReactNode } from 'react';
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

const KIND_ICONS: Record<Campground['kind'], IconName> = {
    developed: 'tent',
    primitive: 'campfire',
    backcountry: 'hiking',
    group: 'account-group-outline',
};

export const CampgroundRow = memo(function CampgroundRow({
    campground,
}: {
    campground: Campground;
}): ReactNode {
    const { t, joinFacts } = useFormatter();
    const isLargeText = useIsLargeText();
    const hasIcon = !useIsStackedLayout();
    const { name, kind, sites, season, note, isClosed, bookingRuleId } = campground;
    return (
        <View style={styles.row}>
            {hasIcon && (
                <IconTile icon={KIND_ICONS[kind]} tone={isClosed ? 'neutral' : 'positive'} />
            )}
            <View style={styles.body}>
                <View style={isLargeText ? styles.stackedHeader : styles.header}>
                    <Text preset="headline" style={!isLargeText && styles.name}>
                        {name}
                    </Text>
                    <BookingStatus campground={campground} />
                </View>
                <Text preset="caption">
                    {joinFacts(
                        kind !== 'developed' && t(`parkCamping.kinds.${kind}`),
                        sites !== null && t('parkCamping.sites', { count: sites }),
                        season,
                    )}
                </Text>
                {note && (
                    <Prose preset="caption" color="textSecondary">
                        {note}
                    </Prose>
                )}
                {bookingRuleId && !isClosed && <BookingRuleSummary bookingRuleId={bookingRuleId} />}
            </View>
        </View>
    );
});

function BookingStatus({ campground }: { campground: Campground }): ReactNode {
    const { t } = useFormatter();
    const { name, isClosed, reservable, reserveUrl } = campground;
    if (isClosed) {
        return <Pill tone="attention" icon="cancel" label={t('parkCamping.closed')} />;
    }
    if (reservable) {
        return reserveUrl && <ReserveButton page={{ url: reserveUrl, title: name }} />;
    }
    return <Pill label={t('parkCamping.notReservable')} />;
}
