import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import { AdBanner } from '../AdBanner/AdBanner';
import { ParkCampgrounds } from '../ParkCampgrounds/ParkCampgrounds';
import { ParkFees } from '../ParkFees/ParkFees';
import { ParkDrives } from '../ParkOutings/ParkDrives';
import { ParkHikes } from '../ParkOutings/ParkHikes';
import { ParkTips } from '../ParkTips/ParkTips';
import { BestMonths } from './BestMonths';
import { FamilyActivities } from './FamilyActivities';
import { GuideFooter } from './GuideFooter';
import { GUIDE_SECTIONS, type GuideSection } from './guideSections';
import { NearbyParks } from './NearbyParks';

const SECTION_COMPONENTS: Record<GuideSection, ComponentType<{ park: Park }>> = {
    months: BestMonths,
    hikes: ParkHikes,
    drives: ParkDrives,
    fees: ParkFees,
    camping: ParkCampgrounds,
    family: FamilyActivities,
    tips: ParkTips,
};

interface ParkGuideProps {
    park: Park;
    onSectionLayout(section: GuideSection, height: number): void;
}

/** The content below the section tabs. */
export const ParkGuide = memo(function ParkGuide({
    park,
    onSectionLayout,
}: ParkGuideProps): ReactNode {
    return (
        <>
            {GUIDE_SECTIONS.map((section) => {
                const Section = SECTION_COMPONENTS[section];
                return (
                    <View
                        key={section}
                        onLayout={({ nativeEvent }) =>
                            onSectionLayout(section, nativeEvent.layout.height)
                        }
                    >
                        <Section park={park} />
                    </View>
                );
            })}
            <AdBanner parkId={park.id} />
            <NearbyParks origin={park} />
            <GuideFooter contentDate={park.contentDate} />
        </>
    );
});
