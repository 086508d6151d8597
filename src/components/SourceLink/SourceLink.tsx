import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../domain/dates';
import { formatSourceCheck } from '../../i18n/sourceText';
import { useFormatter } from '../../store/hooks';
import { getHitSlop } from '../../theme/layout';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { SOURCE_LINK_HEIGHT, styles } from './style';

interface SourceLinkProps {
    checkedOn: LocalDate;
    /** Shown when it is earlier than the year of `checkedOn`. */
    sourceYear?: number;
    onPress(): void;
}

/** States when a fact was checked, and links to its official page. */
export function SourceLink({ checkedOn, sourceYear, onPress }: SourceLinkProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    return (
        <Touchable
            role="link"
            hitSlop={getHitSlop(SOURCE_LINK_HEIGHT)}
            onPress={onPress}
            style={styles.row}
        >
            <Text preset="caption" color="textSecondary" style={styles.text}>
                {formatSourceCheck({ checkedOn, sourceYear }, formatter)}
            </Text>
            <View style={styles.link}>
                <Text preset="micro" color="positiveText" style={styles.text}>
                    {t('booking.officialPage')}
                </Text>
                <Icon name="arrow-top-right" size={14} color="positiveText" />
            </View>
        </Touchable>
    );
}
