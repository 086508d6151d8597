import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FEE_RULES } from '../../catalog/feeRules';
import { isFreePark } from '../../domain/tariff';
import type { Trip } from '../../domain/trip';
import { formatParty } from '../../i18n/costText';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { selectTripCost } from '../../store/entranceCost.selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Card } from '../Card/Card';
import { ListRow } from '../ListRow/ListRow';
import { PartySheet } from '../PartySheet/PartySheet';
import { Prose } from '../Prose/Prose';
import { useLocalizedPark } from '../Prose/useLocalizedPark';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { SourceLink } from '../SourceLink/SourceLink';
import { Text } from '../Text/Text';
import { CostBreakdown } from './CostBreakdown';
import { PassAdvice } from './PassAdvice';
import { useStyles } from './style';

/** The whole "Entrance cost" section, with its header. */
export const EntranceCost = memo(function EntranceCost({ trip }: { trip: Trip }): ReactNode {
    const formatter = useFormatter();
    const { t, formatUsd } = formatter;
    const styles = useStyles();
    const openBrowser = useOpenBrowser();
    const { feePolicy, feeNote } = useLocalizedPark(trip.parkId);
    const cost = useAppSelector((state) => selectTripCost(state, trip));
    const [isEditingParty, setIsEditingParty] = useState(false);
    const isFree = isFreePark(feePolicy);

    function openOfficialPage(): void {
        openBrowser({ url: FEE_RULES.officialUrl, title: t('entranceCost.title') });
    }

    return (
        <View>
            <SectionHeader title={t('entranceCost.title')} />
            <Card style={styles.card}>
                {isFree ? (
                    <ListRow
                        icon="check"
                        title={t('entranceCost.free')}
                        trailing={<Text preset="title">{formatUsd(0)}</Text>}
                    />
                ) : (
                    <ListRow
                        icon="account-multiple-outline"
                        title={t('party.title')}
                        subtitle={
                            trip.party
                                ? formatParty(trip.party, formatter)
                                : t('entranceCost.prompt')
                        }
                        onPress={() => setIsEditingParty(true)}
                    />
                )}
                {cost && !isFree && <CostBreakdown cost={cost} />}
                <PassAdvice trip={trip} />
                {feeNote !== undefined && (cost || isFree) && (
                    <Prose preset="caption" color="textSecondary" style={styles.note}>
                        {feeNote}
                    </Prose>
                )}
                {cost && !isFree && (
                    <SourceLink checkedOn={FEE_RULES.checkedOn} onPress={openOfficialPage} />
                )}
            </Card>
            {isEditingParty && <PartySheet trip={trip} onClose={() => setIsEditingParty(false)} />}
        </View>
    );
});
