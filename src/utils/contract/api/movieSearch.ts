import * as z from 'zod';
import { LIMITS } from '../fields/limits';
import { id, text, year } from '../fields/values';
import { edition } from './edition';
import { movie } from './movie';
import { pageOf } from './paging';
import { review } from './review';

const { min, max } = LIMITS.searchQuery;
export const movieSearchQuery = z.object({
  q: text(max).min(min, `Type at least ${min} characters.`),
  page: z.coerce.number().int().min(1).max(500, 'There are at most 500 pages.').default(1),
  source: z.enum(['catalog', 'all']).default('all'),
});

export const foundMovie = movie
  .extend({
    /** Null for a TMDB film that nobody has opened yet. Open it by its `tmdb_id`. */
    id: z.string().nullable(),
    overview: z.string(),
    edition_count: z.number(),
    on_shelf: z.boolean(),
    /** Set if it was found by a title that one of its editions also contains. */
    also_contains: z.string().optional(),
    /** Whether the title is, starts with or is one slip away from the query. */
    strong_match: z.boolean(),
  })
  .meta({ id: 'FoundMovie' });
export type FoundMovie = z.infer<typeof foundMovie>;

export const movieSearch = z.object({
  items: z.array(foundMovie),
  catalog_only: z.boolean(),
  /** Why TMDB's films are missing, if they are. */
  provider: z.enum(['ok', 'not_asked', 'not_configured', 'unreachable']),
  next_page: z.number().nullable(),
});
export type MovieSearch = z.infer<typeof movieSearch>;

export const movieDetail = movie
  .extend({
    overview: z.string(),
    /** Approved editions, and the viewer's own. */
    editions: z.array(edition),
    /** Where `/movies/:id/editions` goes on, if there are more. */
    editions_cursor: z.string().nullable(),
    average_rating: z.number().nullable(),
    review_count: z.number(),
    my_review: review.nullable(),
    /** The viewer added this title by hand, and it is not public yet. */
    editable: z.boolean(),
    /** Somebody else did. It cannot be reviewed, and what is added to it gets a title of its own. */
    added_by_another: z.boolean(),
    anothers: z.boolean().meta({ deprecated: true, description: 'Read added_by_another' }),
  })
  .meta({ id: 'MovieDetail' });
export type MovieDetail = z.infer<typeof movieDetail>;

export const titleFields = z.object({
  title: text(LIMITS.title).min(1, 'Enter the title.'),
  release_year: year.nullable().optional(),
});
export type TitleFields = z.infer<typeof titleFields>;

export const newTitle = titleFields.extend({ id: id.optional() });

export const titleMatch = z.object({ tmdb_id: z.int().min(1).max(999_999_999) });

export const titlePage = pageOf(movie);

export const POSTER_SIZES = ['w92', 'w154', 'w185', 'w342', 'w500', 'w780'] as const;
export const POSTER_FILE = /^[A-Za-z0-9]{1,64}\.(jpg|png)$/;

export const about = z.object({ version: z.string(), tmdb_logo: z.boolean() });
export type About = z.infer<typeof about>;
