import type { Edition } from '../../../src/utils/contract/api/edition';
import { pick } from '../../../src/utils/contract/fields/fieldTable';
import { type Details, filledFields } from '../../../src/utils/contract/tapes/editionDetails';
import { divideDetails, type OwnDetails } from '../../../src/utils/contract/tapes/ownDetails';
import type { Transaction } from '../../db/viewer';
import { orNotFound } from '../../http/refusal';
import { currentEdition } from '../editions/readEdition';
import { titleToBuildOn } from '../movies/titleToBuildOn';

export interface Subject {
  movie_id: string;
  edition: Edition | null;
}

/** The movie and edition that a request names, or undefined if it names neither. */
export async function findSubject(
  db: Transaction,
  { movie_id, edition_id }: { movie_id?: string; edition_id?: string | null },
): Promise<Subject | undefined> {
  if (edition_id) {
    const { document: edition } = await db
      .selectFrom('edition_documents')
      .select('document')
      .where('id', '=', currentEdition(edition_id))
      .executeTakeFirstOrThrow(orNotFound('edition'));
    return { movie_id: edition.movie_id, edition };
  }
  if (!movie_id) return undefined;
  return { movie_id: await titleToBuildOn(db, movie_id), edition: null };
}

export type SubjectPatch = OwnDetails & {
  movie_id: string;
  edition_id: string | null;
  barcode?: string;
};

export const NEW_COPY = {
  edition_id: null,
  edition_hint: null,
  confirmed_details: null,
  barcode: null,
};

/** What puts a copy on that film and edition, and loses nothing that it said. `hint` replaces its own. */
export function moveTo(
  { movie_id, edition }: Subject,
  own: OwnDetails & { edition_id: string | null; edition?: Edition | null; barcode: string | null },
  hint: Details | null = own.edition_hint,
): SubjectPatch {
  const ids = { movie_id, edition_id: edition?.id ?? null };
  if (edition && edition.id === own.edition_id) {
    const { edition_hint, confirmed_details } = divideDetails(hint ?? {}, edition);
    const confirmed = confirmed_details
      ? { ...own.confirmed_details, ...confirmed_details }
      : own.confirmed_details;
    return { ...ids, edition_hint, confirmed_details: confirmed };
  }
  // An edition that is not approved is in its owner's own words, so a copy that leaves it keeps those.
  const left = own.edition?.status !== 'approved' ? own.edition : null;
  const said = { ...(left && pick(left, filledFields(left))), ...own.confirmed_details, ...hint };
  const barcode = own.barcode ?? said.barcode;
  return {
    ...ids,
    ...divideDetails(said, edition),
    ...(barcode && barcode !== edition?.barcode && { barcode }),
  };
}
