import {
    createContext,
    use,
    useEffect,
    useMemo,
    useState,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { resolveAdConsent } from '../domain/adConsent';
import type { Ad } from '../domain/ads';
import { MS_PER_DAY } from '../domain/dates';
import type { AdConsent } from '../domain/settings';
import { useAppSelector } from '../store/hooks';
import { selectNowMs } from '../store/locale.selectors';
import { useServices } from './ServicesProvider';

interface AdState {
    /** Empty while the device is offline, and until a load has succeeded. */
    ads: Ad[];
    /** The consent sheet appears at most once per launch. */
    hasClosedConsentSheet: boolean;
    closeConsentSheet(): void;
}

const NO_ADS: Ad[] = [];
const AdContext = createContext<AdState | null>(null);

/** Loads the ads at launch, once a day and when the connection returns. */
export function AdProvider({ children }: PropsWithChildren): ReactNode {
    const { adSlot, logError } = useServices();
    const isOnline = useAppSelector((state) => state.environment.isOnline);
    const utcDayIndex = useAppSelector((state) => Math.floor(selectNowMs(state) / MS_PER_DAY));
    const [loadedAds, setLoadedAds] = useState(NO_ADS);
    const [hasClosedConsentSheet, setHasClosedConsentSheet] = useState(false);

    useEffect(() => {
        if (isOnline) {
            adSlot.load().then(setLoadedAds, (error: unknown) => {
                logError(error);
                setLoadedAds(NO_ADS);
            });
        }
    }, [adSlot, isOnline, logError, utcDayIndex]);

    const ads = isOnline ? loadedAds : NO_ADS;
    const adState = useMemo(
        () => ({
            ads,
            hasClosedConsentSheet,
            closeConsentSheet: () => setHasClosedConsentSheet(true),
        }),
        [ads, hasClosedConsentSheet],
    );
    return <AdContext value={adState}>{children}</AdContext>;
}

export function useAdState(): AdState {
    const adState = use(AdContext);
    if (!adState) {
        throw new Error('useAdState was called outside AdProvider');
    }
    return adState;
}

/** Returns the consent in effect. Only `granted` allows a personalized ad. */
export function useAdConsent(): AdConsent {
    const { adSlot } = useServices();
    return useAppSelector(({ settings, environment }) =>
        resolveAdConsent(settings.adConsent, adSlot.consent, environment.regionCode),
    );
}
