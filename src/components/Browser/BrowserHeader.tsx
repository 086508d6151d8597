import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDisplayHost } from '../../domain/links';
import { useAppNavigation } from '../../navigation/routes';
import { useSystemActions } from '../../providers/useSystemActions';
import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { LoadingBar } from '../LoadingBar/LoadingBar';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface BrowserHeaderProps {
    title: string;
    url: string;
    /** `null` when no page is loading. */
    progress: number | null;
    canGoBack: boolean;
    onGoBack(): void;
}

export function BrowserHeader({
    title,
    url,
    progress,
    canGoBack,
    onGoBack,
}: BrowserHeaderProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useAppNavigation();
    const { openUrl } = useSystemActions();
    const host = getDisplayHost(url);
    const loadingText = t('browser.loading', { host });

    return (
        <View style={[styles.header, { paddingTop: insets.top }]}>
            <View style={styles.headerRow}>
                <IconButton
                    icon="close"
                    tone="brand"
                    label={t('common.close')}
                    onPress={navigation.goBack}
                />
                <View style={styles.headerText}>
                    <Text role="heading" preset="headline" isBold numberOfLines={1}>
                        {title}
                    </Text>
                    <View style={styles.hostRow}>
                        <Icon name="lock-outline" size={13} color="textSecondary" />
                        {/* The end of a host identifies its owner, so the start is truncated. */}
                        <Text
                            preset="caption"
                            color="textSecondary"
                            numberOfLines={1}
                            ellipsizeMode="head"
                            style={styles.host}
                        >
                            {progress === null ? host : loadingText}
                        </Text>
                    </View>
                </View>
                {canGoBack && (
                    <IconButton
                        icon="arrow-left"
                        label={t('browser.previousPage')}
                        onPress={onGoBack}
                    />
                )}
                <IconButton
                    icon="open-in-new"
                    label={t('browser.openExternally')}
                    onPress={() => openUrl(url)}
                />
            </View>
            {progress !== null && <LoadingBar label={loadingText} progress={progress} />}
        </View>
    );
}
