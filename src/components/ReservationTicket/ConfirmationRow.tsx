import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface ConfirmationRowProps {
    code: string;
    onAddCode(): void;
}

/** Copies `code`, or offers to add one when it is empty. */
export function ConfirmationRow({ code, onAddCode }: ConfirmationRowProps): ReactNode {
    const { t } = useTranslation();
    const { DirectionView } = useServices();
    const { copyText } = useSystemActions();
    const styles = useStyles();

    if (code === '') {
        return (
            <Touchable onPress={onAddCode} style={styles.row}>
                <Text preset="label" color="positiveText" style={styles.shrink}>
                    {t('reservationTicket.addCode')}
                </Text>
                <Icon name="plus" color="positiveText" />
            </Touchable>
        );
    }
    return (
        <Touchable
            aria-label={t('reservationTicket.copyCode', { code })}
            onPress={() => copyText(code)}
            style={[styles.row, styles.wrappingRow]}
        >
            <Text preset="caption" color="textSecondary" style={styles.shrink}>
                {t('reservationTicket.confirmationCode')}
            </Text>
            <View style={styles.code}>
                <DirectionView direction="ltr" style={styles.shrink}>
                    <Text preset="code">{code}</Text>
                </DirectionView>
                <Icon name="content-copy" color="positiveText" />
            </View>
        </Touchable>
    );
}
