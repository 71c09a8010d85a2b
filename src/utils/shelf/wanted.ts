import { isSameBarcode } from '../contract/barcode';
import type { Copy } from '../contract/copy';
import { COPY_FIELDS } from '../contract/copyFields';
import type { Edition } from '../contract/edition';
import { columnOf } from '../contract/fieldTable';
import { type Movie, standsFor } from '../contract/movie';
import { joined } from '../contract/phrases';
import { titleKeys } from '../contract/titleKeys';
import type { Want } from '../contract/want';
import { editionName } from '../text/tapeText';
import { keysOf } from './copyKeys';
import { searchShelf } from './search';

export const ON_WANT_LIST = 'On your want list';

export const wantsOfFilm = (wants: Want[], film: Movie): Want[] => {
  const title = titleKeys(film.title);
  return wants.filter((want) => standsFor(want.movie, film, keysOf(asCopy(want)).title, title));
};

/** Whether a tape of this edition is what was wanted. */
export const isMetBy = (want: Want, edition: Edition | null): boolean =>
  !want.edition || want.edition.id === edition?.id;

/** The wants that a scanned code bears on: by its barcode, or by the films that it was found to be. */
export function wantsOfScan(wants: Want[], code: string, films: Movie[]): Want[] {
  const byCode = wants.filter(({ barcodes }) => barcodes.some((each) => isSameBarcode(each, code)));
  return [...new Set([...byCode, ...films.flatMap((film) => wantsOfFilm(wants, film))])];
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

export function searchWants(wants: Want[], query: string): Want[] {
  const byId = new Map(wants.map((want) => [want.id, want]));
  return searchShelf(wants.map(asCopy), query).matches.map(({ id }) => byId.get(id) as Want);
}
