import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { findAd, type Ad } from '../../domain/ads';
import { useAdConsent, useAdState } from '../../providers/AdProvider';
import { selectUpcomingParkIds } from '../../store/ads.selectors';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/locale.selectors';

/**
 * Returns the ad for a screen that shows `parkId`. The result changes only while the screen is not
 * focused, so a banner never appears, disappears or changes its link during a touch.
 */
export function useDisplayedAd(parkId: string | undefined): Ad | null {
    const { ads } = useAdState();
    const isPersonalized = useAdConsent() === 'granted';
    const isFocused = useIsFocused();
    const matchingAd = useAppSelector((state) => {
        const screenParkIds = parkId ? [parkId] : [];
        const tripParkIds = isPersonalized ? selectUpcomingParkIds(state) : [];
        return findAd(ads, [...screenParkIds, ...tripParkIds], selectLanguage(state));
    });

    const [displayedAd, setDisplayedAd] = useState(matchingAd);
    if (!isFocused && displayedAd !== matchingAd) {
        setDisplayedAd(matchingAd);
    }
    return displayedAd;
}
