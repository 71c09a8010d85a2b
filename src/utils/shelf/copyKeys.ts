import { barcodeKeys } from '../contract/barcode';
import type { Copy } from '../contract/copy';
import { articleFirst, foldText, withoutArticle } from '../contract/fold';

export interface CopyKeys {
  /** Compares as plain text, because collation for each comparison is too slow on a phone. */
  title: string;
  /** Every searched field, folded and without spaces. */
  text: string;
  barcodes: string[];
}

const known = new WeakMap<Copy, CopyKeys>();
const DIGITS = 10;

/** Worked out once for each copy, as it is loaded, so that sorting and searching never have to. */
export function keysOf(copy: Copy): CopyKeys {
  let keys = known.get(copy);
  if (!keys) {
    const edition = copy.edition ?? copy.edition_hint;
    const title = foldText(articleFirst(copy.movie.title));
    const barcodes = edition?.barcode ? barcodeKeys(edition.barcode) : [];
    const others = [edition?.distributor, edition?.catalog_number, copy.found_where, copy.notes];
    const fields = [title, ...others.map((field) => (field ? foldText(field) : '')), ...barcodes];
    keys = {
      title: withoutArticle(title).replace(/\d+/g, (number) => number.padStart(DIGITS, '0')),
      text: fields.join('|').replace(/ /g, ''),
      barcodes,
    };
    known.set(copy, keys);
  }
  return keys;
}
