import type { Copy } from '../contract/api/copy';
import { COPY_FIELDS } from '../contract/fields/copyFields';
import { EDITION_FIELDS } from '../contract/fields/editionFields';
import type { FieldTable } from '../contract/fields/fieldTable';
import { barcodeKeys } from '../contract/tapes/barcode';
import { containedTitles } from '../contract/tapes/editionDetails';
import { detailsOf } from '../contract/tapes/ownDetails';
import { foldText, squeeze } from '../contract/titles/fold';
import { titleKeys } from '../contract/titles/titleKeys';
import { type SearchedTitle, searchedTitle } from '../contract/titles/titleMatch';
import { fieldText } from '../text/fieldText';
import { gradeText, NOT_IDENTIFIED, STATUS_WORDS } from '../text/tapeText';

export interface CopyKeys {
  copy: Copy;
  /** Compares as plain text, because collation for each comparison is too slow on a phone. */
  filedAs: string;
  title: SearchedTitle;
  /** The title's `letterSet`. */
  letters: number;
  /** The words of every other field, each with a space on both sides. */
  details: string;
  /** The keys of its own barcode and of its edition's. */
  barcodes: string[];
}

type Values = Partial<Record<string, unknown>>;

const known = new WeakMap<Copy, CopyKeys>();
const DIGITS = 10;
// Folding keeps it, so that no phrase runs from one field into the next.
const BETWEEN_FIELDS = ' \u0001 ';
const UNIDENTIFIED = foldText(NOT_IDENTIFIED);
const NEVER_SEARCHED = ['grade', 'price', 'date'];

const withNumbersPadded = (folded: string): string =>
  folded.replace(/\d+/g, (number) => number.padStart(DIGITS, '0'));

const filed = new Map<string, string>();

/** Text that files "box 2" before "Box 10". Remembered, since thousands of tapes share a few of them. */
export function filingKey(text: string): string {
  const key = filed.get(text) ?? withNumbersPadded(foldText(text) || text);
  filed.set(text, key);
  return key;
}

/** "VA5048" and "VA-5048" both become "va 5048". */
export const splitAtDigits = (folded: string): string =>
  folded.replace(/([a-z])(?=\d)|(\d)(?=[a-z])/g, '$1$2 ');

/** One bit for each letter or digit of a text. Some share a bit, which only lets a few more through. */
export function letterSet(folded: string): number {
  let letters = 0;
  for (let at = 0; at < folded.length; at++) letters |= 1 << folded.charCodeAt(at);
  return letters;
}

/** The words in which a screen shows those values of a table that say something. */
function wordsFor(table: FieldTable): (values: Values | null) => string[] {
  const fields = Object.entries(table).filter(([, { kind }]) => !NEVER_SEARCHED.includes(kind));
  return (values) => {
    const words: string[] = [];
    if (!values) return words;
    fields.forEach((entry) => {
      const value = values[entry[0]];
      if (Array.isArray(value)) words.push(...(value as string[]));
      else if (value && value !== entry[1].default) {
        words.push(value === true ? entry[1].label : fieldText(entry[1], value as string));
      }
    });
    return words;
  };
}
const [editionWords, copyWords] = [wordsFor(EDITION_FIELDS), wordsFor(COPY_FIELDS)];

function wordsOf(copy: Copy, codes: string[][]): string {
  const { movie, edition, edition_hint: hint } = copy;
  const fields = [...editionWords(edition ?? hint), ...copyWords(copy)];
  if (edition) fields.push(STATUS_WORDS[edition.status] ?? '', ...editionWords(hint));
  const number = detailsOf(copy).catalog_number;
  const joinedNumber = number ? squeeze(number) : '';
  const folded = [
    foldText(fields.join(BETWEEN_FIELDS)),
    `${joinedNumber} ${splitAtDigits(joinedNumber)}`,
    movie.release_year,
    edition ? '' : UNIDENTIFIED,
    gradeText(copy.overall_grade).toLowerCase().replace('.', ' '),
    // As a box prints them: the middle ten, in two groups.
    ...codes.map(([key]) => key && `${key.slice(3, 8)} ${key.slice(8, 13)}`),
  ];
  return ` ${folded.join(BETWEEN_FIELDS)} `;
}

/** Worked out once for each copy, as it is loaded, so that sorting and searching never have to. */
export function keysOf(copy: Copy): CopyKeys {
  let keys = known.get(copy);
  if (!keys) {
    const title = titleKeys(copy.movie.title);
    const searched = searchedTitle(title);
    for (const other of containedTitles(detailsOf(copy)).map(titleKeys).map(searchedTitle)) {
      searched.whole = [...searched.whole, ...other.whole];
      searched.text += other.text;
    }
    const codes = [copy.barcode, copy.edition?.barcode].map((code) =>
      code ? barcodeKeys(code) : [],
    );
    keys = {
      copy,
      filedAs: withNumbersPadded(title.bare.join(' ')),
      title: searched,
      letters: letterSet(searched.text),
      details: wordsOf(copy, codes),
      barcodes: codes.flat(),
    };
    known.set(copy, keys);
  }
  return keys;
}

const listed = new WeakMap<Copy[], CopyKeys[]>();

/** The keys of a whole list, kept because it is searched again at every keystroke. */
export function keysOfAll(copies: Copy[]): CopyKeys[] {
  const keys = listed.get(copies) ?? copies.map(keysOf);
  listed.set(copies, keys);
  return keys;
}
