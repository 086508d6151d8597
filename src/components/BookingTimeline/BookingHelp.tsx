import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getHitSlop } from '../../theme/layout';
import { Icon } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { TEXT_BUTTON_HEIGHT, useStyles } from './style';

/** A caption that opens an explanation of the timeline. */
export function BookingHelp(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Touchable
                hitSlop={getHitSlop(TEXT_BUTTON_HEIGHT)}
                onPress={() => setIsOpen(true)}
                style={styles.textButton}
            >
                <Text preset="caption" color="textSecondary" style={styles.shrink}>
                    {t('booking.basedOnDates')}
                </Text>
                <Icon name="information-outline" size={16} color="textSecondary" />
            </Touchable>
            {isOpen && (
                <Sheet title={t('booking.title')} onClose={() => setIsOpen(false)}>
                    <View>
                        <ListRow
                            icon="calendar-range"
                            title={t('booking.help.datesTitle')}
                            subtitle={t('booking.help.dates')}
                        />
                        <ListRow
                            icon="bell-outline"
                            title={t('booking.remindMe')}
                            subtitle={t('booking.help.remind')}
                        />
                        <ListRow
                            icon="check"
                            title={t('booking.help.bookedTitle')}
                            subtitle={t('booking.help.booked')}
                        />
                        <ListRow
                            icon="help"
                            iconTone="warning"
                            title={t('booking.time.expectedDate')}
                            subtitle={t('booking.help.expected')}
                        />
                    </View>
                </Sheet>
            )}
        </>
    );
}
