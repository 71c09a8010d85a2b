import { isSameBarcode } from '../contract/tapes/barcode';
import type { Copy } from '../contract/api/copy';
import { COPY_FIELDS } from '../contract/fields/copyFields';
import type { Edition } from '../contract/api/edition';
import { columnOf } from '../contract/fields/fieldTable';
import type { Movie } from '../contract/api/movie';
import { joined } from '../contract/common/phrases';
import type { Want } from '../contract/api/want';
import { editionName } from '../text/tapeText';
import { copiesOfFilm, copiesTitled } from './ownership';
import { searchShelf } from './search';

export const ON_WANT_LIST = 'On your want list';

export const wantsOfFilm = (wants: Want[], film: Movie): Want[] =>
  wantsWhere(wants, (copies) => copiesOfFilm(copies, film));

/** Whether a tape of this edition is what was wanted. */
export const isMetBy = (want: Want, edition: Edition | null): boolean =>
  !want.edition || want.edition.id === edition?.id;

/** The wants that a scanned code bears on: by its barcode, by the films that it was found to be, or by its name in a list. */
export function wantsOfScan(wants: Want[], code: string, films: Movie[], name?: string): Want[] {
  const byName = name ? wantsWhere(wants, (copies) => copiesTitled(copies, name)) : [];
  const byCode = wants.filter(({ barcodes }) => barcodes.some((each) => isSameBarcode(each, code)));
  return [...new Set([...byCode, ...byName, ...films.flatMap((film) => wantsOfFilm(wants, film))])];
}

export const wantDetail = ({ edition, note }: Want): string =>
  joined(edition ? editionName(edition) : 'Any edition', note);

const standIns = new WeakMap<Want, Copy>();

/** A want as the copy that it would be, so that the shelf's search reads it. */
function asCopy(want: Want): Copy {
  const copy = standIns.get(want) ?? {
    ...columnOf(COPY_FIELDS, 'default'),
    ...want,
    notes: want.note,
    edition_hint: null,
    overall_grade: null,
    updated_at: want.created_at,
  };
  standIns.set(want, copy);
  return copy;
}

function wantsWhere(wants: Want[], choose: (copies: Copy[]) => Copy[]): Want[] {
  const byId = new Map(wants.map((want) => [want.id, want]));
  return choose(wants.map(asCopy)).map(({ id }) => byId.get(id) as Want);
}

export const searchWants = (wants: Want[], query: string): Want[] =>
  wantsWhere(wants, (copies) => searchShelf(copies, query).matches);
