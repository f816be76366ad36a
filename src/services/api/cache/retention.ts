/** `keepUnusedDataFor` of the queries that the offline cache stores. */
export const OFFLINE_RETENTION_SECONDS = 24 * 60 * 60;
