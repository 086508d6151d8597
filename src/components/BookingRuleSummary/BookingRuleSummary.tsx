import type { ReactNode } from 'react';

/** One caption line that states the rule in a few words. */
export function BookingRuleSummary(_props: { bookingRuleId: string }): ReactNode {
    return null;
}
