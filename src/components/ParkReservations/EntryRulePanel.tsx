import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EntryRule } from '../../domain/park';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../store/hooks';
import { Icon, type IconName } from '../Icon/Icon';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { ReserveButton } from './ReserveButton';
import { useStyles } from './style';

interface RuleFact {
    icon: IconName;
    text: string;
}

export function EntryRulePanel({ rule }: { rule: EntryRule }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    return (
        <View style={styles.rule}>
            <Prose preset="headline">{rule.area}</Prose>
            <View style={styles.wrappingRow}>
                <View style={styles.ruleFacts}>
                    {listRuleFacts(rule, formatter).map(({ icon, text }) => (
                        <View key={icon} style={styles.ruleFact}>
                            <Icon name={icon} size={15} color="textSecondary" />
                            <Text preset="caption" style={styles.shrink}>
                                {text}
                            </Text>
                        </View>
                    ))}
                </View>
                {rule.bookingUrl && (
                    <ReserveButton
                        variant="primary"
                        page={{ url: rule.bookingUrl, title: rule.area }}
                    />
                )}
            </View>
            {rule.note && (
                <Prose preset="caption" color="textSecondary">
                    {rule.note}
                </Prose>
            )}
        </View>
    );
}

function listRuleFacts(rule: EntryRule, formatter: Formatter): RuleFact[] {
    const { t, formatDateRange, formatTime, formatUsd } = formatter;
    const { startDate, endDate, startTime, endTime, priceUsd, pricePer } = rule;
    const facts: RuleFact[] = [
        { icon: 'calendar-blank-outline', text: formatDateRange(startDate, endDate) },
    ];
    if (startTime && endTime) {
        const hours = { start: formatTime(startTime), end: formatTime(endTime) };
        facts.push({ icon: 'clock-outline', text: t('format.range', hours) });
    }
    if (priceUsd === 0) {
        facts.push({ icon: 'tag-outline', text: t('parkEntry.free') });
    } else if (priceUsd !== undefined) {
        const price = formatUsd(priceUsd);
        facts.push({
            icon: 'tag-outline',
            text: pricePer ? t(`parkEntry.pricePer.${pricePer}`, { price }) : price,
        });
    }
    return facts;
}
