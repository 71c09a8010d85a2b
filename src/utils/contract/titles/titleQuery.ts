import { year as validYear } from '../fields/values';
import { type TitleKeys, titleKeys } from './titleKeys';

/** One way to read what was typed. */
export interface Reading extends TitleKeys {
  title: string;
  year: number | null;
}

export function reading(title: string, year: number | null): Reading {
  return { ...titleKeys(title), title, year };
}

/** The year at either end of a text, and the rest of it. Null if it has none. */
export function splitYear(text: string): { title: string; year: number } | null {
  const atEnd = /^(.*[^\s,;([–-])[\s,;([–-]+(\d{4})[)\]]?$/.exec(text);
  const atStart = /^[([]?(\d{4})[\s,)\]-]+(.+)$/.exec(text);
  const [title, digits] = atEnd ? [atEnd[1], atEnd[2]] : [atStart?.[2], atStart?.[1]];
  const year = validYear.safeParse(Number(digits)).data;
  return year && title ? { title, year } : null;
}

/** A number at either end may be a year or part of the title, so both readings are tried. */
export function readQuery(text: string): Reading[] {
  const dated = splitYear(text);
  return [reading(text, null), ...(dated ? [reading(dated.title, dated.year)] : [])];
}
