import { isSameBarcode } from './barcode';
import type { Copy } from '../api/copy';
import { type Details, differingFields, filledFields } from './editionDetails';
import type { EditionField } from '../fields/editionFields';
import { pick } from '../fields/fieldTable';
import { squeeze } from '../titles/fold';
import { groupedBy } from '../common/groups';

type Unidentified = Pick<Copy, 'movie' | 'barcode' | 'edition_hint'>;

/** All that a copy with no edition says of one. */
export function detailsOfCopy({ edition_hint, barcode }: Unidentified): Details {
  const details = { ...edition_hint, barcode };
  return pick(details, filledFields(details));
}

const isSameText = (one?: string | null, other?: string | null): boolean =>
  !!one && !!other && squeeze(one) === squeeze(other);

/** Both say something of one field, and it is not the same. */
function contradict(one: Details, other: Details): boolean {
  if (one.barcode && other.barcode && !isSameBarcode(one.barcode, other.barcode)) return true;
  const beyond = (a: Details, b: Details): EditionField[] =>
    differingFields(pick(a, filledFields(a)), b);
  return beyond(one, other).some((name) => beyond(other, one).includes(name));
}

/** The best sign that two descriptions of a film's tape are of one edition. Null if there is none. */
export function sharedMark(
  one: Details,
  other: Details,
): 'barcode' | 'catalog_number' | 'distributor' | null {
  if (one.barcode && other.barcode)
    return isSameBarcode(one.barcode, other.barcode) ? 'barcode' : null;
  if (isSameText(one.catalog_number, other.catalog_number)) return 'catalog_number';
  return isSameText(one.distributor, other.distributor) && !contradict(one, other)
    ? 'distributor'
    : null;
}

export interface Submission<Item> {
  details: Details;
  copies: [Item, ...Item[]];
}

// Far more editions of one film than anybody owns. It keeps the comparing linear.
const MOST_COMPARED = 100;

/** The editions that these copies describe, each once. A copy that says too little is passed over. */
export function editionsDescribedBy<Item extends Unidentified>(copies: Item[]): Submission<Item>[] {
  return [...groupedBy(copies, ({ movie }) => [movie.id]).values()].flatMap((ofFilm) => {
    const found: Submission<Item>[] = [];
    for (const copy of ofFilm) {
      const details = detailsOfCopy(copy);
      if (!sharedMark(details, details)) continue;
      const same = found.slice(-MOST_COMPARED).find((each) => sharedMark(each.details, details));
      if (!same) found.push({ details, copies: [copy] });
      else {
        same.details = { ...details, ...same.details };
        same.copies.push(copy);
      }
    }
    return found;
  });
}
