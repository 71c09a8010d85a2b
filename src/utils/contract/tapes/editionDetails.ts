import { linesOf } from '../common/phrases';
import {
  EDITION_FIELD_NAMES,
  EDITION_FIELDS,
  type EditionField,
  type EditionFields,
} from '../fields/editionFields';
import { foldText, squeeze } from '../titles/fold';

export type Details = Partial<EditionFields>;

/** A text in the two forms in which it is compared. Folding is slow, so whatever compares often keeps this. */
export interface Wording {
  spaced: string;
  squeezed: string;
}

export function wordingOf(text: string): Wording {
  const folded = foldText(text);
  return { spaced: ` ${folded} `, squeezed: folded.replaceAll(' ', '') };
}

export const isWithin = (noted: Wording, known: Wording): boolean =>
  noted.squeezed === known.squeezed || known.spaced.includes(noted.spaced);

/** "Vestron" says nothing that "Vestron Video" does not, nor "VA-5048" that "VA 5048" does not. */
export const isSaidBy = (noted: string, known: string): boolean =>
  isWithin(wordingOf(noted), wordingOf(known));

/** The fields that say something. A plain "no" does, but a blank or "Unknown" does not. */
export const statedFields = (details: Details): EditionField[] =>
  EDITION_FIELD_NAMES.filter((name) => {
    const { kind, default: blank } = EDITION_FIELDS[name];
    return (details[name] ?? '') !== '' && (kind !== 'choice' || details[name] !== blank);
  });

/** The fields in which a collector's own record says something else than the edition, or more. */
export function differingFields(noted: Details, edition: Details): EditionField[] {
  return statedFields(noted).filter((name) => {
    const [own, known] = [noted[name], edition[name]];
    // A copy has a barcode of its own.
    if (name === 'barcode' || own === known) return false;
    return EDITION_FIELDS[name].kind !== 'text' || !isSaidBy(`${own}`, `${known ?? ''}`);
  });
}

/** The fields that hold something other than their default. */
export const filledFields = (details: Details): EditionField[] =>
  EDITION_FIELD_NAMES.filter(
    (name) => details[name] && details[name] !== EDITION_FIELDS[name].default,
  );

export const containedTitles = ({ also_contains }: Details): string[] =>
  linesOf(also_contains ?? '');

const COMMON_WORDS =
  /^(the|home|videos?|ent|entertainment|inc|ltd|co|corp|films?|pictures|international|intl)$/;

/** A company's name without the words that many have. */
export const companyKey = (name: string): string =>
  foldText(name)
    .split(' ')
    .filter((word) => !COMMON_WORDS.test(word))
    .join('') || squeeze(name);

export const isSameCompanyKey = (a: string, b: string): boolean =>
  a !== '' && b !== '' && (a.startsWith(b) || b.startsWith(a));

/** "Media Home Ent." and "Media Home Entertainment" are one company, and so are "Warner" and "Warner Bros." */
export const isSameCompany = (one: string, other: string): boolean =>
  isSameCompanyKey(companyKey(one), companyKey(other));
