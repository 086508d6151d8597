import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Campground } from '../../domain/park';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { BookingRuleSummary } from '../BookingRuleSummary/BookingRuleSummary';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { ReserveButton } from '../ParkReservations/ReserveButton';
import { Pill } from '../Pill/Pill';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { styles } from './style';

const MIN_WINDOW_WIDTH_FOR_ICON = 360;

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
    const { width } = useWindowDimensions();
    const isLargeText = useIsLargeText();
    const hasIcon = !isLargeText && width >= MIN_WINDOW_WIDTH_FOR_ICON;
    const { name, kind, sites, season, note, isClosed } = campground;
    const bookingRuleId = isClosed ? undefined : campground.bookingRuleId;
    return (
        <View style={styles.row}>
            <View style={isLargeText ? styles.stackedHeader : styles.header}>
                {hasIcon && (
                    <IconTile icon={KIND_ICONS[kind]} tone={isClosed ? 'neutral' : 'positive'} />
                )}
                <View accessible style={!isLargeText && styles.fill}>
                    <Text preset="headline">{name}</Text>
                    <Text preset="caption" color="textSecondary">
                        {joinFacts(
                            kind !== 'developed' && t(`parkCamping.kinds.${kind}`),
                            sites !== null && t('parkCamping.sites', { count: sites }),
                            season,
                        )}
                    </Text>
                </View>
                <BookingStatus campground={campground} />
            </View>
            {(bookingRuleId || note) && (
                <View style={hasIcon && styles.indented}>
                    {note && (
                        <Prose preset="caption" color="textSecondary">
                            {note}
                        </Prose>
                    )}
                    {bookingRuleId && <BookingRuleSummary bookingRuleId={bookingRuleId} />}
                </View>
            )}
        </View>
    );
});

function BookingStatus({ campground }: { campground: Campground }): ReactNode {
    const { t } = useFormatter();
    const isLargeText = useIsLargeText();
    const { name, isClosed, reservable, reserveUrl } = campground;
    if (isClosed) {
        return <Pill tone="attention" icon="cancel" label={t('parkCamping.closed')} />;
    }
    if (reservable) {
        return reserveUrl && <ReserveButton page={{ url: reserveUrl, title: name }} />;
    }
    return (
        <Text
            preset="micro"
            color="textSecondary"
            align="end"
            style={!isLargeText && styles.status}
        >
            {t('parkCamping.notReservable')}
        </Text>
    );
}
