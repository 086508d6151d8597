import type { ReactNode } from 'react';
import type { ConsentPolicy } from '../domain/adConsent';
import type { Ad } from '../domain/ads';

export interface AdSlot {
    /** When to ask. The user's answer is `Settings.adConsent`. */
    consent: ConsentPolicy;
    /**
     * Resolves to every available ad. It receives no user data: the app selects one on the device.
     * Rejects when the source is slow, unreachable or malformed, or refuses the request.
     */
    load(): Promise<Ad[]>;
    /** Returns the creative of `ad`, which fills its parent. */
    render(ad: Ad): ReactNode;
}
