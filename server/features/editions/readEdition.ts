import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { UserRef } from '../../../src/utils/contract/api/account';
import type {
  Edition,
  EditionDetail,
  EditionWithMovie,
} from '../../../src/utils/contract/api/edition';
import type { SubmittedEdition } from '../../../src/utils/contract/api/moderation';
import type { CountedPageQuery, Page } from '../../../src/utils/contract/api/paging';
import type { Tables } from '../../db/generated';
import type { Transaction } from '../../db/viewer';
import { countedPage } from '../../http/paging';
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

/** That edition's id or, if it was merged, that of the one that was kept. */
export const currentEdition = (id: string): Expression<string> =>
  sql`(select current_edition(${id}))`;

export async function readEdition(db: Transaction, id: string): Promise<EditionDetail> {
  const row = await selectSubmissions(db)
    .select(sql<number>`edition_owner_count(id)`.as('owner_count'))
    .where('id', '=', currentEdition(id))
    .executeTakeFirstOrThrow(orNotFound('edition'));
  return { ...toSubmission(row), owner_count: row.owner_count };
}

export interface FoundEdition {
  /** The id and barcode that found it, which may be those of an edition that was merged into it. */
  id: string;
  barcode: string | null;
  edition: EditionWithMovie;
}

/** The editions that the viewer may put on a shelf, among those that meet the condition. */
export async function usableEditions(
  db: Transaction,
  condition: Expression<SqlBool>,
): Promise<FoundEdition[]> {
  // Under a row rule, a bare COALESCE keeps its comparison from using an index.
  const edition = sql<EditionWithMovie | null>`(
    select with_movie from edition_documents d where d.id = (select coalesce(e.merged_into, e.id)) and usable)`;
  const rows = await db
    .selectFrom('editions as e')
    .select(['id', 'barcode', edition.as('edition')])
    .where(condition)
    .execute();
  return rows.filter((row): row is FoundEdition => row.edition !== null);
}

/** A film's approved editions by year, and then the viewer's own. */
export async function editionsOfMovie(
  db: Transaction,
  movieId: string,
  query: CountedPageQuery,
): Promise<Page<Edition>> {
  const rows = await db
    .selectFrom('edition_documents')
    .select('document')
    .where('movie_id', '=', movieId)
    .where('usable', '=', true)
    .orderBy(sql`status, release_year, created_at, id`)
    .offset(query.cursor)
    .limit(query.limit + 1)
    .execute();
  return countedPage(
    rows.map((row) => row.document),
    query,
  );
}
