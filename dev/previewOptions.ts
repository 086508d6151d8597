import * as v from 'valibot';
import { PERMISSION_SCENARIOS } from '../test/fakes/permission.fake';

const numberSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));

/** Each parameter is described in docs/development.md. */
const previewOptionsSchema = v.object({
    scenario: v.optional(v.picklist(['empty', 'sample', 'usual', 'large']), 'empty'),
    seed: v.optional(numberSchema, '1'),
    now: v.optional(v.string()),
    timeZone: v.optional(v.string(), () => new Intl.DateTimeFormat().resolvedOptions().timeZone),
    language: v.optional(v.string(), () => navigator.language),
    region: v.optional(v.string(), 'US'),
    fontScale: v.optional(numberSchema, '1'),
    network: v.optional(v.picklist(['online', 'offline', 'slow', 'failing']), 'online'),
    notifications: v.optional(v.picklist(PERMISSION_SCENARIOS)),
    calendar: v.optional(v.picklist(PERMISSION_SCENARIOS)),
    storage: v.optional(v.picklist(['working', 'full', 'unreadable', 'newer']), 'working'),
    exactAlarms: v.optional(v.picklist(['unrestricted', 'restricted']), 'unrestricted'),
    ad: v.optional(v.picklist(['none', 'sample']), 'none'),
});

export type PreviewOptions = v.InferOutput<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
    return v.parse(previewOptionsSchema, Object.fromEntries(new URLSearchParams(queryString)));
}
