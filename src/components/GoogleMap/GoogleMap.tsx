import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPark } from '../../catalog/parks';
import { getGoogleMapsUrl } from '../../domain/links';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useFormatter } from '../../store/hooks';
import { useAppTheme } from '../../theme/theme';
import { IconButton } from '../Button/IconButton';
import { ContourLines } from '../ContourLines/ContourLines';
import { LoadingBar } from '../LoadingBar/LoadingBar';
import { Pill } from '../Pill/Pill';
import { CompactHeader } from '../Screen/CompactHeader';
import { HEADER_HEIGHT } from '../Screen/style';
import { MapFailure } from './MapFailure';
import { useStyles } from './style';
import { useTileLoad } from './useTileLoad';

/** Open it with `useOpenMap`, which handles a build without a Google Maps key. */
export function GoogleMap({ route }: ScreenProps<'GoogleMap'>): ReactNode {
    const { t, formatStates } = useFormatter();
    const { MapView } = useServices();
    const { openUrl } = useSystemActions();
    const { colors, dark: isDark } = useAppTheme();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { status, markLoaded, retryLoad } = useTileLoad();
    const park = getPark(route.params.parkId);

    if (!MapView) {
        throw new Error('The GoogleMap route was opened, but services.MapView is null');
    }

    const header = (
        <CompactHeader
            title={park.name}
            subtitle={formatStates(park.states)}
            action={
                <IconButton
                    icon="open-in-new"
                    tone="brand"
                    label={t('googleMap.openExternally')}
                    onPress={() => openUrl(getGoogleMapsUrl(park))}
                />
            }
        />
    );

    if (status === 'failed') {
        return (
            <View style={styles.screen}>
                {header}
                <MapFailure onRetry={retryLoad} />
            </View>
        );
    }
    return (
        <View style={styles.screen}>
            {/* Panning postpones the load event, which would end in a false timeout. */}
            <View
                pointerEvents={status === 'loaded' ? 'auto' : 'none'}
                style={StyleSheet.absoluteFill}
            >
                <MapView
                    lat={park.lat}
                    lon={park.lon}
                    markerTitle={park.name}
                    markerColor={colors.attentionFill}
                    isDark={isDark}
                    insets={{ top: insets.top + HEADER_HEIGHT, bottom: insets.bottom }}
                    onTilesLoad={markLoaded}
                />
            </View>
            {status === 'loading' && (
                <View aria-hidden style={styles.placeholder}>
                    <ContourLines color="positiveText" />
                    <Pill tone="surface" icon="map-marker-outline" label={t('googleMap.loading')} />
                </View>
            )}
            <BlurView intensity={100} tint={isDark ? 'dark' : 'light'}>
                <View style={styles.headerTint} />
                {header}
                {status === 'loading' && <LoadingBar label={t('googleMap.loading')} />}
            </BlurView>
        </View>
    );
}
