import type { Copy } from '../api/copy';
import type { Movie } from '../api/movie';
import { groupedBy } from '../common/groups';
import { EDITION_FIELDS, type EditionField } from '../fields/editionFields';
import { pick } from '../fields/fieldTable';
import { barcodeKeys } from './barcode';
import {
  companyKey,
  type Details,
  isSameCompanyKey,
  isWithin,
  statedFields,
  type Wording,
  wordingOf,
} from './editionDetails';
import { detailsBeyond } from './ownDetails';

export type Unidentified = Pick<Copy, 'edition_hint' | 'barcode'> & { movie: Pick<Movie, 'id'> };

/** All that a copy with no edition says of one. */
export function detailsOfCopy({ edition_hint, barcode }: Unidentified): Details {
  const details = { ...edition_hint, barcode };
  return pick(details, statedFields(details));
}

/** One detail, ready to be compared with many. */
interface Said extends Wording {
  /** The keys of a barcode, or a company's one. */
  keys: string[];
}

const prepared = new WeakMap<Details, Map<EditionField, Said>>();
const isCompany = (name: EditionField): boolean => name === 'distributor' || name === 'studio';

function saidIn(details: Details): Map<EditionField, Said> {
  let said = prepared.get(details);
  if (!said) {
    prepared.set(details, (said = new Map<EditionField, Said>()));
    for (const name of statedFields(details).filter((each) => EDITION_FIELDS[each].tellsApart)) {
      const text = `${details[name]}`;
      const keys =
        name === 'barcode' ? barcodeKeys(text) : [isCompany(name) ? companyKey(text) : ''];
      said.set(name, { ...wordingOf(text), keys });
    }
  }
  return said;
}

function agree(name: EditionField, one: Said, other: Said): boolean {
  if (name === 'barcode') return one.keys.some((key) => other.keys.includes(key));
  return (
    isWithin(one, other) ||
    isWithin(other, one) ||
    isSameCompanyKey(one.keys[0] ?? '', other.keys[0] ?? '')
  );
}

/** The fields that tell editions apart in which both say something, and not the same. */
export function disagreements(one: Details, other: Details): EditionField[] {
  const [others, names] = [saidIn(other), [] as EditionField[]];
  for (const [name, said] of saidIn(one))
    if (!agree(name, said, others.get(name) ?? said)) names.push(name);
  return names;
}

export const disagree = (one: Details, other: Details): boolean =>
  disagreements(one, other).length > 0;

export const MARKS = ['barcode', 'catalog_number', 'distributor'] as const;
export type Mark = (typeof MARKS)[number];

/** What two descriptions of one edition may be expected to share, as keys to find each other by. */
export const marksOf = (details: Details): string[] =>
  MARKS.flatMap((name) => {
    const said = saidIn(details).get(name);
    const keys = name === 'barcode' ? said?.keys : said && [said.squeezed];
    return keys?.map((key) => `${name} ${key}`) ?? [];
  });

/** The best sign that two descriptions of a film's tape are of one edition. Null if there is none. */
export function sharedMark(one: Details, other: Details): Mark | null {
  for (const name of MARKS) {
    const [a, b] = [saidIn(one).get(name), saidIn(other).get(name)];
    if (!a || !b) continue;
    if (name === 'barcode') return agree(name, a, b) ? name : null;
    if (a.squeezed === b.squeezed && (name === 'catalog_number' || !disagree(one, other)))
      return name;
  }
  return null;
}

export interface Submission<Item> {
  details: Details;
  copies: [Item, ...Item[]];
}

// Far more editions of one film than anybody owns. It keeps the comparing linear.
export const MOST_COMPARED = 100;

const canJoin = (one: Details, other: Details): boolean =>
  !!sharedMark(one, other) && !disagree(one, other);

/** All that two descriptions say, each detail in its fuller wording. */
function together(known: Details, details: Details): Details {
  const more = detailsBeyond(details, known);
  return more || (details.barcode && !known.barcode) ? { ...details, ...known, ...more } : known;
}

/** Whether it could be of either of two editions that these others tell apart. */
function isAmbiguous(details: Details, others: Details[]): boolean {
  let known = details;
  for (const other of others.filter((each) => canJoin(details, each))) {
    if (disagree(known, other)) return true;
    known = together(known, other);
  }
  return false;
}

function editionsOfFilm<Item extends Unidentified>(copies: Item[]): Submission<Item>[] {
  const alike = [
    ...groupedBy(copies, (copy) => [JSON.stringify(detailsOfCopy(copy))]).values(),
  ] as Submission<Item>['copies'][];
  const described = alike
    .map((same) => ({ details: detailsOfCopy(same[0]), copies: same }))
    .filter(({ details }) => marksOf(details).length > 0);
  const compared = described.slice(0, MOST_COMPARED).map(({ details }) => details);
  const joinable: Submission<Item>[] = [];
  return described.filter((each) => {
    if (isAmbiguous(each.details, compared)) return true;
    const same = joinable
      .slice(-MOST_COMPARED)
      .find(({ details }) => canJoin(details, each.details));
    if (!same) return joinable.push(each);
    same.details = together(same.details, each.details);
    same.copies.push(...each.copies);
    return false;
  });
}

/**
 * The editions that these copies describe, each once. A copy that says too little is passed over, and one
 * that could be of several is joined with none.
 */
export function editionsDescribedBy<Item extends Unidentified>(copies: Item[]): Submission<Item>[] {
  return [...groupedBy(copies, ({ movie }) => [movie.id]).values()].flatMap(editionsOfFilm);
}
