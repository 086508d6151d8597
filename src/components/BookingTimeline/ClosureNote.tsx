import type { ReactNode } from 'react';
import { findRuleCampground } from '../../catalog/bookingRules';
import type { BookingRule } from '../../domain/bookingRule';
import { Prose } from '../Prose/Prose';
import { useLocalizedPark } from '../Prose/useLocalizedPark';

/** The guide's note on the closed campground of `rule`. */
export function ClosureNote({ rule }: { rule: BookingRule }): ReactNode {
    const note = findRuleCampground(useLocalizedPark(rule.parkId), rule)?.note;
    if (!note) {
        return null;
    }
    return (
        <Prose preset="caption" color="warningText">
            {note}
        </Prose>
    );
}
