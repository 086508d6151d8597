import metaJson from './data/meta.json';

/** The content version and date, and the number of facts with each kind of evidence. */
export const CATALOG_META: Readonly<typeof metaJson> = metaJson;
