import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getOpeningKey, type BookingOpening } from '../../domain/bookingOpenings';
import type { TimelineRow } from '../../domain/bookingTimeline';
import { isOpeningBooked } from '../../domain/computedBookings';
import { Icon } from '../Icon/Icon';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { OpeningAction } from './OpeningAction';
import { useStyles } from './style';
import type { BookingActions } from './useBookingActions';

interface GroupMembersProps {
    row: TimelineRow;
    actions: BookingActions;
    onShowDetails(opening: BookingOpening): void;
}

/** The other openings of `row`. While collapsed, it lists only those that have a reservation. */
export function GroupMembers({ row, actions, onShowDetails }: GroupMembersProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleOpenings = row.otherOpenings.filter(
        ({ reservation }) => isExpanded || reservation,
    );

    return (
        <View>
            <Touchable
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={[styles.textButton, styles.groupToggle]}
            >
                <Text preset="label" color="positiveText" style={styles.shrink}>
                    {t('booking.sameTime', { count: row.otherOpenings.length })}
                </Text>
                <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={18}
                    color="positiveText"
                />
            </Touchable>
            {visibleOpenings.map((opening) => (
                <View key={getOpeningKey(opening)} style={styles.groupMember}>
                    <Touchable
                        accessibilityHint={t('booking.showDetails')}
                        onPress={() => onShowDetails(opening)}
                        style={styles.groupMemberName}
                    >
                        <Text>{opening.rule.name}</Text>
                    </Touchable>
                    {isOpeningBooked(opening) && (
                        <Pill tone="positive" label={t('booking.status.booked')} />
                    )}
                    <OpeningAction
                        opening={opening}
                        status={row.status}
                        actions={actions}
                        onShowDetails={onShowDetails}
                    />
                </View>
            ))}
        </View>
    );
}
