import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOneDayBooking, type BookingOpening } from '../../domain/bookingOpenings';
import type { BookingRule } from '../../domain/bookingRule';
import { getOpeningStatus } from '../../domain/bookingStatus';
import { countTripDays, type Trip } from '../../domain/trip';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/locale.selectors';
import type { BookingActions } from '../BookingTimeline/useBookingActions';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { SourceLink } from '../SourceLink/SourceLink';
import { ReleaseCard } from './ReleaseCard';
import { RuleFacts } from './RuleFacts';
import { TripDayChips } from './TripDayChips';

interface BookingDetailSheetProps {
    trip: Trip;
    rule: BookingRule;
    /** The openings of `rule` for the selected day and for every day with a reservation. */
    ruleOpenings: BookingOpening[];
    selectedDayIndex: number | undefined;
    actions: BookingActions;
    onSelectDay(dayIndex: number): void;
    onClose(): void;
}

/** Every release of one rule for one trip day, with the rule's notes and source. */
export function BookingDetailSheet({
    actions,
    onClose,
    ...props
}: BookingDetailSheetProps): ReactNode {
    const { trip, rule, ruleOpenings, selectedDayIndex } = props;
    const { t } = useTranslation();
    const nowMs = useAppSelector(selectNowMs);
    const isOneDay = isOneDayBooking(rule);
    const openings = ruleOpenings.filter(
        ({ tripDayIndex }) => !isOneDay || tripDayIndex === selectedDayIndex,
    );
    const currentOpenings = openings.filter(
        (opening) => getOpeningStatus(opening, nowMs) !== 'closed',
    );
    const linkedOpening =
        currentOpenings.find(({ reservation }) => reservation) ?? currentOpenings[0];

    return (
        <Sheet
            title={rule.name}
            onClose={onClose}
            footer={
                <Button
                    variant="tonal"
                    label={t('booking.openBookingSite')}
                    trailingIcon="arrow-top-right"
                    onPress={() => actions.openBookingSite(rule, linkedOpening)}
                />
            }
        >
            <RuleFacts rule={rule} firstNight={isOneDay ? undefined : openings[0]?.arrivalDate} />
            {isOneDay && rule.releases.length > 0 && countTripDays(trip) > 1 && (
                <TripDayChips {...props} />
            )}
            {openings.map((opening) => (
                <ReleaseCard key={opening.release.id} opening={opening} actions={actions} />
            ))}
            <SourceLink
                checkedOn={rule.checkedOn}
                sourceYear={rule.sourceYear}
                onPress={() => actions.openOfficialPage(rule)}
            />
        </Sheet>
    );
}
