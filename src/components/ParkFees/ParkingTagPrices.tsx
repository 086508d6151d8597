import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParkingTag } from '../../domain/fees';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { PriceColumns } from './PriceColumns';
import { useStyles } from './style';

export function ParkingTagPrices({ tag }: { tag: ParkingTag }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const openBrowser = useOpenBrowser();
    const buyLabel = t('parkFees.buyParkingTag');
    return (
        <View style={styles.parkingTag}>
            <Text preset="headline" style={styles.note}>
                {t('parkFees.parkingTag')}
            </Text>
            <PriceColumns
                prices={[
                    {
                        icon: 'calendar-today-outline',
                        label: t('parkFees.parkingPeriods.day'),
                        usd: tag.dailyUsd,
                    },
                    {
                        icon: 'calendar-week-outline',
                        label: t('parkFees.parkingPeriods.week'),
                        usd: tag.weeklyUsd,
                    },
                    {
                        icon: 'calendar-month-outline',
                        label: t('parkFees.parkingPeriods.year'),
                        usd: tag.annualUsd,
                    },
                ]}
            />
            <Button
                variant="tonal"
                trailingIcon="arrow-top-right"
                label={buyLabel}
                onPress={() => openBrowser({ url: tag.url, title: buyLabel })}
            />
        </View>
    );
}
