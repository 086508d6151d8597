import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { useShowToast } from '../../providers/ToastProvider';
import { SCREEN_MARGIN } from '../../theme/layout';
import { Button } from '../Button/Button';
import { ContourLines } from '../ContourLines/ContourLines';
import { Text } from '../Text/Text';
import { ProgressTicks } from './ProgressTicks';
import { useStyles } from './style';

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
    const showToast = useShowToast();

    // The toast of an earlier removal would cover the buttons.
    useEffect(() => showToast(null), [showToast]);

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <StatusBar style="light" />
            <ContourLines />
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                {children}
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
