import * as v from 'valibot';
import { httpsUrlSchema } from './fieldSchemas';
import type { Language } from './language';

const MAX_ADVERTISER_LENGTH = 40;
const MAX_ALT_TEXT_LENGTH = 200;
const MAX_IMAGE_LENGTH = 100_000;

const adSchema = v.object({
    advertiser: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_ADVERTISER_LENGTH)),
    altText: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_ALT_TEXT_LENGTH)),
    /** A data URI, because a request for the image would reveal the selected ad to its server. */
    image: v.pipe(
        v.string(),
        v.maxLength(MAX_IMAGE_LENGTH),
        v.regex(/^data:image\/(png|jpeg|webp);base64,[A-Za-z0-9+/]+={0,2}$/),
    ),
    url: httpsUrlSchema,
    /** Empty for an ad that is not targeted. */
    parkIds: v.nullish(v.array(v.string()), () => []),
    /** Empty for an ad that is shown in every language. */
    languages: v.nullish(v.array(v.string()), () => []),
});
export type Ad = v.InferOutput<typeof adSchema>;

const adFeedSchema = v.object({ version: v.literal(1), ads: v.array(adSchema) });

/** Throws unless every ad of `json` is valid. */
export function parseAdFeed(json: unknown): Ad[] {
    return v.parse(adFeedSchema, json, { abortEarly: true }).ads;
}

/** Returns the first ad for `parkIds`, which are in priority order, or else an untargeted ad. */
export function findAd(ads: Ad[], parkIds: string[], language: Language): Ad | null {
    const candidates = ads.filter(
        ({ languages }) => languages.length === 0 || languages.includes(language),
    );
    for (const parkId of parkIds) {
        const targetedAd = candidates.find((ad) => ad.parkIds.includes(parkId));
        if (targetedAd) {
            return targetedAd;
        }
    }
    return candidates.find((ad) => ad.parkIds.length === 0) ?? null;
}
