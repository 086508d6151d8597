import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import { IconButton } from '../Button/IconButton';
import { useOpenMap } from '../GoogleMap/useOpenMap';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function MapButton({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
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
        <View accessible role="button" aria-disabled style={styles.unavailableMap}>
            <Icon name="map-marker-off-outline" color="onBrandMuted" />
            <View style={styles.shrink}>
                <Text preset="micro" color="onBrand">
                    {t('googleMap.open')}
                </Text>
                <Text preset="micro" color="onBrandMuted">
                    {t('browser.needsConnection')}
                </Text>
            </View>
        </View>
    );
}
