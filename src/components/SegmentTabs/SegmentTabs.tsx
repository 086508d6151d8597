import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { HorizontalList } from '../HorizontalList/HorizontalList';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';
import { TAB_LIST_ROLE } from './tabListRole';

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
    return (
        <View style={styles.bar}>
            <HorizontalList
                accessibilityRole={TAB_LIST_ROLE}
                visibleIndex={tabs.findIndex((tab) => tab.value === value)}
                shouldFillWidth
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
            </HorizontalList>
        </View>
    );
}
