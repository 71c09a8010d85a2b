import * as z from 'zod';
import { year } from '../../src/utils/contract/fields/values';
import { LIMITS } from '../../src/utils/contract/fields/limits';
import { POSTER_FILE } from '../../src/utils/contract/api/movieSearch';
import { storable } from '../storableText';

export interface Film {
  tmdb_id: number;
  imdb_id: string | null;
  title: string;
  other_titles: string[];
  release_year: number | null;
  poster_path: string | null;
  overview: string;
}

export interface FilmPage {
  films: Film[];
  totalPages: number;
}

const MAX_OTHER_TITLES = 40;

const cutTo = (max: number): z.ZodString =>
  z.string().overwrite((text) => storable(text.slice(0, max)).trim());
const title = cutTo(LIMITS.title).min(1);

/** Rows are parsed one by one, so that a bad one does not lose the rest. */
const goodRows = <Row>(row: z.ZodType<Row>): z.ZodType<Row[]> =>
  z.array(z.unknown()).transform((rows) => rows.flatMap((each) => row.safeParse(each).data ?? []));

// Only the id and the title are required.
export const filmReply: z.ZodType<Film> = z
  .object({
    id: z.int().min(1).max(999_999_999),
    title,
    original_title: title.nullable().catch(null),
    imdb_id: z
      .string()
      .regex(/^tt\d+$/)
      .nullable()
      .catch(null),
    adult: z.unknown().optional(),
    release_date: z.string().catch(''),
    poster_path: z.string().catch(''),
    overview: cutTo(LIMITS.notes).catch(''),
    alternative_titles: z.object({ titles: goodRows(z.object({ title })) }).catch({ titles: [] }),
  })
  .transform((row) => {
    const others = [row.original_title, ...row.alternative_titles.titles.map((each) => each.title)];
    return {
      tmdb_id: row.id,
      imdb_id: row.imdb_id,
      title: row.title,
      other_titles: [...new Set(others)]
        .filter((other): other is string => other !== null && other !== row.title)
        .slice(0, MAX_OTHER_TITLES),
      release_year: year.safeParse(Number(row.release_date.slice(0, 4))).data ?? null,
      poster_path:
        !row.adult && POSTER_FILE.test(row.poster_path.slice(1)) ? row.poster_path : null,
      overview: row.overview,
    };
  });

export const searchReply: z.ZodType<FilmPage> = z
  .object({ results: goodRows(filmReply), total_pages: z.number().catch(1) })
  .transform((reply) => ({ films: reply.results, totalPages: reply.total_pages }));

export const findReply: z.ZodType<Film[]> = z
  .object({ movie_results: goodRows(filmReply) })
  .transform((reply) => reply.movie_results);
