import { ContentError } from '../common/ContentError';

// The two territories' parks are named after them, so their captions name the region instead.
const CAPTIONS: Record<string, string> = {
    AK: 'Alaska',
    AR: 'Arkansas',
    AS: 'South Pacific',
    AZ: 'Arizona',
    CA: 'California',
    CO: 'Colorado',
    FL: 'Florida',
    HI: 'Hawaii',
    IN: 'Indiana',
    KY: 'Kentucky',
    ME: 'Maine',
    MI: 'Michigan',
    MN: 'Minnesota',
    MO: 'Missouri',
    MT: 'Montana',
    ND: 'North Dakota',
    NM: 'New Mexico',
    NV: 'Nevada',
    OH: 'Ohio',
    OR: 'Oregon',
    SC: 'South Carolina',
    SD: 'South Dakota',
    TX: 'Texas',
    UT: 'Utah',
    VA: 'Virginia',
    VI: 'Caribbean',
    WA: 'Washington',
    WV: 'West Virginia',
    WY: 'Wyoming',
};

/** Returns the lower lettering of a badge: one state's name, or the codes of several states. */
export function getBadgeCaption(stateCodes: string[]): string {
    const joinedCodes = stateCodes.join(' · ');
    const caption = stateCodes.length > 1 ? joinedCodes : CAPTIONS[joinedCodes];
    if (caption === undefined) {
        throw new ContentError([`No badge caption is defined for state code "${joinedCodes}"`]);
    }
    return caption;
}
