import { randomUUID } from 'node:crypto';
import { idParams } from '../../../src/utils/contract/fields/values';
import { pageQuery } from '../../../src/utils/contract/api/paging';
import {
  newSuggestion,
  suggestion,
  suggestionEdit,
  suggestionPage,
} from '../../../src/utils/contract/api/suggestion';
import { storedKeys } from '../../../src/utils/contract/titles/titleKeys';
import type { Transaction } from '../../db/viewer';
import type { Feature } from '../../http/feature';
import { fetchPage, PAGED_DOCUMENT } from '../../http/paging';
import { idTaken } from '../../http/refusal';
import { callFunction } from '../../http/sqlFunctions';
import { withOwnTitle } from '../movies/titleToBuildOn';
import { readSuggestion } from './readSuggestion';

/** A new title takes its search keys along, since the database cannot fold it when it is approved. */
async function storedChanges(db: Transaction, changes: object): Promise<object> {
  return 'title' in changes
    ? { ...changes, keys: storedKeys(changes.title as string) }
    : withOwnTitle(db, changes);
}

export const suggestionRoutes: Feature = async (app, { database }) => {
  app.post(
    '/suggestions',
    {
      config: { hourly: 'suggestions' },
      schema: {
        summary: 'Suggest a correction',
        body: newSuggestion,
        response: { 200: suggestion },
      },
    },
    ({ session, viewerId, body: { id = randomUUID(), ...fields } }) =>
      database.transaction(session, async (db) => {
        const proposed_changes = await storedChanges(db, fields.proposed_changes);
        await db
          .insertInto('suggestions')
          .values({ id, ...fields, proposed_changes })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        const saved = await readSuggestion(db, id, idTaken);
        if (saved.author?.id !== viewerId) throw idTaken();
        return saved;
      }),
  );

  app.patch(
    '/suggestions/:id',
    {
      schema: {
        summary: 'Change a suggestion of yours that is still waiting',
        params: idParams,
        body: suggestionEdit,
        response: { 200: suggestion },
      },
    },
    ({ session, params: { id }, body: { proposed_changes, reason = null } }) =>
      database.transaction(session, async (db) => {
        const changes = proposed_changes ? await storedChanges(db, proposed_changes) : null;
        await callFunction(db, 'amend_suggestion', id, changes, reason);
        return readSuggestion(db, id);
      }),
  );

  app.get(
    '/me/suggestions',
    {
      schema: {
        summary: 'The corrections that you suggested, newest first',
        querystring: pageQuery,
        response: { 200: suggestionPage },
      },
    },
    ({ session, viewerId, query }) =>
      database.transaction(session, (db) => {
        const own = db
          .selectFrom('suggestion_documents')
          .select(PAGED_DOCUMENT)
          .where('author_id', '=', viewerId);
        return fetchPage(own, query, (row) => row.document);
      }),
  );
};
