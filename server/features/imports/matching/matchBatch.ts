import { sql } from 'kysely';
import type { ImportSummary, Layout } from '../../../../src/utils/contract/api/imports';
import type { Transaction } from '../../../db/viewer';
import { isAmong } from '../../../http/sqlFunctions';
import type { Searcher } from '../../movies/search/sources';
import { ownCopies, type OwnCopy } from '../../shelf/ownCopies';
import { leftOut, NEW_TITLE, type Outcome } from '../outcome';
import { markOwned } from '../owned/markOwned';
import { KEEPS_ITS_TITLE, outcomeOfChoice } from '../rowChoices';
import { sameSubject } from '../rowUpdate';
import { readRow } from '../sheet/readRow';
import { type SettledRow, storeRows } from '../storeRows';
import { type CatalogFinds, lookUpInCatalog } from './catalogLookup';
import { matchRow } from './matchRow';

const BATCH_ROWS = 500;
// When rows have to go to TMDB, a batch ends early, so that progress shows.
const BATCH_MS = 1000;
const ROWS_AT_ONCE = 8;

interface Job {
  id: string;
  layout: Layout;
  revision: number;
  source: ImportSummary['source'];
}

/** A row has an outcome already if no lookup is needed for it. */
type Unread = Omit<SettledRow, 'outcome'> & { outcome?: Outcome | null };

function lockIfMatching(db: Transaction, id: string): Promise<Job | undefined> {
  const query = db
    .selectFrom('imports')
    .select(['id', 'layout', 'revision', 'source'])
    .where('id', '=', id);
  return query.where('status', '=', 'matching').forUpdate().executeTakeFirst();
}

/** The copies that rows name, but for those that an earlier row has taken. */
async function unclaimedCopies(
  db: Transaction,
  id: string,
  copyIds: string[],
): Promise<Map<string | undefined, OwnCopy>> {
  if (copyIds.length === 0) return new Map();
  const copies = new Map((await ownCopies(db, copyIds)).map((copy) => [copy.id, copy]));
  const claimed = db.selectFrom('import_rows').select('copy_id').where('import_id', '=', id);
  for (const { copy_id } of await claimed.where(isAmong('copy_id', copyIds)).execute())
    copies.delete(copy_id as string);
  return copies;
}

async function readBatch(db: Transaction, { id, layout }: Job): Promise<Unread[]> {
  const stored = await db
    .selectFrom('import_rows')
    .select(['line', 'cells', 'forced', 'choice', 'movie_id', 'edition_id'])
    .where('import_id', '=', id)
    .where('state', '=', 'unread')
    .orderBy('line')
    .limit(BATCH_ROWS)
    .execute();
  const rows = stored.map((each) => ({ ...each, row: readRow(each.cells, layout, each.forced) }));
  const copies = await unclaimedCopies(
    db,
    id,
    rows.flatMap(({ row }) => row.copy_id ?? []),
  );

  const batch: Unread[] = [];
  for (const { line, row, forced, choice, movie_id, edition_id } of rows) {
    // A second row with the same id was copied from the first, and stands for another tape.
    const own = forced || row.isWanted ? undefined : copies.get(row.copy_id);
    copies.delete(own?.id);
    const reason = row.fault ?? (forced || choice ? null : row.doubt);
    let outcome = reason ? leftOut(reason) : own && sameSubject(row, own, layout);
    if (choice && !reason)
      outcome = await outcomeOfChoice(db, {
        choice,
        movie_id: movie_id ?? '',
        edition_id: edition_id ?? undefined,
      });
    batch.push({ line, row, own, outcome });
  }
  return batch;
}

async function matchSome(
  searcher: Searcher,
  batch: Unread[],
  { source }: Job,
): Promise<SettledRow[]> {
  const settled = batch.filter((each): each is SettledRow => !!each.outcome);
  const open = batch.filter(({ outcome }) => !outcome);
  const finds = await lookUpInCatalog(
    searcher,
    open.map(({ row }) => row),
    source === 'titles',
  );
  const deadline = Date.now() + BATCH_MS;
  const queue = open.entries();

  async function work(): Promise<void> {
    for (const [index, unread] of queue) {
      const outcome = await matchRow(searcher, unread.row, finds[index] as CatalogFinds);
      const staysAsItIs = source === 'titles' && outcome === NEW_TITLE;
      settled.push({ ...unread, outcome: staysAsItIs ? KEEPS_ITS_TITLE : outcome });
      if (Date.now() > deadline) return;
    }
  }
  await Promise.all(Array.from({ length: ROWS_AT_ONCE }, work));
  return settled;
}

/** Matches some of an import's unread rows. False when there is no more to do. */
export async function matchBatch(searcher: Searcher, id: string): Promise<boolean> {
  const { database, session } = searcher;
  const { job, batch } = await database.transaction(session, async (db) => {
    const job = await lockIfMatching(db, id);
    return { job, batch: job ? await readBatch(db, job) : [] };
  });
  if (!job) return false;

  const settled = batch.length > 0 ? await matchSome(searcher, batch, job) : null;
  if (!settled) await markOwned(searcher, id);
  await database.transaction(session, async (db) => {
    if ((await lockIfMatching(db, id))?.revision !== job.revision) return;
    if (settled) return storeRows(db, job, settled, true);
    const status = sql<'ready'>`case when committed_at is null then 'ready' else 'done' end`;
    await db.updateTable('imports').set({ status }).where('id', '=', id).execute();
  });
  return true;
}
