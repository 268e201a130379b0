/** A change in the session repository invalidates the queries with this prefix. */
export const SESSIONS_QUERY_KEY = 'sessions';
