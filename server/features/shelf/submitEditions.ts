import { randomUUID } from 'node:crypto';
import type { BulkResult } from '../../../src/utils/contract/api/bulk';
import { newestFirst } from '../../../src/utils/contract/api/paging';
import { EDITION_FIELDS } from '../../../src/utils/contract/fields/editionFields';
import { columnOf } from '../../../src/utils/contract/fields/fieldTable';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { filledFields } from '../../../src/utils/contract/tapes/editionDetails';
import { divideDetails } from '../../../src/utils/contract/tapes/ownDetails';
import { detailsOfCopy, editionsDescribedBy } from '../../../src/utils/contract/tapes/sameEdition';
import type { Transaction } from '../../db/viewer';
import { Refusal } from '../../http/refusal';
import { foldEditions } from '../editions/foldEditions';
import { changeMany, type ManyCopies } from './bulkEdits';
import { writeCopies } from './copies';
import { findFitting } from './fittingEditions';
import { ownDetailsOf } from './ownCopies';

/** Submits the editions that these copies describe. One that has or fits an edition by now is passed over. */
async function submit(db: Transaction, ids: string[], changeId: string): Promise<number> {
  const open = [...(await ownDetailsOf(db, ids)).values()]
    .filter(({ edition_id }) => !edition_id)
    .map((copy) => ({ ...copy, movie: { id: copy.movie_id } }))
    .sort(newestFirst);
  const fitted = new Set(
    (await findFitting(db, open)).flatMap(({ copy, agreeing }) => (agreeing > 0 ? copy : [])),
  );
  const submissions = editionsDescribedBy(open.filter((copy) => !fitted.has(copy)));
  if (submissions.length > LIMITS.editionsAtOnce)
    throw new Refusal(
      400,
      'invalid',
      `Submit ${LIMITS.editionsAtOnce} editions at a time, at most.`,
    );
  if (submissions.length === 0) return 0;

  const blank = columnOf(EDITION_FIELDS, 'default');
  const made = submissions.map(({ details, copies }) => ({
    edition: { ...blank, ...details, id: randomUUID(), movie_id: copies[0].movie_id },
    copies,
  }));
  await db
    .insertInto('editions')
    .values(made.map(({ edition }) => edition))
    .execute();
  await foldEditions(db);

  const edits = made.flatMap(({ edition, copies }) =>
    copies.map((copy) => {
      const { edition_hint, confirmed_details } = divideDetails(copy.edition_hint ?? {}, edition);
      // A null marks what only another of the tapes said, so that a withdrawal gives each its own back.
      const own = detailsOfCopy(copy);
      const unsaid = filledFields(edition).filter((name) => !(name in own));
      const confirmed = {
        ...Object.fromEntries(unsaid.map((name) => [name, null])),
        ...confirmed_details,
      };
      const subject = { movie_id: edition.movie_id, edition_id: edition.id };
      return { ids: [copy.id], patch: { ...subject, edition_hint, confirmed_details: confirmed } };
    }),
  );
  await writeCopies(db, 'submit', edits, changeId);
  return made.length;
}

export const submitEditions = (db: Transaction, copies: ManyCopies): Promise<BulkResult> =>
  changeMany(db, copies, { moves: copies.copy_ids.length }, (ids, changeId) =>
    submit(db, ids, changeId),
  );
