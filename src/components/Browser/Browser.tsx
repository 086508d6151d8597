import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useBlockedLinkToast } from '../../providers/useBlockedLinkToast';
import type { WebViewHandle } from '../../services/webView.service';
import { useAppSelector } from '../../store/hooks';
import { NeedsConnection } from '../NeedsConnection/NeedsConnection';
import { BrowserHeader } from './BrowserHeader';
import { PageSkeleton } from './PageSkeleton';
import { useStyles } from './style';
import { TripBar } from './TripBar';
import { usePageLoad } from './usePageLoad';

export function Browser({ route: { params: page } }: ScreenProps<'Browser'>): ReactNode {
    const { t } = useTranslation();
    const { WebView } = useServices();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const showBlockedLinkToast = useBlockedLinkToast();
    const trip = useAppSelector((state) => (page.tripId ? state.trips[page.tripId] : undefined));
    const webViewRef = useRef<WebViewHandle>(null);
    const load = usePageLoad(page.url);
    const hasFailed = load.status === 'failed';
    const canGoBack = load.location.canGoBack && !hasFailed;

    useEffect(() => {
        if (isFocused && canGoBack) {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                webViewRef.current?.goBack();
                return true;
            });
            return () => subscription.remove();
        }
    }, [canGoBack, isFocused]);

    function reportBlockedUrl(): void {
        if (load.status === 'loading') {
            load.markFailed();
        } else {
            showBlockedLinkToast();
        }
    }

    return (
        <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
            <BrowserHeader
                title={page.title}
                url={load.location.url}
                progress={hasFailed || load.progress === 1 ? null : load.progress}
                canGoBack={canGoBack}
                onGoBack={() => webViewRef.current?.goBack()}
            />
            {hasFailed ? (
                <ScrollView contentContainerStyle={styles.failure}>
                    <NeedsConnection
                        page={page}
                        message={t('browser.failedMessage')}
                        onRetry={load.retryLoad}
                    />
                </ScrollView>
            ) : (
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    <WebView
                        ref={webViewRef}
                        url={page.url}
                        onProgress={load.setProgress}
                        onNavigate={load.setLocation}
                        onFail={load.markFailed}
                        onBlockUrl={reportBlockedUrl}
                    />
                    {load.status === 'loading' && <PageSkeleton />}
                </KeyboardAvoidingView>
            )}
            {trip && <TripBar trip={trip} page={page} />}
        </View>
    );
}
