import type { FastifyBaseLogger } from 'fastify';
import type { Layout } from '../../../src/utils/contract/imports';
import type { Transaction } from '../../db/viewer';
import type { Searcher } from '../movies/search/sources';
import { type Known, lookUpInCatalog } from './catalogLookup';
import { matchRow, type Outcome } from './matchRow';
import { isOwnExport } from './sheet/exportShelf';
import { readRow } from './sheet/readRow';
import { type MatchedRow, storeRows } from './storeRows';

const BATCH_ROWS = 500;
// When rows have to go to TMDB, a batch ends early, so that progress shows.
const BATCH_MS = 1000;
const ROWS_AT_ONCE = 4;

interface Unread {
  line: number;
  cells: string[];
  forced: boolean;
}

async function matchSome(
  searcher: Searcher,
  unread: Unread[],
  layout: Layout,
): Promise<MatchedRow[]> {
  const rows = unread.map(({ line, cells, forced }) => ({
    line,
    forced,
    row: readRow(cells, layout),
  }));
  const known = await lookUpInCatalog(
    searcher,
    rows.map(({ row }) => row),
  );
  const matched: MatchedRow[] = [];
  const deadline = Date.now() + BATCH_MS;
  const queue = rows.entries();

  async function work(): Promise<void> {
    for (const [index, { line, row, forced }] of queue) {
      const reason = row.fault ?? (forced ? null : row.doubt);
      const outcome: Outcome = reason
        ? { state: 'left_out', reason }
        : await matchRow(searcher, row, known[index] as Known, isOwnExport(layout));
      matched.push({ line, row, outcome });
      if (Date.now() > deadline) return;
    }
  }
  await Promise.all(Array.from({ length: ROWS_AT_ONCE }, work));
  return matched;
}

function lockIfMatching(
  db: Transaction,
  id: string,
): Promise<{ layout: Layout; revision: number } | undefined> {
  const query = db.selectFrom('imports').select(['layout', 'revision']).where('id', '=', id);
  return query.where('status', '=', 'matching').forUpdate().executeTakeFirst();
}

/** Matches one batch. False when there is no more to do. */
async function matchBatch(searcher: Searcher, id: string): Promise<boolean> {
  const { database, session } = searcher;
  const batch = await database.transaction(session, async (db) => {
    const started = await lockIfMatching(db, id);
    if (!started) return null;
    const unread = await db
      .selectFrom('import_rows')
      .select(['line', 'cells', 'forced'])
      .where('import_id', '=', id)
      .where('state', '=', 'unread')
      .orderBy('line')
      .limit(BATCH_ROWS)
      .execute();
    if (unread.length > 0) return { ...started, unread };
    await db.updateTable('imports').set({ status: 'ready' }).where('id', '=', id).execute();
    return null;
  });
  if (!batch) return false;

  const matched = await matchSome(searcher, batch.unread, batch.layout);
  await database.transaction(session, async (db) => {
    if ((await lockIfMatching(db, id))?.revision === batch.revision)
      await storeRows(db, id, matched, true);
  });
  return true;
}

/**
 * Matches imports behind the replies. All progress is in the database, so any process can take one
 * up again when it is next asked about, and two at once only repeat each other.
 */
export class Matcher {
  private readonly running = new Map<string, Promise<void>>();
  private isStopping = false;

  constructor(private readonly log: FastifyBaseLogger) {}

  resume(searcher: Searcher, id: string): void {
    if (this.running.has(id)) return;
    const run = async (): Promise<void> => {
      while (!this.isStopping && (await matchBatch(searcher, id)));
    };
    const work = run().catch((error: Error) =>
      this.log.error(`Matching stopped: ${error.message}`),
    );
    this.running.set(
      id,
      work.finally(() => this.running.delete(id)),
    );
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.running.values());
  }
}
