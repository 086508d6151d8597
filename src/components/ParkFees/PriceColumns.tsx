import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';
import { FeeRow } from './FeeRow';
import { useStyles } from './style';

interface PriceColumnsProps {
    prices: { icon: IconName; label: string; usd: number }[];
}

export function PriceColumns({ prices }: PriceColumnsProps): ReactNode {
    const { formatUsd } = useFormatter();
    const styles = useStyles();
    const isLargeText = useIsLargeText();

    if (isLargeText) {
        return (
            <View style={styles.stackedPrices}>
                {prices.map(({ icon, label, usd }) => (
                    <FeeRow key={icon} icon={icon} title={label} price={formatUsd(usd)} />
                ))}
            </View>
        );
    }
    return (
        <View style={styles.columns}>
            {prices.map(({ icon, label, usd }, index) => (
                <View
                    key={icon}
                    accessible
                    style={[styles.column, index > 0 && styles.dividedColumn]}
                >
                    <IconTile icon={icon} />
                    <Text preset="title" align="center" style={styles.columnPrice}>
                        {formatUsd(usd)}
                    </Text>
                    <Text preset="caption" color="textSecondary" align="center">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}
