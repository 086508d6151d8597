import type { BookingRule } from '../domain/bookingRule';
import { groupByKey } from '../domain/collections';
import type { Campground, Park } from '../domain/park';
import bookingRulesJson from './data/bookingRules.json';
import { getPark } from './parks';

/** In descending order of demand. The generator validates the file against `BookingRule`. */
export const BOOKING_RULES = bookingRulesJson as readonly BookingRule[];

const rulesById = new Map(BOOKING_RULES.map((rule) => [rule.id, rule]));
const rulesByParkId = groupByKey(BOOKING_RULES, ({ parkId }) => parkId);

/** A stored reservation can refer to a rule that a content update has removed. */
export function hasBookingRule(bookingRuleId: string): boolean {
    return rulesById.has(bookingRuleId);
}

export function getBookingRule(bookingRuleId: string): BookingRule {
    const rule = rulesById.get(bookingRuleId);
    if (!rule) {
        throw new Error(`Unknown bookingRuleId "${bookingRuleId}"`);
    }
    return rule;
}

/**
 * Returns the rules of `parkId`, joined with their campgrounds. A rule without a season takes that
 * of its campground, and the windows of a closed campground are estimates.
 */
export function listBookableRules(parkId: string): BookingRule[] {
    return (rulesByParkId.get(parkId) ?? []).map((rule) => {
        const { seasonRange, isClosed = false } = findRuleCampground(getPark(parkId), rule) ?? {};
        const season = rule.season ?? (seasonRange ? { ...seasonRange, year: null } : null);
        return { ...rule, season, isClosed, needsRecheck: rule.needsRecheck || isClosed };
    });
}

export function findRuleCampground(park: Park, rule: BookingRule): Campground | undefined {
    return park.campgrounds.find(({ bookingRuleId }) => bookingRuleId === rule.id);
}
