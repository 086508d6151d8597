import * as v from 'valibot';
import { BackupError, FIELD_ERROR_CODES } from './backupError';
import { assertKnownParks, assertKnownTrips, assertUniqueIds } from './backupIntegrity';
import type { UserData } from './changeSet';
import type { Instant } from './dates';
import { instantSchema } from './fieldSchemas';
import { packingItemSchema } from './packingItem';
import { planItemSchema } from './planItem';
import { reservationSchema } from './reservation';
import { tripSchema } from './trip';
import { visitSchema } from './visit';

export const MAX_BACKUP_MB = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

const BACKUP_FORMAT = 'parkward-backup';
const BACKUP_VERSION = 1;
/** The format uses 4 levels. The rest is a margin for unknown fields. */
const MAX_NESTING_DEPTH = 32;

/** The fields that every version of the format has. */
const headerSchema = v.object({
    format: v.literal(BACKUP_FORMAT),
    version: v.optional(v.unknown()),
});

const backupVisitSchema = v.pipe(
    v.object({ ...visitSchema.entries, updatedAt: v.nullish(instantSchema) }),
    v.transform((visit) => ({ ...visit, updatedAt: visit.updatedAt ?? visit.createdAt })),
);

const backupSchema = v.object({
    format: v.literal(BACKUP_FORMAT),
    version: v.literal(BACKUP_VERSION),
    exportedAt: v.nullish(instantSchema, null),
    trips: v.nullish(v.array(tripSchema), () => []),
    reservations: v.nullish(v.array(reservationSchema), () => []),
    visits: v.nullish(v.array(backupVisitSchema), () => []),
    planItems: v.nullish(v.array(planItemSchema), () => []),
    packingItems: v.nullish(v.array(packingItemSchema), () => []),
});
type Backup = v.InferOutput<typeof backupSchema>;

/** Returns the validated backup without unknown fields, or throws a `BackupError`. */
export function parseBackup(text: string, parkIds: Iterable<string>): Backup {
    assertBackupSize(new TextEncoder().encode(text).length);
    const json = parseJson(text);
    if (exceedsDepth(json, MAX_NESTING_DEPTH)) {
        throw new BackupError('tooDeep', `the nesting depth exceeds ${MAX_NESTING_DEPTH}`);
    }
    assertSupportedHeader(json);
    const backup = parseFields(json);
    assertUniqueIds(backup);
    assertKnownParks(backup, new Set(parkIds));
    assertKnownTrips(backup);
    return backup;
}

/** Throws a `BackupError` instead of returning text that `parseBackup` would reject. */
export function serializeBackup(
    userData: UserData,
    exportedAt: Instant,
    parkIds: Iterable<string>,
): string {
    const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...userData };
    const text = JSON.stringify(backup, null, 2);
    parseBackup(text, parkIds);
    return text;
}

export function assertBackupSize(sizeBytes: number): void {
    if (sizeBytes > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_BACKUP_BYTES}`);
    }
}

export function decodeBackup(bytes: Uint8Array): string {
    try {
        // Without `fatal`, each non-ASCII letter of another encoding would be imported as U+FFFD.
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (error) {
        throw new BackupError('invalidEncoding', String(error));
    }
}

function parseJson(text: string): unknown {
    // `trim` also removes a byte order mark.
    const trimmedText = text.trim();
    if (trimmedText === '') {
        throw new BackupError('empty', 'text is blank');
    }
    try {
        return JSON.parse(trimmedText);
    } catch {
        const isCorruptBackup = trimmedText.startsWith('{') || text.includes(BACKUP_FORMAT);
        // The parser's own message can quote the user's text, so it is not passed on to the log.
        throw new BackupError(isCorruptBackup ? 'invalidJson' : 'otherFormat', 'text is not JSON');
    }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
    if (typeof value !== 'object' || value === null) {
        return false;
    }
    return (
        maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1))
    );
}

function assertSupportedHeader(json: unknown): void {
    if (!v.is(headerSchema, json)) {
        throw new BackupError('otherFormat', `format is not "${BACKUP_FORMAT}"`);
    }
    if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
        throw new BackupError('newerVersion', `version ${json.version} exceeds ${BACKUP_VERSION}`);
    }
}

function parseFields(json: unknown): Backup {
    const result = v.safeParse(backupSchema, json, { abortEarly: true });
    if (result.success) {
        return result.output;
    }
    const [issue] = result.issues;
    const code = FIELD_ERROR_CODES.find((fieldCode) => fieldCode === issue.message);
    // A path starts with the array and the record in it, as in `trips.0.endDate`.
    const record = issue.path?.[1]?.value;
    throw new BackupError(code ?? 'invalidField', `${v.getDotPath(issue)} is invalid`, record);
}
