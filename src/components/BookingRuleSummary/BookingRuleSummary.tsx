import type { ReactNode } from 'react';
import { getBookingRule } from '../../catalog/bookingRules';
import { getYear } from '../../domain/dates';
import { formatRuleSummary } from '../../i18n/bookingRuleText';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { Text } from '../Text/Text';

/** One caption line that states the rule in a few words. */
export function BookingRuleSummary({ bookingRuleId }: { bookingRuleId: string }): ReactNode {
    const formatter = useFormatter();
    const year = getYear(useAppSelector(selectToday));
    return (
        <Text preset="caption" color="positiveText">
            {formatRuleSummary(getBookingRule(bookingRuleId), year, formatter)}
        </Text>
    );
}
