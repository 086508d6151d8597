import { useState, type ReactNode } from 'react';
import type { Hike, Park } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { ListCard } from '../Card/ListCard';
import { EmptySection } from '../EmptySection/EmptySection';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { StatusBanner } from '../StatusBanner/StatusBanner';
import { FactRow } from './FactRow';
import { HikeRow } from './HikeRow';
import { OutingSheet } from './OutingSheet';

export function ParkHikes({ park }: { park: Park }): ReactNode {
    const { t } = useFormatter();
    const [selectedHike, setSelectedHike] = useState<Hike | null>(null);
    const explanation = park.emptySections.hikes;
    return (
        <>
            <SectionHeader
                title={t('parkOutings.hikesTitle')}
                caption={explanation ? undefined : t('parkOutings.totalDistance')}
            />
            {explanation ? (
                <EmptySection
                    icon="compass-outline"
                    title={t('parkOutings.noHikes')}
                    explanation={explanation}
                />
            ) : (
                <ListCard>
                    {park.hikes.map((hike) => (
                        <HikeRow key={hike.id} hike={hike} onSelect={setSelectedHike} />
                    ))}
                </ListCard>
            )}
            {selectedHike && (
                <OutingSheet
                    parkId={park.id}
                    kind="hike"
                    outing={selectedHike}
                    onClose={() => setSelectedHike(null)}
                >
                    <HikeFacts hike={selectedHike} />
                </OutingSheet>
            )}
        </>
    );
}

function HikeFacts({ hike }: { hike: Hike }): ReactNode {
    const { t, formatDistance, formatElevation } = useFormatter();
    return (
        <>
            {hike.isPermitRequired && (
                <StatusBanner
                    tone="attention"
                    icon="ticket-confirmation"
                    message={t('parkOutings.permitRequired')}
                />
            )}
            <ListCard isMuted>
                <FactRow
                    label={t('parkOutings.totalDistance')}
                    value={formatDistance(hike.distanceMi)}
                />
                <FactRow
                    label={t('parkOutings.route')}
                    value={t(`parkOutings.routeKinds.${hike.route}`)}
                />
                {hike.elevationGainFt !== undefined && (
                    <FactRow
                        label={t('parkOutings.elevationGain')}
                        value={formatElevation(hike.elevationGainFt)}
                    />
                )}
                <FactRow
                    label={t('parkOutings.difficulty')}
                    value={t(`difficulty.${hike.difficulty}`)}
                />
            </ListCard>
        </>
    );
}
