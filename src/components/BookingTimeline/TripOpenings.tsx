import { useMemo, useState, type ReactNode } from 'react';
import { listBookableRules } from '../../catalog/bookingRules';
import { localizeBookingRule } from '../../catalog/prose';
import { getPark } from '../../catalog/parks';
import { listRuleOpenings, listUndatedRules } from '../../domain/bookingOpenings';
import type { BookingRule } from '../../domain/bookingRule';
import { buildTimeline } from '../../domain/bookingTimeline';
import type { Reservation } from '../../domain/reservation';
import type { Trip } from '../../domain/trip';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs, selectToday } from '../../store/locale.selectors';
import { BookingDetailSheet } from '../BookingDetailSheet/BookingDetailSheet';
import { NothingToBookCard } from './NothingToBookCard';
import { TimelineCard } from './TimelineCard';
import { useBookingActions } from './useBookingActions';

interface TripOpeningsProps {
    trip: Trip;
    reservations: Reservation[];
}

/** The timeline and its detail sheet, which share the trip day selected for each rule. */
export function TripOpenings({ trip, reservations }: TripOpeningsProps): ReactNode {
    const actions = useBookingActions(trip.id);
    const today = useAppSelector(selectToday);
    const nowMs = useAppSelector(selectNowMs);
    const [detailRule, setDetailRule] = useState<BookingRule | null>(null);
    const [dayIndexByRuleId, setDayIndexByRuleId] = useState<Record<string, number>>({});

    const { language } = useTextEnvironment();
    const rules = useMemo(
        () => listBookableRules(trip.parkId).map((rule) => localizeBookingRule(rule, language)),
        [language, trip.parkId],
    );
    const openings = useMemo(
        () =>
            rules.flatMap((rule) =>
                listRuleOpenings(rule, trip, reservations, today, dayIndexByRuleId[rule.id]),
            ),
        [dayIndexByRuleId, reservations, rules, today, trip],
    );
    const undatedRules = listUndatedRules(rules, trip);
    const entryRules = getPark(trip.parkId).reservation.rules;

    function showDetails(rule: BookingRule, dayIndex: number | null): void {
        setDetailRule(rule);
        if (dayIndex !== null) {
            setDayIndexByRuleId({ ...dayIndexByRuleId, [rule.id]: dayIndex });
        }
    }

    if (openings.length === 0 && undatedRules.length === 0) {
        return <NothingToBookCard trip={trip} />;
    }
    return (
        <>
            <TimelineCard
                timeline={buildTimeline(openings, reservations, entryRules, nowMs)}
                undatedRules={undatedRules}
                actions={actions}
                onShowDetails={showDetails}
            />
            {detailRule && (
                <BookingDetailSheet
                    trip={trip}
                    rule={detailRule}
                    ruleOpenings={openings.filter(({ rule }) => rule.id === detailRule.id)}
                    selectedDayIndex={dayIndexByRuleId[detailRule.id]}
                    actions={actions}
                    onSelectDay={(dayIndex) => showDetails(detailRule, dayIndex)}
                    onClose={() => setDetailRule(null)}
                />
            )}
        </>
    );
}
