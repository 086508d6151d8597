import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
    ScrollView,
    useWindowDimensions,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
} from 'react-native';
import type { ParkResult } from '../../domain/parkSearch';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector, useIsLargeText } from '../../store/hooks';
import { selectDirection } from '../../store/locale.selectors';
import { getSideMargin, SCREEN_MARGIN } from '../../theme/layout';
import { ParkCard } from '../ParkCard/ParkCard';
import { CAROUSEL_GAP, styles, TRAILING_MARGIN } from './style';

/** The number of cards that are mounted on each side of the selected card. */
const MOUNTED_NEIGHBOR_COUNT = 2;

interface ParkCarouselProps {
    /** Constant for the life of the component: a different list needs a new `key`. */
    results: ParkResult[];
    selectedIndex: number;
    onSelectPark(parkId: string): void;
}

/**
 * Shows the selected park, and selects the park that the user scrolls to.
 *
 * Right-to-left scroll offsets differ between the platforms, and virtualized lists ignore the
 * `direction` style. The scroll view is therefore always left-to-right, with reversed content.
 */
export function ParkCarousel({
    results,
    selectedIndex,
    onSelectPark,
}: ParkCarouselProps): ReactNode {
    const { DirectionView } = useServices();
    const direction = useAppSelector(selectDirection);
    const isLargeText = useIsLargeText();
    const { width } = useWindowDimensions();
    const sideMargin = getSideMargin(width);
    const leadingMargin = sideMargin + SCREEN_MARGIN;
    const trailingMargin = sideMargin + TRAILING_MARGIN;
    const cardWidth = width - leadingMargin - trailingMargin;
    const pageWidth = cardWidth + CAROUSEL_GAP;

    /** Converts a result index to a page index, which counts from the left edge, and back. */
    const convertIndex = (index: number): number =>
        direction === 'rtl' ? results.length - 1 - index : index;
    const selectedOffset = convertIndex(selectedIndex) * pageWidth;

    const scrollRef = useRef<ScrollView>(null);
    const nearestOffsetRef = useRef(0);
    const [isMeasured, setIsMeasured] = useState(false);

    useEffect(() => {
        // A selection that came from scrolling must not interrupt the gesture.
        if (isMeasured && nearestOffsetRef.current !== selectedOffset) {
            nearestOffsetRef.current = selectedOffset;
            scrollRef.current?.scrollTo({ x: selectedOffset, animated: false });
        }
    }, [isMeasured, selectedOffset]);

    function selectNearestCard({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const pageIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
        const result = results[convertIndex(pageIndex)];
        if (result && nearestOffsetRef.current !== pageIndex * pageWidth) {
            nearestOffsetRef.current = pageIndex * pageWidth;
            onSelectPark(result.park.id);
        }
    }

    return (
        <DirectionView direction="ltr">
            <ScrollView
                ref={scrollRef}
                testID="parkCarousel"
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                snapToOffsets={results.map((_result, pageIndex) => pageIndex * pageWidth)}
                disableIntervalMomentum
                decelerationRate="fast"
                scrollEventThrottle={16}
                onScroll={selectNearestCard}
                onContentSizeChange={() => setIsMeasured(true)}
                contentContainerStyle={[
                    styles.content,
                    direction === 'rtl'
                        ? [
                              styles.reversed,
                              { paddingStart: trailingMargin, paddingEnd: leadingMargin },
                          ]
                        : { paddingStart: leadingMargin, paddingEnd: trailingMargin },
                ]}
            >
                {results.map(({ park, match }, index) => (
                    <DirectionView key={park.id} direction={direction} style={{ width: cardWidth }}>
                        {Math.abs(index - selectedIndex) <= MOUNTED_NEIGHBOR_COUNT && (
                            <ParkCard
                                park={park}
                                match={match}
                                layout={isLargeText ? 'wide' : 'horizontal'}
                                hasBestMonths
                            />
                        )}
                    </DirectionView>
                ))}
            </ScrollView>
        </DirectionView>
    );
}
