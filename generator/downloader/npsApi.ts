import * as v from 'valibot';

import { ContentError } from '../common/ContentError';
import { numericStringSchema } from '../schemas/primitives';
import { fetchJson, type RequestPolicy } from './fetchJson';

export interface NpsApiOptions extends RequestPolicy {
    apiUrl: string;
    apiKey: string;
}

const PAGE_SIZE = 50;

const pageSchema = v.object({ total: numericStringSchema, data: v.array(v.unknown()) });

/** Returns the unmodified records of every page of `endpoint` for `agencyCodes`. */
export async function fetchNpsRecords(
    endpoint: 'parks' | 'campgrounds',
    agencyCodes: string[],
    options: NpsApiOptions,
): Promise<unknown[]> {
    const records: unknown[] = [];
    let totalCount = Infinity;
    while (records.length < totalCount) {
        const query = new URLSearchParams({
            parkCode: agencyCodes.join(','),
            limit: String(PAGE_SIZE),
            start: String(records.length),
        });
        const url = new URL(`${options.apiUrl}/${endpoint}?${query}`);
        const page = await fetchJson(url, { 'X-Api-Key': options.apiKey }, pageSchema, options);
        if (page.data.length === 0) {
            throw new ContentError([
                `/${endpoint}: Empty page at start=${records.length} with total=${page.total}`,
            ]);
        }
        records.push(...page.data);
        totalCount = page.total;
    }
    return records;
}
