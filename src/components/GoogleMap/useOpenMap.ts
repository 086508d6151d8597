import { MS_PER_MINUTE } from '../../domain/dates';
import { getGoogleMapsUrl } from '../../domain/links';
import type { Park } from '../../domain/park';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';

/** No event reports that tiles are reachable again, so a failure expires. */
const FAILURE_EXPIRY_MS = MS_PER_MINUTE;

interface MapAction {
    /** Is `false` offline and shortly after a tile failure. */
    isAvailable: boolean;
    openMap(): void;
}

export function useOpenMap(park: Park): MapAction {
    const { MapView } = useServices();
    const { openUrl } = useSystemActions();
    const navigation = useAppNavigation();
    return {
        isAvailable: useAppSelector(selectIsMapAvailable),
        openMap() {
            if (MapView) {
                navigation.navigate('GoogleMap', { parkId: park.id });
            } else {
                openUrl(getGoogleMapsUrl(park));
            }
        },
    };
}

function selectIsMapAvailable({ environment }: RootState): boolean {
    const { isOnline, mapFailureTimeMs, nowMs } = environment;
    return isOnline && (mapFailureTimeMs === null || nowMs - mapFailureTimeMs >= FAILURE_EXPIRY_MS);
}
