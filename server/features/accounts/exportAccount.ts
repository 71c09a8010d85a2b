import type { Caller } from '../../db/viewer';
import { isAmong } from '../../http/sqlFunctions';
import { wholeHistory } from '../changes/wholeHistory';
import { wholeShelf } from '../shelf/wholeShelf';

const LONG_PARTS = [
  'wants',
  'titles',
  'editions',
  'suggestions',
  'decisions',
  'reviews',
  'imports',
  'vcrs',
  'reports',
  'deleted_copies',
];
const BATCH = 500;

async function* itemsOf({ database, session }: Caller, part: string): AsyncGenerator<unknown[]> {
  const listed = await database.transaction(session, (db) =>
    db.selectFrom('account_items').select('id').where('part', '=', part).orderBy('id').execute(),
  );
  for (let start = 0; start < listed.length; start += BATCH) {
    const ids = listed.slice(start, start + BATCH).map(({ id }) => id);
    const items = await database.transaction(session, (db) =>
      db
        .selectFrom('account_items')
        .select('document')
        .where('part', '=', part)
        .where(isAmong('id', ids))
        .orderBy('id')
        .execute(),
    );
    yield items.map(({ document }) => document);
  }
}

async function* arrayMember(
  name: string,
  batches: AsyncIterable<unknown[]>,
): AsyncGenerator<string> {
  yield `,"${name}":[`;
  let separator = '';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + JSON.stringify(batch).slice(1, -1);
    separator = ',';
  }
  yield ']';
}

/** One JSON object, in pieces, so that no account is ever in memory whole. */
export async function* exportAccount(caller: Caller): AsyncGenerator<string> {
  const shortParts = (await caller.database.call(caller.session, 'account_document', [])) as string;
  yield shortParts.slice(0, -1);
  for (const part of LONG_PARTS) yield* arrayMember(part, itemsOf(caller, part));
  yield* arrayMember('history', wholeHistory(caller));
  yield* arrayMember('copies', wholeShelf(caller));
  yield '}';
}
