import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Park } from '../../domain/park';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { EmptySection } from '../EmptySection/EmptySection';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { CampgroundRow } from './CampgroundRow';
import { styles } from './style';

const COLLAPSED_ROW_COUNT = 4;

export function ParkCampgrounds({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const { campgrounds, emptySections } = park;
    const visibleCampgrounds = isExpanded ? campgrounds : campgrounds.slice(0, COLLAPSED_ROW_COUNT);

    const toggle = campgrounds.length > COLLAPSED_ROW_COUNT && (
        <Button
            isSmall
            variant="text"
            aria-expanded={isExpanded}
            label={
                isExpanded
                    ? t('parkCamping.seeFewer')
                    : t('parkCamping.seeAll', { total: campgrounds.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
        />
    );

    return (
        <>
            <SectionHeader title={t('parkCamping.title')} action={toggle} />
            {emptySections.campgrounds ? (
                <EmptySection
                    icon="weather-night"
                    title={t('parkCamping.none')}
                    explanation={emptySections.campgrounds}
                />
            ) : (
                <ListCard>
                    {visibleCampgrounds.map((campground) => (
                        <CampgroundRow
                            key={campground.id}
                            parkId={park.id}
                            campground={campground}
                        />
                    ))}
                </ListCard>
            )}
        </>
    );
}
