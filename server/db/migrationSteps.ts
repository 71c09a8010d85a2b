import type { Details } from '../../src/utils/contract/tapes/editionDetails';
import { editionKeys } from '../../src/utils/contract/titles/editionKeys';
import { storedKeys } from '../../src/utils/contract/titles/titleKeys';
import type { Query } from './operator';

/** It runs on the tables as its migration left them, with no SQL code and so no triggers in place. */
export type Step = (query: Query) => Promise<void>;

const BATCH_ROWS = 2000;

async function* inBatches<Row>(
  query: Query,
  table: string,
): AsyncGenerator<(Row & { id: string })[]> {
  for (let after: string | undefined = '00000000-0000-0000-0000-000000000000'; after;) {
    const rows: (Row & { id: string })[] = await query(
      `select * from ${table} where id > $1 order by id limit ${BATCH_ROWS}`,
      [after],
    );
    yield rows;
    after = rows.at(-1)?.id;
  }
}

/** For a migration that comes with a change to how titles are folded. */
export const rebuildTitleKeys: Step = async (query) => {
  await query('truncate private.title_keys');
  for await (const movies of inBatches<{ title: string; other_titles: string[] }>(
    query,
    'movies',
  )) {
    const keys = movies.map(({ id, title, other_titles }) => [id, storedKeys(title, other_titles)]);
    await query(
      `insert into private.title_keys (movie_id, key, whole)
       select movie.key::uuid, its.key, its.value::boolean
       from jsonb_each($1) movie, jsonb_each(movie.value) its`,
      [Object.fromEntries(keys)],
    );
  }
};

/** For one that comes with a change to that folding, or to which of an edition's fields are searched. */
export const rebuildEditionKeys: Step = async (query) => {
  for await (const editions of inBatches<Details>(query, 'editions')) {
    await query(
      `update editions e set (search_words, number_key, studio_key, distributor_key) =
         (array_to_tsvector(k.words), k.number_key, k.studio_key, k.distributor_key)
       from json_to_recordset($1) as k (id uuid, words text[], number_key text, studio_key text, distributor_key text)
       where e.id = k.id`,
      [JSON.stringify(editions.map((edition) => ({ id: edition.id, ...editionKeys(edition) })))],
    );
  }
};

/** By the name of the migration that each belongs to. */
export const MIGRATION_STEPS: Record<string, Step> = {
  '010_upgrades.sql': rebuildTitleKeys,
  '015_edition_keys.sql': rebuildEditionKeys,
};
