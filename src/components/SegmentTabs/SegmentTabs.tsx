import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface SegmentTabsProps<Value extends string> {
    tabs: { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

/** Underline tabs. They scroll when they do not fit, and keep the selected tab in view. */
export function SegmentTabs<Value extends string>({
    tabs,
    value,
    onChange,
}: SegmentTabsProps<Value>): ReactNode {
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const scrollRef = useRef<ScrollView>(null);
    const tabCenters = useRef(new Map<Value, number>());

    useEffect(() => {
        const center = tabCenters.current.get(value);
        if (center !== undefined) {
            scrollRef.current?.scrollTo({ x: Math.max(0, center - width / 2) });
        }
    }, [value, width]);

    return (
        <View style={styles.bar}>
            <ScrollView
                ref={scrollRef}
                role="tablist"
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scrollView}
                contentContainerStyle={styles.tabs}
            >
                {tabs.map((tab) => {
                    const isSelected = tab.value === value;
                    return (
                        <Touchable
                            key={tab.value}
                            role="tab"
                            aria-selected={isSelected}
                            haptic="selection"
                            onPress={() => onChange(tab.value)}
                            onLayout={({ nativeEvent: { layout } }) =>
                                tabCenters.current.set(tab.value, layout.x + layout.width / 2)
                            }
                            style={styles.tab}
                        >
                            <Text
                                preset="label"
                                color={isSelected ? 'textPrimary' : 'textSecondary'}
                                isBold={isSelected}
                            >
                                {tab.label}
                            </Text>
                            {isSelected && (
                                <Animated.View
                                    entering={FadeIn.duration(180)}
                                    style={styles.underline}
                                />
                            )}
                        </Touchable>
                    );
                })}
            </ScrollView>
        </View>
    );
}
