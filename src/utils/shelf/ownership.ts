import { keysInTurn } from '../contract/barcode';
import type { Copy } from '../contract/copy';
import { counted } from '../text/phrases';
import { gradeText } from '../text/tapeText';
import { keysOf } from './copyKeys';

export function copiesWithBarcode(copies: Copy[], barcode: string): Copy[] {
  const found = keysInTurn(barcode).map((wanted) =>
    copies.filter((copy) => keysOf(copy).barcodes.some((key) => wanted.includes(key))),
  );
  return found.find((some) => some.length > 0) ?? [];
}

export function ownedLine(copies: Copy[], what: string): string[] {
  if (copies.length === 0) return [];
  const grades = copies.slice(0, 8).map((copy) => gradeText(copy.overall_grade));
  return [`You own ${counted(copies.length, 'copy', 'copies')} of ${what}: ${grades.join(', ')}`];
}

/** What the collector has of these films, apart from the copies already accounted for. */
export function otherCopyLines(copies: Copy[], movieIds: string[], apartFrom: Copy[]): string[] {
  const others = copies.filter(
    (copy) => movieIds.includes(copy.movie.id) && !apartFrom.includes(copy),
  );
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
