import { formatJson, writeFiles } from '../common/files';
import { SNAPSHOT_PATHS } from '../common/paths';
import type { RegistryEntry } from '../schemas/official';
import { fetchNpsRecords, type NpsApiOptions } from './npsApi';
import { fetchVisitationFiles, type VisitationApiOptions } from './visitationApi';

export type DownloadOptions = NpsApiOptions & VisitationApiOptions;

/** Formats `records` as a single page of an NPS Data API response. */
function formatEnvelope(records: unknown[]): string {
    const total = String(records.length);
    return formatJson({ total, limit: total, start: '0', data: records });
}

/**
 * Downloads the snapshots of the parks in `registry`. Requests are sequential, and nothing is
 * written to `outputDirectory` unless all of them succeed.
 */
export async function downloadSnapshots(
    registry: Record<string, Pick<RegistryEntry, 'agencyCode'>>,
    outputDirectory: string,
    options: DownloadOptions,
): Promise<void> {
    const agencyCodes = [...new Set(Object.values(registry).map((entry) => entry.agencyCode))];
    const parks = await fetchNpsRecords('parks', agencyCodes, options);
    const campgrounds = await fetchNpsRecords('campgrounds', agencyCodes, options);
    const visitationFiles = await fetchVisitationFiles(Object.keys(registry), options);
    writeFiles(outputDirectory, {
        [SNAPSHOT_PATHS.parks]: formatEnvelope(parks),
        [SNAPSHOT_PATHS.campgrounds]: formatEnvelope(campgrounds),
        ...visitationFiles,
    });
}
