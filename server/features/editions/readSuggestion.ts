import type { Suggestion } from '../../../src/utils/contract/api/suggestion';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';

export async function readSuggestion(
  db: Transaction,
  id: string,
  whenMissing: () => Error = orNotFound('suggestion'),
): Promise<Suggestion> {
  const query = db.selectFrom('suggestion_documents').select('document').where('id', '=', id);
  return (await query.executeTakeFirstOrThrow(whenMissing)).document;
}
