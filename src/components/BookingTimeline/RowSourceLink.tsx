import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BookingRule } from '../../domain/bookingRule';
import { formatSourceCheck } from '../../i18n/sourceText';
import { useFormatter } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';
import type { BookingActions } from './useBookingActions';

interface RowSourceLinkProps {
    rule: BookingRule;
    actions: BookingActions;
}

/** A compact `SourceLink` for the last line of every timeline row. */
export function RowSourceLink({ rule, actions }: RowSourceLinkProps): ReactNode {
    const formatter = useFormatter();
    const { t, joinFacts } = formatter;
    const styles = useStyles();
    const checkText = formatSourceCheck(rule, formatter);
    const linkText = t('booking.officialPage');
    return (
        <Touchable
            role="link"
            aria-label={t('booking.actionLabel', {
                action: joinFacts(checkText, linkText),
                name: rule.name,
            })}
            onPress={() => actions.openOfficialPage(rule)}
            style={styles.sourceLink}
        >
            <Text preset="micro" color="textSecondary" style={styles.sourceText}>
                {`${checkText} ·`}
            </Text>
            <View style={styles.sourceTarget}>
                <Text preset="micro" color="textSecondary" style={styles.sourceText}>
                    {linkText}
                </Text>
                <Icon name="arrow-top-right" size={12} color="textSecondary" />
            </View>
        </Touchable>
    );
}
