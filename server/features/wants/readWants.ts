import type { Page, PageQuery } from '../../../src/utils/contract/api/paging';
import type { Want } from '../../../src/utils/contract/api/want';
import type { Caller, Transaction } from '../../db/viewer';
import { everyPage, fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { orNotFound } from '../../http/refusal';

export const pageOfWants = (db: Transaction, query: PageQuery): Promise<Page<Want>> =>
  fetchPage(db.selectFrom('want_documents').select(PAGED_DOCUMENT), query, (row) => row.document);

export const allWants = ({ database, session }: Caller): AsyncGenerator<Want[]> =>
  everyPage((query) => database.transaction(session, (db) => pageOfWants(db, query)));

export async function readWant(
  db: Transaction,
  id: string,
  whenMissing: () => Error = orNotFound('want'),
): Promise<Want> {
  const query = db.selectFrom('want_documents').select('document').where('id', '=', id);
  return (await query.executeTakeFirstOrThrow(whenMissing)).document;
}
