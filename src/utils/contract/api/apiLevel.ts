/** Goes up by one in each release that adds a route, a field or a choice. */
export const API_LEVEL = 2;

/** The server states its level in this header of every reply. */
export const API_LEVEL_HEADER = 'vhs-api-level';

/** The level of release 0.1.0, which sends no header. */
export const FIRST_API_LEVEL = 1;

/** At every level, only this message tells a missing route from a missing row. */
export const NO_SUCH_ROUTE = 'There is nothing at that address.';
