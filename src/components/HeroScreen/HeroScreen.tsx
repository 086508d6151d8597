import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import {
    useDeferredValue,
    useImperativeHandle,
    useRef,
    useState,
    type PropsWithChildren,
    type ReactNode,
    type Ref,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/layout';
import { CompactHeader } from '../Screen/CompactHeader';
import { HEADER_HEIGHT } from '../Screen/style';
import { HeaderBackground } from './HeaderBackground';
import { Hero, type HeroProps } from './Hero';
import { useStyles } from './style';

export interface HeroScreenHandle {
    /** Scrolls until `contentOffset`, measured from the top of `children`, is below the tabs. */
    scrollToContent(contentOffset: number): void;
    /** Returns to the top of `children` if that has scrolled away; for a change of tab. */
    resetContentOffset(): void;
}

interface HeroScreenProps {
    hero: Omit<HeroProps, 'scrollOffset'>;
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
 * A detail screen whose park picture collapses into a compact header with pinned tabs. `tabs` and
 * `children` mount after the first frame.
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
    const isFocused = useIsFocused();
    const isAfterFirstFrame = useDeferredValue(true, false);
    const { height: windowHeight } = useWindowDimensions();
    const scrollRef = useAnimatedRef<Animated.ScrollView>();
    const scrollOffset = useScrollOffset(scrollRef);
    const [isCollapsed, setIsCollapsed] = useState(false);
    const [areTabsPinned, setAreTabsPinned] = useState(false);
    const [headerHeight, setHeaderHeight] = useState(insets.top + HEADER_HEIGHT);
    const tabsTop = useRef(Infinity);
    const collapseOffset = hero.height - insets.top - 2 * HEADER_HEIGHT;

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
            {isFocused && !isCollapsed && <StatusBar style="light" />}
            <View pointerEvents="box-none" style={styles.overlay}>
                <View
                    pointerEvents="box-none"
                    onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
                >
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
                onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
            >
                <View onLayout={({ nativeEvent }) => (tabsTop.current = nativeEvent.layout.height)}>
                    <Hero {...hero} scrollOffset={scrollOffset} />
                    <View style={[styles.column, styles.summary]}>{summary}</View>
                </View>
                <View aria-hidden={areTabsPinned}>{isAfterFirstFrame && tabs}</View>
                <View
                    style={[
                        styles.column,
                        {
                            minHeight: windowHeight - headerHeight - MIN_TOUCH_SIZE,
                            paddingBottom: insets.bottom + SCREEN_MARGIN,
                        },
                    ]}
                >
                    {isAfterFirstFrame && children}
                </View>
            </Animated.ScrollView>
        </View>
    );
}
