import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FEE_RULES } from '../../catalog/feeRules';
import type { Park } from '../../domain/park';
import { listStandardRates } from '../../domain/rateGroups';
import { useFormatter } from '../../store/hooks';
import { Card } from '../Card/Card';
import { Prose } from '../Prose/Prose';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { FeeRow } from './FeeRow';
import { OtherPrices } from './OtherPrices';
import { ParkingTagPrices } from './ParkingTagPrices';
import { StandardRates } from './StandardRates';
import { useStyles } from './style';

export function ParkFees({ park }: { park: Park }): ReactNode {
    const { t, formatUsd } = useFormatter();
    const styles = useStyles();
    const { rates, parkingTag, hasNonresidentFee } = park.feePolicy;
    const standardRates = listStandardRates(rates);
    const [mainRate] = standardRates;
    return (
        <>
            <SectionHeader
                title={t('parkFees.title')}
                caption={mainRate && t('parkFees.validDays', { count: mainRate.validDays })}
            />
            <Card style={styles.card}>
                <StandardRates rates={standardRates} />
                {hasNonresidentFee && (
                    <View style={[styles.panel, styles.warningPanel]}>
                        <FeeRow
                            isWarning
                            icon="plus-circle-outline"
                            title={t('parkFees.nonresidentFee')}
                            detail={t('parkFees.nonresidentFeeDetail', {
                                age: FEE_RULES.freeUnderAge,
                            })}
                            price={formatUsd(FEE_RULES.nonresidentFeeUsd)}
                        />
                    </View>
                )}
                {mainRate && <OtherPrices park={park} />}
                {parkingTag && <ParkingTagPrices tag={parkingTag} />}
                {park.feeNote && (
                    <Prose preset="caption" color="textSecondary" style={styles.note}>
                        {park.feeNote}
                    </Prose>
                )}
            </Card>
        </>
    );
}
