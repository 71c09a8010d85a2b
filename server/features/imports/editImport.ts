import { sql } from 'kysely';
import type {
  ImportSummary,
  Layout,
  LayoutChanges,
  RowChoice,
} from '../../../src/utils/contract/api/imports';
import type { Transaction } from '../../db/viewer';
import { fieldRefusal, orNotFound, Refusal } from '../../http/refusal';
import { ownCopies } from '../shelf/ownCopies';
import { KEEPS_ITS_TITLE, outcomeOfChoice } from './rowChoices';
import { readRow } from './sheet/readRow';
import { storeRows } from './storeRows';

interface OpenImport {
  id: string;
  layout: Layout;
  source: ImportSummary['source'];
  status: ImportSummary['status'];
}

async function lockImport(db: Transaction, id: string): Promise<OpenImport> {
  const { staging_since, ...open } = await db
    .selectFrom('imports')
    .select(['id', 'layout', 'source', 'status', 'staging_since'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(orNotFound('import'));
  if (staging_since)
    throw new Refusal(409, 'committing', 'These rows are being imported. Finish that first.');
  if (open.layout.fields.length === 0)
    throw new Refusal(409, 'already_done', 'This import is already on your shelf.');
  return open;
}

const UNREAD = { state: 'unread', copy_id: null, owned: 0 } as const;

async function matchAgain(db: Transaction, id: string, layout: Layout): Promise<void> {
  const restart = { status: 'matching', layout, revision: sql<number>`revision + 1` } as const;
  await db.updateTable('imports').set(restart).where('id', '=', id).execute();
}

/** Every row is read again, and keeps what the user chose for it. */
export async function changeLayout(
  db: Transaction,
  id: string,
  changes: LayoutChanges,
): Promise<void> {
  const layout = { ...(await lockImport(db, id)).layout, ...changes };
  if (layout.fields.length !== layout.headers.length || !layout.fields.includes('title')) {
    throw fieldRefusal(
      400,
      'invalid',
      'fields',
      'Give each column a meaning, and one of them the title.',
    );
  }
  await db
    .updateTable('import_rows')
    .set(UNREAD)
    .where('import_id', '=', id)
    .$if(Object.keys(changes).length === 0, (rows) => rows.where('state', '=', 'waiting'))
    .execute();
  await matchAgain(db, id, layout);
}

/** Returns the row's film, if it now has one. */
export async function chooseForRow(
  db: Transaction,
  id: string,
  line: number,
  choice: RowChoice,
): Promise<string | undefined> {
  const open = await lockImport(db, id);
  const thisRow = sql<boolean>`import_id = ${id} and line = ${line}`;
  const stored = await db
    .selectFrom('import_rows')
    .select(['cells', 'choice', 'forced', 'copy_id', 'owned'])
    .where(thisRow)
    .executeTakeFirstOrThrow(orNotFound('row'));
  const row = readRow(stored.cells, open.layout, stored.forced);
  if (row.fault) throw new Refusal(400, 'invalid', `${row.fault} Correct it in the file.`);
  const update = db.updateTable('import_rows').where(thisRow);

  if (choice.choice === 'put_back') {
    const wasChosen = stored.choice === 'leave_out';
    await update
      .set({
        ...UNREAD,
        forced: !wasChosen || stored.forced || row.doubt !== null,
        ...(wasChosen && { choice: null }),
      })
      .execute();
    await matchAgain(db, id, open.layout);
    return undefined;
  }

  let outcome = await outcomeOfChoice(db, choice);
  if (open.source === 'titles' && !outcome.movie?.tmdb_id) outcome = KEEPS_ITS_TITLE;
  const [own] = await ownCopies(db, stored.copy_id ? [stored.copy_id] : []);
  await update
    .set({ choice: outcome.state === 'left_out' ? 'leave_out' : choice.choice })
    .execute();
  await storeRows(db, open, [{ line, row, outcome, own }], false);
  return outcome.movie?.id;
}
