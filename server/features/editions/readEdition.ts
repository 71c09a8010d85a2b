import { sql } from 'kysely';
import type { EditionDetail } from '../../../src/utils/contract/edition';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';

export async function readEdition(db: Transaction, id: string): Promise<EditionDetail> {
  const { with_movie, ...rest } = await db
    .selectFrom('edition_documents as e')
    .select(({ selectFrom }) => [
      'with_movie',
      'version',
      'created_at',
      sql<number>`edition_owner_count(e.id)`.as('owner_count'),
      selectFrom('edition_submissions')
        .innerJoin('user_documents as creator', 'creator.id', 'created_by')
        .select('creator.document')
        .whereRef('edition_id', '=', 'e.id')
        .as('created_by'),
    ])
    .where('e.id', '=', id)
    .executeTakeFirstOrThrow(orNotFound('edition'));
  return { ...with_movie, ...rest };
}
