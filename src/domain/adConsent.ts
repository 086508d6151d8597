import type { AdConsent } from './settings';

/**
 * `regional`: personalization is opt-in where the law requires consent, and opt-out elsewhere.
 * `not_applicable`: the slot has no ad source, so the app never asks.
 */
export type ConsentPolicy = 'regional' | 'not_applicable';

const OPT_IN_REGION_CODES = [
    // The European Union.
    'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK',
    // The rest of the European Economic Area, the United Kingdom and Switzerland.
    'IS LI NO GB CH',
    // Territories that have their own code and apply the same or an equivalent law.
    'AX BL EA FO GF GG GI GL GP IC IM JE MF MQ NC PF PM RE SJ WF YT',
].flatMap((codes) => codes.split(' '));

/** Applies the default to a `storedConsent` of `unknown`. The result `unknown` means "ask". */
export function resolveAdConsent(
    storedConsent: AdConsent,
    policy: ConsentPolicy,
    regionCode: string | null,
): AdConsent {
    if (storedConsent !== 'unknown') {
        return storedConsent;
    }
    if (policy === 'not_applicable') {
        return 'denied';
    }
    const isOptOut = isCountryCode(regionCode) && !OPT_IN_REGION_CODES.includes(regionCode);
    return isOptOut ? 'granted' : 'unknown';
}

/** A device can also report a group of countries, such as `150` or `EU`, or `ZZ` for unknown. */
function isCountryCode(regionCode: string | null): regionCode is string {
    return /^[A-Z]{2}$/.test(regionCode ?? '') && regionCode !== 'EU' && regionCode !== 'ZZ';
}
