/**
 * Prefixes of query keys. A change in a repository invalidates every query
 * whose key starts with its prefix.
 */
export const INCIDENTS_QUERY_KEY = 'incidents';
export const TAGS_QUERY_KEY = 'tags';
