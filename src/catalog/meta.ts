import metaJson from './data/meta.json';

/** The content version and date, and the number of facts that rest on each kind of evidence. */
export const CATALOG_META: Readonly<typeof metaJson> = metaJson;
