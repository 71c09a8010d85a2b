import {
  EDITION_FIELD_NAMES,
  EDITION_FIELDS,
  type EditionField,
  type EditionFields,
} from '../fields/editionFields';
import { pick } from '../fields/fieldTable';
import { foldText, squeeze } from '../titles/fold';

export type Details = Partial<EditionFields>;

/** "Vestron" says nothing that "Vestron Video" does not, nor "VA-5048" that "VA 5048" does not. */
export function isSaidBy(noted: string, known: string): boolean {
  return (
    squeeze(noted) === squeeze(known) || ` ${foldText(known)} `.includes(` ${foldText(noted)} `)
  );
}

/** The fields in which a collector's own record says something else than the edition, or more. */
export function differingFields(noted: Details, edition: Details): EditionField[] {
  return EDITION_FIELD_NAMES.filter((name) => {
    const [own, known] = [noted[name], edition[name]];
    // A copy has a barcode of its own.
    if (name === 'barcode' || own == null || own === '' || own === known) return false;
    return EDITION_FIELDS[name].kind !== 'text' || !isSaidBy(`${own}`, `${known ?? ''}`);
  });
}

/** The fields that hold something other than their default. */
export const filledFields = (details: Details): EditionField[] =>
  EDITION_FIELD_NAMES.filter(
    (name) => details[name] && details[name] !== EDITION_FIELDS[name].default,
  );

/** What is left of a copy's own details once it has this edition. Null if the edition says it all. */
export function detailsBeyond(noted: Details, edition: Details): Details | null {
  const left = differingFields(pick(noted, filledFields(noted)), edition);
  return left.length > 0 ? pick(noted, left) : null;
}

export const containedTitles = ({ also_contains }: Details): string[] =>
  also_contains
    ?.split('\n')
    .map((line) => line.trim())
    .filter(Boolean) ?? [];

const COMMON_WORDS =
  /^(the|home|videos?|ent|entertainment|inc|ltd|co|corp|films?|pictures|international|intl)$/;

/** "Media Home Ent." and "Media Home Entertainment" are one company, and so are "Warner" and "Warner Bros." */
export function isSameCompany(one: string, other: string): boolean {
  const [a = '', b = ''] = [one, other].map(
    (name) =>
      foldText(name)
        .split(' ')
        .filter((word) => !COMMON_WORDS.test(word))
        .join('') || squeeze(name),
  );
  return a !== '' && b !== '' && (a.startsWith(b) || b.startsWith(a));
}
