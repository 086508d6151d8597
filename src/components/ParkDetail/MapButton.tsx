import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import { useFormatter, useIsLargeText } from '../../store/hooks';
import { IconButton } from '../Button/IconButton';
import { useOpenMap } from '../GoogleMap/useOpenMap';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function MapButton({ park }: { park: Park }): ReactNode {
    const { t, joinFacts } = useFormatter();
    const isLargeText = useIsLargeText();
    const styles = useStyles();
    const { isAvailable, openMap } = useOpenMap(park);

    if (isAvailable) {
        return (
            <IconButton
                icon="map-marker-outline"
                tone="brand"
                label={t('googleMap.open')}
                onPress={openMap}
            />
        );
    }
    // A disabled `Touchable` is translucent, which would make the reason illegible on the picture.
    return (
        <View
            accessible
            role="button"
            aria-disabled
            aria-label={joinFacts(t('googleMap.open'), t('browser.needsConnection'))}
            style={styles.unavailableMap}
        >
            <Icon name="map-marker-off-outline" color="onBrandMuted" />
            <View style={styles.shrink}>
                {!isLargeText && (
                    <Text preset="micro" color="onBrand">
                        {t('googleMap.open')}
                    </Text>
                )}
                <Text preset="micro" color="onBrandMuted">
                    {t('browser.needsConnection')}
                </Text>
            </View>
        </View>
    );
}
