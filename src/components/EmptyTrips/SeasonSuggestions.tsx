import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PARKS } from '../../catalog/parks';
import { getComingSeason, listBestParksInSeason } from '../../domain/seasons';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/locale.selectors';
import { PictureRow } from '../PictureRow/PictureRow';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { useStyles } from './style';

const SUGGESTION_COUNT = 5;

export function SeasonSuggestions(): ReactNode {
    const { t, formatMonthRanges } = useFormatter();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const season = getComingSeason(useAppSelector(selectToday));
    const parks = listBestParksInSeason(PARKS, season).slice(0, SUGGESTION_COUNT);

    return (
        <View>
            <SectionHeader title={t(`trips.bestInSeason.${season}`)} />
            <View style={styles.suggestions}>
                {parks.map(({ id, name, bestMonths }) => (
                    <PictureRow
                        key={id}
                        parkId={id}
                        title={name}
                        subtitle={t('parks.bestMonths', { months: formatMonthRanges(bestMonths) })}
                        onPress={() => navigation.navigate('ParkDetail', { parkId: id })}
                    />
                ))}
            </View>
        </View>
    );
}
