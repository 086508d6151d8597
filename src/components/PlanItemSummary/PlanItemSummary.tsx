import type { ReactNode } from 'react';
import { View } from 'react-native';
import { findDrive, findHike, type OutingReference } from '../../domain/outings';
import type { Drive, Hike } from '../../domain/park';
import { formatHikeDuration, formatItemName } from '../../i18n/dayText';
import { useFormatter } from '../../store/hooks';
import { DifficultyMeter } from '../DifficultyMeter/DifficultyMeter';
import { PermitPill } from '../PermitPill/PermitPill';
import { Prose } from '../Prose/Prose';
import { useLocalizedPark } from '../Prose/useLocalizedPark';
import { Text } from '../Text/Text';
import { styles } from './style';

const MAX_NOTE_LINE_COUNT = 6;

interface PlanItemSummaryProps {
    parkId: string;
    item: OutingReference;
}

/** The text of a note, or the name and facts of a hike or drive. */
export function PlanItemSummary({ parkId, item }: PlanItemSummaryProps): ReactNode {
    const formatter = useFormatter();
    const park = useLocalizedPark(parkId);
    const name = formatItemName(item, formatter);
    if (item.kind === 'note') {
        return <Text numberOfLines={MAX_NOTE_LINE_COUNT}>{name}</Text>;
    }

    const hike = findHike(park, item);
    const drive = findDrive(park, item);
    return (
        <View style={styles.summary}>
            <Text preset="headline">{name}</Text>
            {hike && <HikeCaption hike={hike} />}
            {drive && <DriveCaption drive={drive} />}
            {!hike && !drive && (
                <Text preset="caption" color="textSecondary">
                    {formatter.t('days.notInGuide')}
                </Text>
            )}
        </View>
    );
}

function HikeCaption({ hike }: { hike: Hike }): ReactNode {
    const formatter = useFormatter();
    const { t, formatDistance, joinFacts } = formatter;
    return (
        <View style={styles.facts}>
            <Text preset="caption" color="textSecondary" style={styles.fact}>
                {joinFacts(
                    formatDistance(hike.distanceMi),
                    hike.route === 'one_way' && t('parkOutings.routeKinds.one_way'),
                    formatHikeDuration(hike, formatter),
                )}
            </Text>
            <DifficultyMeter difficulty={hike.difficulty} />
            {hike.isPermitRequired && <PermitPill />}
        </View>
    );
}

function DriveCaption({ drive }: { drive: Drive }): ReactNode {
    const { formatDistance } = useFormatter();
    return (
        <View style={styles.facts}>
            <Text preset="caption" color="textSecondary">
                {formatDistance(drive.lengthMi)}
            </Text>
            <Prose preset="micro" color="positiveText" style={styles.fact}>
                {drive.season}
            </Prose>
        </View>
    );
}
