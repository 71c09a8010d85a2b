import * as z from 'zod';
import { areSameTitle, type TitleKeys, titleKeys } from '../titles/titleKeys';

/** A catalog movie as it appears inside an edition, a copy or a feed event. */
export const movie = z
  .object({
    id: z.string(),
    /** Null for a title that was added by hand. */
    tmdb_id: z.number().nullable(),
    title: z.string(),
    release_year: z.number().nullable(),
    poster_path: z.string().nullable(),
  })
  .meta({ id: 'Movie' });
export type Movie = z.infer<typeof movie>;

/** `/movies/:id` takes a catalog uuid or a TMDB id. */
export const movieParams = z.object({
  id: z.union(
    [z.uuid().toLowerCase(), z.string().regex(/^[1-9]\d{0,8}$/)],
    'That link or id is not valid.',
  ),
});

/** A title that was added by hand stands for the film of that name, unless its year says otherwise. */
export function standsFor(
  own: Movie,
  film: Movie,
  ownKeys?: Pick<TitleKeys, 'whole'>,
  filmKeys?: TitleKeys,
): boolean {
  if (own.id === film.id) return true;
  if (own.tmdb_id !== null || (own.release_year ?? film.release_year) !== film.release_year)
    return false;
  return areSameTitle(ownKeys ?? titleKeys(own.title), filmKeys ?? titleKeys(film.title));
}
