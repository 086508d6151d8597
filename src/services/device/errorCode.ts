import * as v from 'valibot';

/** Returns whether `error` is an Expo module error whose `code` is one of `codes`. */
export function hasErrorCode(error: unknown, codes: string[]): boolean {
    return v.is(v.object({ code: v.picklist(codes) }), error);
}
