import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { HeroScreenHandle } from '../HeroScreen/HeroScreen';
import {
    getSectionAtOffset,
    getSectionOffset,
    GUIDE_SECTIONS,
    type GuideSection,
    type SectionHeights,
} from './guideSections';

/** A section becomes current when its top is within this distance below the tabs. */
const ACTIVATION_DISTANCE = 96;
/** A pressed tab stays selected for this long, so the sections that scroll past do not flash. */
const SCROLL_DURATION_MS = 700;

interface SectionTabs {
    currentSection: GuideSection;
    scrollToSection(section: GuideSection): void;
    trackScroll(contentOffset: number): void;
    setSectionHeight(section: GuideSection, height: number): void;
}

/** Keeps the selected tab and the scroll offset of `screenRef` consistent with each other. */
export function useSectionTabs(screenRef: RefObject<HeroScreenHandle | null>): SectionTabs {
    const heights = useRef<SectionHeights>({});
    const [visibleSection, setVisibleSection] = useState<GuideSection>(GUIDE_SECTIONS[0]);
    const [targetSection, setTargetSection] = useState<GuideSection | null>(null);

    useEffect(() => {
        if (targetSection) {
            const timer = setTimeout(() => setTargetSection(null), SCROLL_DURATION_MS);
            return () => clearTimeout(timer);
        }
    }, [targetSection]);

    const setSectionHeight = useCallback((section: GuideSection, height: number) => {
        heights.current[section] = height;
    }, []);

    return {
        currentSection: targetSection ?? visibleSection,
        scrollToSection(section) {
            setTargetSection(section);
            screenRef.current?.scrollToContent(getSectionOffset(heights.current, section));
        },
        trackScroll(contentOffset) {
            setVisibleSection(
                getSectionAtOffset(heights.current, contentOffset + ACTIVATION_DISTANCE),
            );
        },
        setSectionHeight,
    };
}
