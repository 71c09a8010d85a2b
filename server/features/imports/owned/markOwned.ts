import { type Expression, sql, type SqlBool } from 'kysely';
import type { Copy } from '../../../../src/utils/contract/api/copy';
import type { Edition } from '../../../../src/utils/contract/api/edition';
import { groupedBy } from '../../../../src/utils/contract/common/groups';
import type { Caller, Transaction } from '../../../db/viewer';
import { everyPage, fetchPage, PAGED_DOCUMENT } from '../../../http/paging';
import { isAmong } from '../../../http/sqlFunctions';
import { IS_OWN } from '../../shelf/ownCopies';
import { tapeValuesOf } from '../sheet/exportShelf';
import { type Facts, factsOf, pairUp } from './pairUp';

const FILMS_AT_ONCE = 400;

/** The rows that would add copies of a known film, and that the user has not insisted on. */
const mayBeOwned = (id: string): Expression<SqlBool> =>
  sql`import_id = ${id} and copy_id is null and title_id is null and not forced and row_group in ('matched', 'owned')
    and not reading ? 'want'`;

async function markWanted(db: Transaction, id: string): Promise<void> {
  await sql`
    update import_rows r set state = 'left_out', owned = 1
    where import_id = ${id} and row_group = 'want' and (
      select true from wants w
      where w.movie_id = r.movie_id and w.edition_id is not distinct from r.edition_id limit 1)`.execute(
    db,
  );
}

async function markFilms(
  { database, session }: Caller,
  id: string,
  films: string[],
  shelved: Copy[],
): Promise<void> {
  const rows = await database.transaction(session, (db) =>
    db
      .selectFrom('import_rows as r')
      .select([
        'line',
        'movie_id',
        'owned',
        sql<number>`(reading ->> 'copies')::int`.as('copies'),
        sql<Copy>`reading -> 'copy'`.as('copy'),
        sql<Edition | null>`(select document from edition_documents e where e.id = (select current_edition(r.edition_id)))`.as(
          'edition',
        ),
      ])
      .where(mayBeOwned(id))
      .where(isAmong('movie_id', films))
      .execute(),
  );
  const copiesOf = groupedBy(shelved, ({ movie }) => [movie.id]);

  const changed = [];
  for (const [film, group] of groupedBy(
    rows.sort((a, b) => a.line - b.line),
    (row) => [row.movie_id as string],
  )) {
    const tapes = group.flatMap(({ copy, edition, copies }) =>
      Array<Facts>(copies).fill(factsOf(tapeValuesOf({ ...copy, edition }))),
    );
    const paired = await pairUp(
      tapes,
      (copiesOf.get(film) ?? []).map((copy) => factsOf(tapeValuesOf(copy))),
    );
    let at = 0;
    for (const { line, copies, owned: before } of group) {
      const owned = paired.slice(at, (at += copies)).filter(Boolean).length;
      if (owned !== before)
        changed.push({ line, owned, state: owned < copies ? 'matched' : 'left_out' });
    }
  }
  const marks = sql`
    update import_rows r set owned = given.owned, state = given.state
    from jsonb_to_recordset(${JSON.stringify(changed)}) as given (line int, owned int, state text)
    where r.import_id = ${id} and r.line = given.line`;
  await database.transaction(session, (db) => marks.execute(db));
}

/** Counts, copy for copy, how much of each row is on the shelf already. It can keep to one film. */
export async function markOwned(
  { database, session }: Caller,
  id: string,
  onlyFilm?: string,
): Promise<void> {
  const [films, updated] = await database.transaction(
    session,
    async (db) =>
      [
        await db
          .selectFrom('import_rows as r')
          .select('movie_id as id')
          .distinct()
          .where(mayBeOwned(id))
          .$if(onlyFilm !== undefined, (rows) => rows.where('movie_id', '=', onlyFilm as string))
          .where(
            sql<boolean>`(owned > 0 or (
        select true from shelved_copies c where c.movie_id = r.movie_id and c.owner_id = r.owner_id limit 1))`,
          )
          .execute(),
        await db
          .selectFrom('import_rows')
          .select('copy_id as id')
          .where('import_id', '=', id)
          .where('copy_id', 'is not', null)
          .execute(),
      ] as const,
  );
  await database.transaction(session, (db) => markWanted(db, id));
  const claimed = new Set(updated.map((copy) => copy.id));
  for (let start = 0; start < films.length; start += FILMS_AT_ONCE) {
    const some = films.slice(start, start + FILMS_AT_ONCE).map((film) => film.id as string);
    const shelved: Copy[] = [];
    const pages = everyPage((query) =>
      database.transaction(session, (db) => {
        const copies = db
          .selectFrom('copy_documents')
          .select(PAGED_DOCUMENT)
          .where(IS_OWN)
          .where(isAmong('movie_id', some));
        return fetchPage(copies, query, (row) => row.document);
      }),
    );
    for await (const page of pages) shelved.push(...page.filter((copy) => !claimed.has(copy.id)));
    await markFilms({ database, session }, id, some, shelved);
  }
}
