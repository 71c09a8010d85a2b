import { storedKeys } from '../../src/utils/contract/titles/titleKeys';
import type { Query } from './operator';

/** It runs on the tables as its migration left them, with no SQL code and so no triggers in place. */
export type Step = (query: Query) => Promise<void>;

const BATCH_ROWS = 2000;

/** For a migration that comes with a change to how titles are folded. */
export const rebuildTitleKeys: Step = async (query) => {
  await query('truncate private.title_keys');
  for (let after = '00000000-0000-0000-0000-000000000000'; ;) {
    const movies = await query<{ id: string; title: string; other_titles: string[] }>(
      `select id, title, other_titles from movies where id > $1 order by id limit ${BATCH_ROWS}`,
      [after],
    );
    const last = movies.at(-1);
    if (!last) return;
    const keys = movies.map(({ id, title, other_titles }) => [id, storedKeys(title, other_titles)]);
    await query(
      `insert into private.title_keys (movie_id, key, whole)
       select movie.key::uuid, its.key, its.value::boolean
       from jsonb_each($1) movie, jsonb_each(movie.value) its`,
      [Object.fromEntries(keys)],
    );
    after = last.id;
  }
};

/** By the name of the migration that each belongs to. */
export const MIGRATION_STEPS: Record<string, Step> = { '010_upgrades.sql': rebuildTitleKeys };
