import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hike, Park } from '../../domain/park';
import { ListCard } from '../Card/ListCard';
import { EmptySection } from '../EmptySection/EmptySection';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { HikeFacts } from './HikeFacts';
import { HikeRow } from './HikeRow';
import { OutingSheet } from './OutingSheet';

export function ParkHikes({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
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
