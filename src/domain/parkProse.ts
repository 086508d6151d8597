import type { BookingRule } from './bookingRule';
import type { Park, ParkReservation } from './park';

/** Returns the replacement for `englishText`. A `textId` looks like `yose.practicalTips.0`. */
export type ProseTransform = (textId: string, englishText: string) => string;

/**
 * Returns a copy of `park` with `transform` applied to each translatable text. This function is
 * the only list of those fields. Proper names are not among them.
 */
export function mapParkProse(park: Park, transform: ProseTransform): Park {
    const { id } = park;
    return {
        ...mapFields(
            park,
            id,
            ['summary', 'bestMonthsReason', 'feeNote', 'gettingThere'],
            transform,
        ),
        reservation: mapReservationProse(park.reservation, `${id}.reservation`, transform),
        hikes: park.hikes.map((hike) =>
            mapFields(hike, `${id}.hikes.${hike.id}`, ['summary'], transform),
        ),
        drives: park.drives.map((drive) =>
            mapFields(
                drive,
                `${id}.drives.${drive.id}`,
                ['summary', 'season', 'vehicleLimits'],
                transform,
            ),
        ),
        campgrounds: park.campgrounds.map((campground) =>
            mapFields(
                campground,
                `${id}.campgrounds.${campground.id}`,
                ['season', 'note'],
                transform,
            ),
        ),
        picture: mapFields(park.picture, `${id}.picture`, ['altText'], transform),
        emptySections: mapFields(
            park.emptySections,
            `${id}.emptySections`,
            ['hikes', 'drives', 'campgrounds'],
            transform,
        ),
        familyActivities: park.familyActivities.map((text, index) =>
            transform(`${id}.familyActivities.${index}`, text),
        ),
        practicalTips: park.practicalTips.map((text, index) =>
            transform(`${id}.practicalTips.${index}`, text),
        ),
    };
}

/** The counterpart of `mapParkProse` for a booking rule. Its name is the booking site's own. */
export function mapBookingRuleProse(rule: BookingRule, transform: ProseTransform): BookingRule {
    const idPrefix = `${rule.parkId}.bookingRules.${rule.id}`;
    return {
        ...mapFields(rule, idPrefix, ['note'], transform),
        releases: rule.releases.map((release) =>
            mapFields(release, `${idPrefix}.${release.id}`, ['note', 'results'], transform),
        ),
    };
}

function mapReservationProse(
    reservation: ParkReservation,
    idPrefix: string,
    transform: ProseTransform,
): ParkReservation {
    return {
        ...mapFields(reservation, idPrefix, ['details'], transform),
        // An `area` or a permit's `name` is often a description, such as "Cave tours".
        rules: reservation.rules.map((rule, index) =>
            mapFields(rule, `${idPrefix}.rules.${index}`, ['area', 'note'], transform),
        ),
        otherPermits: reservation.otherPermits.map((permit, index) =>
            mapFields(permit, `${idPrefix}.otherPermits.${index}`, ['name', 'summary'], transform),
        ),
        outlook: mapFields(reservation.outlook, `${idPrefix}.outlook`, ['summary'], transform),
    };
}

/** Returns a copy of `source` with `transform` applied to those of `fields` that are present. */
function mapFields<Source extends object>(
    source: Source,
    idPrefix: string,
    fields: (keyof Source & string)[],
    transform: ProseTransform,
): Source {
    const texts: Record<string, string> = {};
    for (const field of fields) {
        const englishText = source[field];
        if (typeof englishText === 'string') {
            texts[field] = transform(`${idPrefix}.${field}`, englishText);
        }
    }
    return { ...source, ...texts };
}
