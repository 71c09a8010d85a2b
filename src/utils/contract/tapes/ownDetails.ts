import type { Copy } from '../api/copy';
import { EDITION_FIELD_NAMES, type EditionField } from '../fields/editionFields';
import { pick } from '../fields/fieldTable';
import { type Details, differingFields } from './editionDetails';

/** What a copy says of its own edition, as it is stored. */
export interface OwnDetails {
  /** What its edition does not say. */
  edition_hint: Details | null;
  /** What its edition says too. It is set aside until the copy leaves that edition. */
  confirmed_details: Details | null;
}

export type Described = Pick<Copy, 'edition' | 'edition_hint' | 'barcode'>;

const someOf = (details: Details, names: EditionField[]): Details | null =>
  names.length > 0 ? pick(details, names) : null;

/** What a copy says that its edition does not. Null if the edition says it all. */
export const detailsBeyond = (noted: Details, edition: Details): Details | null =>
  someOf(noted, differingFields(noted, edition));

/** Divides all that a copy says by whether this edition says it too. */
export function divideDetails(said: Details, edition?: Details | null): OwnDetails {
  // A copy has a barcode of its own.
  const given = EDITION_FIELD_NAMES.filter((name) => name !== 'barcode' && said[name] != null);
  const beyond = edition ? differingFields(said, edition) : given;
  const confirmed = given.filter((name) => !beyond.includes(name));
  return { edition_hint: someOf(said, beyond), confirmed_details: someOf(said, confirmed) };
}

const described = new WeakMap<Described, Details>();

/** The one description of a tape: its edition, with the copy's own word before that. */
export function detailsOf(copy: Described): Details {
  const { edition, edition_hint: own, barcode } = copy;
  if (!barcode && !(edition && own)) return edition ?? own ?? {};
  const details = described.get(copy) ?? {
    ...edition,
    ...(edition && own ? detailsBeyond(own, edition) : own),
    ...(barcode && { barcode }),
  };
  described.set(copy, details);
  return details;
}
