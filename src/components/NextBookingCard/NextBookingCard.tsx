import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPark } from '../../catalog/parks';
import { useAppNavigation } from '../../navigation/routes';
import { selectNextBooking } from '../../store/bookingWindows.selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { useBookingText } from '../BookingTimeline/useBookingText';
import { FeatureCard } from '../Card/FeatureCard';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { Countdown } from './Countdown';
import { NextBookingAction } from './NextBookingAction';
import { useStyles } from './style';

/** Renders nothing when no booking opens in the future. */
export function NextBookingCard(): ReactNode {
    const { t, joinFacts } = useFormatter();
    const { formatTitle, formatOpeningTime, formatDeviceTime, formatSiteTime } = useBookingText();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isStacked = useIsStackedLayout();
    const nextBooking = useAppSelector(selectNextBooking);
    if (!nextBooking) {
        return null;
    }

    const { trip, name, opening, earliestTime } = nextBooking;
    const isHourKnown = !opening || opening.window.opensAt !== undefined;
    const isUsualHour = opening?.release.timeBasis === 'platform_default';
    const groupStyle = isStacked ? styles.stack : styles.row;
    const textStyle = isStacked ? styles.stackedText : styles.inlineText;
    return (
        <FeatureCard style={styles.card}>
            <Touchable
                accessibilityHint={t('booking.next.showTrip')}
                onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
                style={[groupStyle, styles.header]}
            >
                <View style={textStyle}>
                    <Text preset="overline" color="brandHighlight">
                        {t(
                            opening?.window.isEstimate
                                ? 'booking.next.expected'
                                : 'booking.next.confirmed',
                        )}
                    </Text>
                    <Text preset="heading" color="onBrand" numberOfLines={3}>
                        {opening ? formatTitle(opening) : name}
                    </Text>
                </View>
                <Countdown time={earliestTime} isHourKnown={isHourKnown} />
            </Touchable>
            <View style={groupStyle}>
                <View accessible style={textStyle}>
                    <Text isBold preset="caption" color="onBrand">
                        {isHourKnown
                            ? formatDeviceTime(earliestTime, isUsualHour)
                            : formatOpeningTime(opening)}
                    </Text>
                    <Text preset="caption" color="onBrandMuted">
                        {joinFacts(
                            isHourKnown && formatSiteTime(earliestTime),
                            getPark(trip.parkId).name,
                        )}
                    </Text>
                </View>
                {opening && (
                    <View style={!isStacked && styles.inlineAction}>
                        <NextBookingAction opening={opening} />
                    </View>
                )}
            </View>
        </FeatureCard>
    );
}
