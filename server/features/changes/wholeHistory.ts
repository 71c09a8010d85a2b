import { sql } from 'kysely';
import type { HistoryEntry } from '../../../src/utils/contract/api/change';
import type { Caller } from '../../db/viewer';

const BATCH = 500;

/** The viewer's whole record, oldest first, a few entries at a time. */
export async function* wholeHistory({ database, session }: Caller): AsyncGenerator<HistoryEntry[]> {
  const changes = await database.transaction(session, (db) =>
    db.selectFrom('changes').select(['id', 'count']).orderBy('created_at').execute(),
  );
  for (const { id, count } of changes) {
    let after = '00000000-0000-0000-0000-000000000000';
    for (let left = count; left > 0; left -= BATCH) {
      const rows = await database.transaction(session, (db) =>
        db
          .selectFrom('history_documents')
          .select('document')
          .where('id', '=', id)
          .where(sql<boolean>`copy_id > ${after}`)
          .orderBy('copy_id')
          .limit(BATCH)
          .execute(),
      );
      after = rows.at(-1)?.document.copy_id ?? after;
      yield rows.map(({ document }) => document);
    }
  }
}
