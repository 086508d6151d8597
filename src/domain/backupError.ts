/** The error codes of the record schemas that have their own message for the user. */
export const FIELD_ERROR_CODES = [
    'invalidDate',
    'unknownTimeZone',
    'endBeforeStart',
    'tripTooLong',
    'tooLong',
] as const;

export type BackupErrorCode =
    | (typeof FIELD_ERROR_CODES)[number]
    | 'empty'
    | 'tooLarge'
    | 'invalidEncoding'
    | 'invalidJson'
    | 'otherFormat'
    | 'newerVersion'
    | 'tooDeep'
    | 'invalidField'
    | 'unknownPark'
    | 'missingTrip'
    | 'duplicateId';

const MAX_RECORD_NAME_LENGTH = 60;

export class BackupError extends Error {
    readonly code: BackupErrorCode;
    /** Text by which the user can find the invalid record in the file. */
    readonly recordName: string | null;

    constructor(code: BackupErrorCode, message: string, record?: unknown) {
        super(`Invalid backup (${code}): ${message}`);
        this.code = code;
        this.recordName = getRecordName(record);
    }
}

/** `record` has not been validated, so it can be any JSON value. */
function getRecordName(record: unknown): string | null {
    const { title, name, parkId } = (record ?? {}) as Record<string, unknown>;
    const recordName = title || name || parkId;
    return typeof recordName === 'string'
        ? recordName.slice(0, MAX_RECORD_NAME_LENGTH).replace(/\s+/g, ' ').trim()
        : null;
}
