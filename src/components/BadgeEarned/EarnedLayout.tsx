import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { SCREEN_MARGIN } from '../../theme/layout';
import { Button } from '../Button/Button';
import { BadgeContours } from '../ParkBadge/BadgeContours';
import { Text } from '../Text/Text';
import { ProgressTicks } from './ProgressTicks';
import { CONTENT_PADDING, useStyles } from './style';
import { useEarnedBadgeSize } from './useEarnedBadgeSize';

interface EarnedLayoutProps {
    overline: string;
    title: ReactNode;
    subtitle?: string;
    newBadgeCount: number;
    secondaryAction: ReactNode;
}

/** The screen that follows a recorded visit. `children` are its badges. */
export function EarnedLayout({
    overline,
    title,
    subtitle,
    newBadgeCount,
    secondaryAction,
    children,
}: PropsWithChildren<EarnedLayoutProps>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useAppNavigation();
    const badgeSize = useEarnedBadgeSize();

    return (
        <View style={styles.screen}>
            <StatusBar style="light" />
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={[
                    styles.content,
                    { paddingTop: insets.top + CONTENT_PADDING },
                ]}
            >
                <View>
                    <BadgeContours badgeSize={badgeSize} color="brandHighlight" />
                    {children}
                </View>
                <View style={styles.text}>
                    <Text preset="overline" color="brandHighlight" align="center">
                        {overline}
                    </Text>
                    {title}
                    {subtitle ? (
                        <Text color="onBrandMuted" align="center">
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                <ProgressTicks newBadgeCount={newBadgeCount} />
            </ScrollView>
            <View
                style={[styles.actions, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}
            >
                <Button variant="highlight" label={t('common.done')} onPress={navigation.goBack} />
                {secondaryAction}
            </View>
        </View>
    );
}
