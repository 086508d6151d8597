import type { PackingEntry } from '../domain/packingList';
import type { SuggestionReason } from '../domain/packingSuggestions';
import { formatItemName } from './dayText';
import type { Formatter } from './formatter';

export function formatEntryName(entry: PackingEntry, formatter: Formatter): string {
    return entry.gearId
        ? formatter.t(`packing.gear.${entry.gearId}`)
        : formatItemName(entry, formatter);
}

/** Returns `null` for a `reason` that would only repeat the title of its category. */
export function formatReason(reason: SuggestionReason, { t }: Formatter): string | null {
    switch (reason.kind) {
        case 'every_trip':
        case 'campsite':
            return null;
        case 'hike':
            return reason.hikeName;
        case 'activity':
            return t(`parkFilters.activities.${reason.activity}`);
        default:
            return t(`packing.reasons.${reason.kind}`);
    }
}
