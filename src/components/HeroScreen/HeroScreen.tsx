import {
    useImperativeHandle,
    useRef,
    useState,
    type PropsWithChildren,
    type ReactNode,
    type Ref,
} from 'react';
import { Animated, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/layout';
import { Deferred } from '../Deferred/Deferred';
import { CompactHeader } from '../Screen/CompactHeader';
import { HEADER_HEIGHT } from '../Screen/style';
import { useTextStyle } from '../Text/useTextStyle';
import { HeaderBackground } from './HeaderBackground';
import { Hero, type HeroProps } from './Hero';
import { HeroStatusBar } from './HeroStatusBar';
import { useStyles } from './style';
import { useScrollOffset } from './useScrollOffset';

export interface HeroScreenHandle {
    /** Scrolls until `contentOffset`, measured from the top of `children`, is below the tabs. */
    scrollToContent(contentOffset: number): void;
    /** Returns to the top of `children` if that has scrolled away; for a change of tab. */
    resetContentOffset(): void;
}

interface HeroScreenProps {
    hero: Omit<HeroProps, 'scrollOffset' | 'collapseOffset'>;
    /** Shown in the header once the hero has scrolled away. */
    title: string;
    subtitle: string;
    renderAction(isCollapsed: boolean): ReactNode;
    /** The content between the hero and the tabs. */
    summary: ReactNode;
    /** Pinned below the header once they reach it. */
    tabs: ReactNode;
    /** Reports the offset into `children` that is below the pinned tabs; negative above them. */
    onContentScroll?(contentOffset: number): void;
    ref?: Ref<HeroScreenHandle>;
}

/**
 * A detail screen whose park picture collapses into a compact header with pinned tabs. It mounts
 * in three commits: `hero`, then `summary` and `tabs`, then `children`.
 */
export function HeroScreen({
    hero,
    title,
    subtitle,
    renderAction,
    summary,
    tabs,
    onContentScroll,
    ref,
    children,
}: PropsWithChildren<HeroScreenProps>): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width: windowWidth, height: windowHeight } = useWindowDimensions();
    const scrollRef = useRef<ScrollView>(null);
    const [isCollapsed, setIsCollapsed] = useState(false);
    const [areTabsPinned, setAreTabsPinned] = useState(false);
    const headerHeight = useCollapsedHeaderHeight();
    const tabsTop = useRef(Infinity);
    // In a wide window, a hero of `hero.height` would crop its subject.
    const heroHeight = Math.max(hero.height, Math.min(windowWidth * 0.6, windowHeight / 2));
    const collapseOffset = heroHeight - insets.top - 2 * HEADER_HEIGHT;

    const { scrollOffset, onScroll } = useScrollOffset(trackScroll);

    useImperativeHandle(ref, () => ({
        scrollToContent(contentOffset) {
            scrollRef.current?.scrollTo({ y: tabsTop.current - headerHeight + contentOffset });
        },
        resetContentOffset() {
            if (areTabsPinned) {
                scrollRef.current?.scrollTo({ y: tabsTop.current - headerHeight, animated: false });
            }
        },
    }));

    function trackScroll(offset: number): void {
        const contentOffset = Math.round(offset + headerHeight - tabsTop.current);
        setIsCollapsed(offset >= collapseOffset);
        setAreTabsPinned(contentOffset >= 0);
        onContentScroll?.(contentOffset);
    }

    return (
        <View style={styles.screen}>
            {!isCollapsed && <HeroStatusBar />}
            <View pointerEvents="box-none" style={styles.overlay}>
                <View pointerEvents="box-none">
                    <HeaderBackground scrollOffset={scrollOffset} opaqueOffset={collapseOffset} />
                    <CompactHeader
                        {...(isCollapsed && { title, subtitle })}
                        action={renderAction(isCollapsed)}
                    />
                </View>
                {areTabsPinned && tabs}
            </View>
            <Animated.ScrollView
                ref={scrollRef}
                scrollEventThrottle={16}
                bounces={false}
                onScroll={onScroll}
            >
                <View onLayout={({ nativeEvent }) => (tabsTop.current = nativeEvent.layout.height)}>
                    <Hero
                        {...hero}
                        height={heroHeight}
                        scrollOffset={scrollOffset}
                        collapseOffset={collapseOffset}
                    />
                    <View style={[styles.column, styles.summary]}>
                        <Deferred>{summary}</Deferred>
                    </View>
                </View>
                <Deferred>
                    <View aria-hidden={areTabsPinned}>{tabs}</View>
                    <View
                        style={[
                            styles.column,
                            {
                                minHeight: windowHeight - headerHeight - MIN_TOUCH_SIZE,
                                paddingBottom: insets.bottom + SCREEN_MARGIN,
                            },
                        ]}
                    >
                        <Deferred>{children}</Deferred>
                    </View>
                </Deferred>
            </Animated.ScrollView>
        </View>
    );
}

/** It is computed, not measured, because a scroll target needs it before the header collapses. */
function useCollapsedHeaderHeight(): number {
    const { lineHeight: titleHeight = 0 } = useTextStyle('headline');
    const { lineHeight: subtitleHeight = 0 } = useTextStyle('caption');
    return useSafeAreaInsets().top + Math.max(HEADER_HEIGHT, titleHeight + subtitleHeight);
}
