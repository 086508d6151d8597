import { getLocalizedPark } from '../../catalog/prose';
import type { Park } from '../../domain/park';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';

/** Returns the park with its prose in the app's language, or in English where there is none. */
export function useLocalizedPark(parkId: string): Park {
    return getLocalizedPark(parkId, useTextEnvironment().language);
}
