import { sql } from 'kysely';
import type { Layout, LayoutChanges, RowChoice } from '../../../src/utils/contract/imports';
import type { Transaction } from '../../db/viewer';
import { fieldRefusal, orNotFound, Refusal } from '../../http/refusal';
import { readEdition } from '../editions/readEdition';
import { titleToBuildOn } from '../movies/titleToBuildOn';
import type { Outcome } from './matchRow';
import { readRow } from './sheet/readRow';
import { storeRows } from './storeRows';

async function lockOpenImport(db: Transaction, id: string): Promise<Layout> {
  const query = db
    .selectFrom('imports')
    .select(['status', 'layout'])
    .where('id', '=', id)
    .forUpdate();
  const { status, layout } = await query.executeTakeFirstOrThrow(orNotFound('import'));
  if (status === 'done')
    throw new Refusal(409, 'already_done', 'This import is already on your shelf.');
  return layout;
}

async function matchAgain(db: Transaction, id: string, layout: Layout): Promise<void> {
  const restart = { status: 'matching', layout, revision: sql<number>`revision + 1` } as const;
  await db.updateTable('imports').set(restart).where('id', '=', id).execute();
}

export async function changeLayout(
  db: Transaction,
  id: string,
  changes: LayoutChanges,
): Promise<void> {
  const layout = { ...(await lockOpenImport(db, id)), ...changes };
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
    .set({ state: 'unread', movie_id: null, edition_id: null })
    .where('import_id', '=', id)
    .$if(Object.keys(changes).length === 0, (rows) => rows.where('state', '=', 'waiting'))
    .execute();
  await matchAgain(db, id, layout);
}

async function outcomeOf(db: Transaction, choice: RowChoice): Promise<Outcome> {
  if (choice.choice === 'leave_out') return { state: 'left_out', reason: 'You left it out.' };
  if (choice.choice !== 'movie') return { state: 'matched' };
  const edition = choice.edition_id ? await readEdition(db, choice.edition_id) : undefined;
  return {
    state: 'matched',
    movie_id: edition?.movie_id ?? (await titleToBuildOn(db, choice.movie_id)),
    edition,
  };
}

/** Any `movie_id` in the choice is a catalog uuid by now. */
export async function chooseForRow(
  db: Transaction,
  id: string,
  line: number,
  choice: RowChoice,
): Promise<void> {
  const layout = await lockOpenImport(db, id);
  const thisRow = sql<boolean>`import_id = ${id} and line = ${line}`;
  const { cells } = await db
    .selectFrom('import_rows')
    .select('cells')
    .where(thisRow)
    .executeTakeFirstOrThrow(orNotFound('row'));
  const row = readRow(cells, layout);
  if (row.fault) throw new Refusal(400, 'invalid', `${row.fault} Correct it in the file.`);

  if (choice.choice === 'put_back') {
    await db
      .updateTable('import_rows')
      .set({ forced: true, state: 'unread' })
      .where(thisRow)
      .execute();
    await matchAgain(db, id, layout);
  } else {
    await storeRows(db, id, [{ line, row, outcome: await outcomeOf(db, choice) }], false);
  }
}
