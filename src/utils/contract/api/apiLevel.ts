/** Goes up by one in each release that adds a route, a field or a choice. */
export const API_LEVEL = 3;

/** The server states its level in this header of every reply. */
export const API_LEVEL_HEADER = 'vhs-api-level';

/** The code of a 404 for a route that the server lacks, where a missing row is `not_found`. */
export const NO_SUCH_ROUTE = 'no_such_route';
