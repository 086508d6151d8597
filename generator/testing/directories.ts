import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { mapValues } from '../common/collections';
import { formatJson, writeFiles } from '../common/files';

const temporaryDirectories: string[] = [];

afterEach(() => {
    for (const directory of temporaryDirectories.splice(0)) {
        rmSync(directory, { recursive: true });
    }
});

/** Creates an empty directory that is removed after the current test. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(path.join(tmpdir(), 'parkward-'));
    temporaryDirectories.push(directory);
    return directory;
}

export function writeJsonFiles(directory: string, valuesByPath: Record<string, unknown>): void {
    writeFiles(directory, mapValues(valuesByPath, formatJson));
}
