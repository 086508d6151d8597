import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseCsv } from 'csv-parse/sync';
import * as v from 'valibot';

import { ContentError } from './ContentError';

/** File contents keyed by relative path. */
export type FileMap = Record<string, string | Buffer>;

/** Validates `input`. Each problem names `sourceName` and the path of the invalid field. */
export function parseInput<Schema extends v.GenericSchema>(
    schema: Schema,
    input: unknown,
    sourceName: string,
): v.InferOutput<Schema> {
    const result = v.safeParse(schema, input);
    if (!result.success) {
        throw new ContentError(
            result.issues.map(
                (issue) => `${sourceName}: ${v.getDotPath(issue) ?? '(root)'}: ${issue.message}`,
            ),
        );
    }
    return result.output;
}

export function hasFile(directory: string, relativePath: string): boolean {
    return existsSync(path.resolve(directory, relativePath));
}

export function readText(directory: string, relativePath: string): string {
    if (!hasFile(directory, relativePath)) {
        throw new ContentError([`${relativePath}: file not found`]);
    }
    return readFileSync(path.resolve(directory, relativePath), 'utf8');
}

export function readJson<Schema extends v.GenericSchema>(
    directory: string,
    relativePath: string,
    schema: Schema,
): v.InferOutput<Schema> {
    const text = readText(directory, relativePath);
    const json = parseInput(v.pipe(v.string(), v.parseJson()), text, relativePath);
    return parseInput(schema, json, relativePath);
}

export function readCsv<Schema extends v.GenericSchema>(
    directory: string,
    relativePath: string,
    rowSchema: Schema,
): v.InferOutput<Schema>[] {
    const rows = parseCsv(readText(directory, relativePath), { columns: true });
    return parseInput(v.array(rowSchema), rows, relativePath);
}

export function formatJson(value: unknown): string {
    return `${JSON.stringify(value, null, 4)}\n`;
}

export function writeFiles(directory: string, files: FileMap): void {
    for (const [relativePath, contents] of Object.entries(files)) {
        const filePath = path.resolve(directory, relativePath);
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, contents);
    }
}

/** Returns the paths in `files` that are missing from `directory` or have other contents there. */
export function findStaleFiles(directory: string, files: Record<string, string>): string[] {
    return Object.keys(files).filter(
        (filePath) =>
            !hasFile(directory, filePath) || readText(directory, filePath) !== files[filePath],
    );
}
