import { sql } from 'kysely';
import { type Edition, editionDetail } from '../../../src/utils/contract/api/edition';
import {
  approval,
  type ContributorRecord,
  decided,
  type DecisionInput,
  editionApproval,
  editionRejection,
  editionReview,
  nextItem,
  queueCounts,
  rejection,
  submittedEditionPage,
  suggestionReview,
} from '../../../src/utils/contract/api/moderation';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import { suggestion, suggestionPage } from '../../../src/utils/contract/api/suggestion';
import type { EditionField } from '../../../src/utils/contract/fields/editionFields';
import { idParams } from '../../../src/utils/contract/fields/values';
import { squeeze } from '../../../src/utils/contract/titles/fold';
import type { Transaction } from '../../db/viewer';
import type { Feature } from '../../http/feature';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { Refusal } from '../../http/refusal';
import { callFunction, sendJson } from '../../http/sqlFunctions';
import { foldEditions } from '../editions/foldEditions';
import { readEdition, selectSubmissions, toSubmission } from '../editions/readEdition';
import { readSuggestion } from '../editions/readSuggestion';
import { twinsGained, twinsOf } from '../editions/twins';
import { conductRoutes } from './conductRoutes';
import { historyRoutes } from './historyRoutes';
import { repairRoutes } from './repairRoutes';

const ACTIONS = [
  { action: 'approve', verdict: 'approved', ofEdition: editionApproval, ofSuggestion: approval },
  { action: 'reject', verdict: 'rejected', ofEdition: editionRejection, ofSuggestion: rejection },
] as const;

const MOST_REJECTIONS = 5;
const IS_QUEUED = sql<boolean>`status = 'pending' and id not in (select withheld_item_ids())`;

const recordOf = (db: Transaction, user: { id: string } | null): Promise<ContributorRecord> =>
  callFunction(db, 'contributor_record', user?.id ?? null);

function requireTidying(submitted: Edition, tidied: NonNullable<DecisionInput['tidied']>): void {
  const folded = (value: unknown): string => squeeze((value as string | null) ?? '');
  if (
    Object.entries(tidied).some(
      ([name, value]) => folded(value) !== folded(submitted[name as EditionField]),
    )
  )
    throw new Refusal(
      400,
      'not_tidying',
      'Tidying may change only letter case, spacing and punctuation.',
    );
}

export const moderationRoutes: Feature = async (app, services) => {
  const { database } = services;
  const params = idParams;
  const querystring = pageQuery;

  // The row rules would only show a collector their own items here; this says why there is no queue.
  app.addHook('preValidation', async ({ session }) => {
    await database.call(session, 'require_moderator', []);
  });

  await app.register(repairRoutes, services);
  await app.register(conductRoutes, services);
  await app.register(historyRoutes, services);

  app.get(
    '/moderation/counts',
    { schema: { summary: 'How many items are waiting', response: { 200: queueCounts } } },
    async ({ session }, reply) => sendJson(reply, await database.call(session, 'queue_counts', [])),
  );

  app.get(
    '/moderation/editions',
    {
      schema: {
        summary: 'Pending editions, oldest first',
        querystring,
        response: { 200: submittedEditionPage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) => {
        const pending = selectSubmissions(db).where(IS_QUEUED);
        return fetchPage(pending, query, toSubmission, 'oldest first');
      }),
  );

  app.get(
    '/moderation/editions/:id',
    {
      schema: {
        summary: 'An edition with its twins and its contributor’s record',
        params,
        response: { 200: editionReview },
      },
    },
    ({ session, params: { id } }) =>
      database.transaction(session, async (db) => {
        const edition = await readEdition(db, id);
        const earlier_rejections = await db
          .selectFrom('decisions')
          .select(['note', 'created_at'])
          .where('edition_id', '=', id)
          .where(
            sql<boolean>`action = 'edition' and verdict = 'rejected' and taken_back_at is null`,
          )
          .orderBy('edition_version', 'desc')
          .limit(MOST_REJECTIONS)
          .execute();
        const twins = await twinsOf(db, edition);
        const record = await recordOf(db, edition.created_by);
        return { ...edition, twins, record, earlier_rejections };
      }),
  );

  app.get(
    '/moderation/suggestions',
    {
      schema: {
        summary: 'Pending suggestions, oldest first',
        querystring,
        response: { 200: suggestionPage },
      },
    },
    ({ session, query }) =>
      database.transaction(session, (db) => {
        const pending = db
          .selectFrom('suggestion_documents')
          .select(PAGED_DOCUMENT)
          .where(IS_QUEUED);
        return fetchPage(pending, query, (row) => row.document, 'oldest first');
      }),
  );

  app.get(
    '/moderation/suggestions/:id',
    {
      schema: {
        summary: 'A suggestion with its author’s record',
        params,
        response: { 200: suggestionReview },
      },
    },
    ({ session, params: { id } }) =>
      database.transaction(session, async (db) => {
        const found = await readSuggestion(db, id);
        const twins = found.edition ? await twinsGained(db, found.edition, found.after) : [];
        return { ...found, twins, record: await recordOf(db, found.author) };
      }),
  );

  for (const queue of ['editions', 'suggestions'] as const) {
    app.get(
      `/moderation/${queue}/:id/next`,
      {
        schema: {
          summary: 'The next item that you can decide',
          params,
          response: { 200: nextItem },
        },
      },
      async ({ session, params: { id } }) => ({
        id: await database.call(session, 'next_in_queue', [queue, id]),
      }),
    );
  }

  for (const { action, verdict, ofEdition, ofSuggestion } of ACTIONS) {
    const summary = `Mark as ${verdict}; 403 for your own, 409 if decided or changed since`;

    app.post(
      `/moderation/editions/:id/${action}`,
      {
        schema: {
          summary,
          params,
          body: ofEdition,
          response: { 200: editionDetail.extend(decided.shape) },
        },
      },
      ({ session, params: { id }, body }) =>
        database.transaction(session, async (db) => {
          const { version, note = null, tidied = {}, duplicate_of = null }: DecisionInput = body;
          const submitted = await readEdition(db, id);
          const args = [id, verdict, version, note, tidied, duplicate_of] as const;
          const decision_id = await callFunction(db, 'decide_edition', ...args);
          requireTidying(submitted, tidied);
          await foldEditions(db);
          return { ...(await readEdition(db, id)), decision_id };
        }),
    );

    app.post(
      `/moderation/suggestions/:id/${action}`,
      {
        schema: {
          summary,
          params,
          body: ofSuggestion,
          response: { 200: suggestion.extend(decided.shape) },
        },
      },
      ({ session, params: { id }, body: { version, note = null } }) =>
        database.transaction(session, async (db) => {
          const args = [id, verdict, version, note] as const;
          const decision_id = await callFunction(db, 'decide_suggestion', ...args);
          await foldEditions(db);
          return { ...(await readSuggestion(db, id)), decision_id };
        }),
    );
  }
};
