import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { UserRef } from '../../../src/utils/contract/account';
import type { EditionDetail, EditionWithMovie } from '../../../src/utils/contract/edition';
import type { SubmittedEdition } from '../../../src/utils/contract/moderation';
import type { Tables } from '../../db/generated';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';

interface SubmissionRow {
  id: string;
  with_movie: EditionWithMovie;
  version: number;
  created_at: string;
  created_by: UserRef | null;
}

/** Editions with their creator, where the viewer may know who that is. */
export function selectSubmissions(
  db: Transaction,
): SelectQueryBuilder<Tables, 'edition_documents', SubmissionRow> {
  const creator = sql<UserRef | null>`(
    select document from edition_submissions join user_documents u on u.id = created_by
    where edition_id = edition_documents.id)`;
  return db
    .selectFrom('edition_documents')
    .select(['id', 'with_movie', 'version', 'created_at', creator.as('created_by')]);
}

export function toSubmission({ with_movie, ...rest }: SubmissionRow): SubmittedEdition {
  return { ...with_movie, ...rest };
}

export async function readEdition(db: Transaction, id: string): Promise<EditionDetail> {
  const row = await selectSubmissions(db)
    .select(sql<number>`edition_owner_count(id)`.as('owner_count'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(orNotFound('edition'));
  return { ...toSubmission(row), owner_count: row.owner_count };
}

/** The editions that the viewer may put on a shelf, among those that meet the condition. */
export async function usableEditions(
  db: Transaction,
  condition: Expression<SqlBool>,
): Promise<EditionWithMovie[]> {
  const editions = db
    .selectFrom('edition_documents')
    .select('with_movie')
    .where('usable', '=', true);
  return (await editions.where(condition).execute()).map((row) => row.with_movie);
}
