import { useCallback, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { AddButton } from '../Button/AddButton';
import { HeroScreen, type HeroScreenHandle } from '../HeroScreen/HeroScreen';
import { useLocalizedPark } from '../Prose/useLocalizedPark';
import { GuideTabs } from './GuideTabs';
import { HeroCaption } from './HeroCaption';
import { MapButton } from './MapButton';
import { ParkGuide } from './ParkGuide';
import { ParkOverview } from './ParkOverview';
import { useSectionTabs } from './useSectionTabs';

const MAX_HERO_HEIGHT = 428;
const HERO_WINDOW_FRACTION = 0.51;
/** The header width that is not text: margins, gaps, the back button and the "+" circle. */
const HEADER_CONTROLS_WIDTH = 140;
const HEADER_GLYPH_WIDTH = 8.5;

export function ParkDetail({ route, navigation }: ScreenProps<'ParkDetail'>): ReactNode {
    const { parkId } = route.params;
    const { t, formatStates } = useFormatter();
    const { width, height } = useWindowDimensions();
    const isLargeText = useIsLargeText();
    const park = useLocalizedPark(parkId);
    const screenRef = useRef<HeroScreenHandle>(null);
    const { currentSection, scrollToSection, trackScroll, setSectionHeight } =
        useSectionTabs(screenRef);

    const planTrip = useCallback(
        () => navigation.navigate('TripEditor', { parkId }),
        [navigation, parkId],
    );

    function renderAction(isCollapsed: boolean): ReactNode {
        if (!isCollapsed) {
            return <MapButton park={park} />;
        }
        const label = t('parkDetail.planTrip');
        const textWidth = (park.name.length + label.length) * HEADER_GLYPH_WIDTH;
        const isLabelHidden = isLargeText || HEADER_CONTROLS_WIDTH + textWidth > width;
        return <AddButton label={label} isLabelHidden={isLabelHidden} onPress={planTrip} />;
    }

    return (
        <HeroScreen
            ref={screenRef}
            hero={{
                parkId,
                altText: park.picture.altText,
                height: Math.min(MAX_HERO_HEIGHT, Math.round(height * HERO_WINDOW_FRACTION)),
                caption: <HeroCaption park={park} />,
            }}
            title={park.name}
            subtitle={formatStates(park.states)}
            renderAction={renderAction}
            summary={<ParkOverview park={park} onPlanTrip={planTrip} />}
            tabs={<GuideTabs value={currentSection} onChange={scrollToSection} />}
            onContentScroll={trackScroll}
        >
            <ParkGuide park={park} onSectionLayout={setSectionHeight} />
        </HeroScreen>
    );
}
