import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PARKS } from '../../catalog/parks';
import { computeProgress } from '../../domain/progress';
import { listRegionParks, REGIONS, type Region } from '../../domain/regions';
import { useAppSelector } from '../../store/hooks';
import { selectVisitsByParkId } from '../../store/visits.selectors';
import { Card } from '../Card/Card';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { RegionBar } from './RegionBar';
import { useStyles } from './style';

interface RegionProgressProps {
    selectedRegion: Region | null;
    onSelectRegion(region: Region): void;
}

export function RegionProgress({ selectedRegion, onSelectRegion }: RegionProgressProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const visits = useAppSelector(selectVisitsByParkId);
    return (
        <>
            <SectionHeader title={t('passport.byRegion')} />
            <Card style={styles.card}>
                {REGIONS.map((region) => (
                    <RegionBar
                        key={region}
                        {...computeProgress(listRegionParks(PARKS, region), visits)}
                        region={region}
                        isSelected={region === selectedRegion}
                        onSelect={onSelectRegion}
                    />
                ))}
            </Card>
        </>
    );
}
