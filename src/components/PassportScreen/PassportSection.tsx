import type { ReactNode } from 'react';
import type { BadgeQuery } from '../../domain/badges';
import type { Region } from '../../domain/regions';
import { BadgeGridHeader } from '../BadgeGrid/BadgeGridHeader';
import { BadgeRow } from '../BadgeGrid/BadgeRow';
import { EmptyBadgeGrid } from '../BadgeGrid/EmptyBadgeGrid';
import { ProgressCard } from '../ProgressCard/ProgressCard';
import { RegionProgress } from '../RegionProgress/RegionProgress';
import { LatestBadges } from './LatestBadges';
import type { ListItem } from './listItems';
import { MapCard } from './MapCard';

interface PassportSectionProps {
    item: ListItem;
    query: BadgeQuery;
    onChangeQuery(fields: Partial<BadgeQuery>): void;
    onSelectRegion(region: Region): void;
    onSelectPark(parkId: string): void;
}

export function PassportSection({
    item,
    query,
    onChangeQuery,
    onSelectRegion,
    onSelectPark,
}: PassportSectionProps): ReactNode {
    switch (item.type) {
        case 'progress':
            return <ProgressCard />;
        case 'map':
            return <MapCard onSelectPark={onSelectPark} />;
        case 'latestBadges':
            return <LatestBadges onSelectPark={onSelectPark} />;
        case 'regions':
            return <RegionProgress selectedRegion={query.region} onSelectRegion={onSelectRegion} />;
        case 'gridHeader':
            return (
                <BadgeGridHeader query={query} progress={item.progress} onChange={onChangeQuery} />
            );
        case 'gridRow':
            return (
                <BadgeRow
                    parkIds={item.parkIds}
                    isFirst={item.rowIndex === 0}
                    isLast={item.isLast}
                    onSelectPark={onSelectPark}
                />
            );
        case 'emptyGrid':
            return <EmptyBadgeGrid visitStatus={query.visitStatus} />;
    }
}
