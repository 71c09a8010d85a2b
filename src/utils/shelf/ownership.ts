import type { Copy } from '../contract/api/copy';
import type { Edition } from '../contract/api/edition';
import { type Movie, standsFor } from '../contract/api/movie';
import { groupedBy, uniqueBy } from '../contract/common/groups';
import { counted } from '../contract/common/phrases';
import { isSameBarcode, keysInTurn } from '../contract/tapes/barcode';
import { readLoosely } from '../contract/titles/looseTitle';
import { areSameTitle, titleKeys } from '../contract/titles/titleKeys';
import { gradeText } from '../text/tapeText';
import { keysOf } from './copyKeys';

const indexes = new WeakMap<Copy[], Map<string, Copy[]>>();

function byBarcodeKey(copies: Copy[]): Map<string, Copy[]> {
  const index = indexes.get(copies) ?? groupedBy(copies, (copy) => keysOf(copy).barcodes);
  indexes.set(copies, index);
  return index;
}

export function copiesWithBarcode(copies: Copy[], barcode: string): Copy[] {
  const index = byBarcodeKey(copies);
  const found = keysInTurn(barcode).map((wanted) => [
    ...new Set(wanted.flatMap((key) => index.get(key) ?? [])),
  ]);
  return found.find((some) => some.length > 0) ?? [];
}

/** The editions on the shelf that the server would give for this code. */
export function ownedEditionsWith(copies: Copy[], code: string): Edition[] {
  const editions = copiesWithBarcode(copies, code).flatMap(({ edition }) =>
    edition?.barcode && edition.status !== 'rejected' && isSameBarcode(edition.barcode, code)
      ? [edition]
      : [],
  );
  return uniqueBy(editions, ({ id }) => id);
}

export function ownedLine(copies: Copy[], what: string): string[] {
  if (copies.length === 0) return [];
  const grades = copies
    .slice(0, 8)
    .map(({ overall_grade, mold }) => gradeText(overall_grade) + (mold ? ' with mold' : ''));
  return [`You own ${counted(copies.length, 'copy', 'copies')} of ${what}: ${grades.join(', ')}`];
}

export function copiesOfFilm(copies: Copy[], film: Movie): Copy[] {
  const title = titleKeys(film.title);
  return copies.filter((copy) => standsFor(copy.movie, film, keysOf(copy).title, title));
}

/** Tapes that have a film of this name on them, whatever its year. */
export function copiesTitled(copies: Copy[], name: string): Copy[] {
  const readings = readLoosely(name);
  return copies.filter((copy) =>
    readings.some((reading) => areSameTitle(keysOf(copy).title, reading)),
  );
}

/** What the collector has of these films, apart from the copies already accounted for. */
export function otherCopyLines(copies: Copy[], films: Movie[], apartFrom: Copy[]): string[] {
  const ofFilms = new Set(films.flatMap((film) => copiesOfFilm(copies, film)));
  const others = [...ofFilms].filter((copy) => !apartFrom.includes(copy));
  return [
    ...ownedLine(
      others.filter((copy) => copy.edition),
      'another edition of this film',
    ),
    ...ownedLine(
      others.filter((copy) => !copy.edition),
      'this film, edition not identified',
    ),
  ];
}

/** The unidentified copies that a tape of this film, with this code on its box, could be. */
export function copiesItCouldBe(copies: Copy[], film: Movie, code: string | undefined): Copy[] {
  const ofFilm = new Set(copiesOfFilm(copies, film));
  return copies.filter((copy) => {
    if (copy.edition) return false;
    const own = copy.barcode;
    return own && code ? isSameBarcode(own, code) : ofFilm.has(copy);
  });
}
