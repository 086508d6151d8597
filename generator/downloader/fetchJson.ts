import { setTimeout as sleep } from 'node:timers/promises';

import * as v from 'valibot';

import { ContentError } from '../common/ContentError';
import { parseInput } from '../common/files';

export interface RequestPolicy {
    timeoutMs: number;
    /** One delay per retry of a server error, a network error or a timeout. */
    retryDelaysMs: number[];
}

/** `status` is `null` when no response arrived; `body` is then the error's description. */
interface RequestResult {
    status: number | null;
    body: string;
}

const jsonTextSchema = v.pipe(v.string(), v.parseJson());

/** The error format of api.data.gov, the gateway of the NPS Data API. */
const gatewayErrorSchema = v.pipe(
    jsonTextSchema,
    v.object({ error: v.object({ code: v.string() }) }),
);

async function sendRequest(
    url: URL,
    headers: Record<string, string>,
    timeoutMs: number,
): Promise<RequestResult> {
    try {
        const response = await fetch(url, {
            // Without this header, the statistics service responds with XML.
            headers: { Accept: 'application/json', ...headers },
            signal: AbortSignal.timeout(timeoutMs),
        });
        return { status: response.status, body: await response.text() };
    } catch (error) {
        return { status: null, body: String(error) };
    }
}

function isRetryable({ status }: RequestResult): boolean {
    return status === null || status >= 500;
}

function describeFailure({ status, body }: RequestResult): string {
    if (status === null) {
        return body;
    }
    if (status === 429) {
        return 'HTTP 429: Rate limit exceeded; retry in one hour';
    }
    const gatewayError = v.safeParse(gatewayErrorSchema, body);
    return gatewayError.success
        ? `HTTP ${status}: ${gatewayError.output.error.code}`
        : `HTTP ${status}`;
}

/** Returns the validated JSON response to a GET request, or throws a `ContentError`. */
export async function fetchJson<Schema extends v.GenericSchema>(
    url: URL,
    headers: Record<string, string>,
    schema: Schema,
    policy: RequestPolicy,
): Promise<v.InferOutput<Schema>> {
    let result = await sendRequest(url, headers, policy.timeoutMs);
    for (const delayMs of policy.retryDelaysMs) {
        if (!isRetryable(result)) {
            break;
        }
        await sleep(delayMs);
        result = await sendRequest(url, headers, policy.timeoutMs);
    }

    const endpoint = `${url.origin}${url.pathname}`;
    if (result.status !== 200) {
        throw new ContentError([`${endpoint}: ${describeFailure(result)}`]);
    }
    return parseInput(schema, parseInput(jsonTextSchema, result.body, endpoint), endpoint);
}
