import { year as validYear } from '../../../../src/utils/contract/fields';
import { type TitleKeys, titleKeys } from './titleKeys';

/** One way to read what was typed. */
export interface Reading extends TitleKeys {
  title: string;
  year: number | null;
}

export interface Link {
  tmdbId?: number;
  imdbId?: string;
}

export function readLink(text: string): Link | null {
  const imdbId = /\btt\d{7,10}\b/i.exec(text)?.[0].toLowerCase();
  const tmdbId = /themoviedb\.org\/(?:[\w-]+\/)?movie\/([1-9]\d{0,8})(?!\d)/i.exec(text)?.[1];
  if (imdbId) return { imdbId };
  return tmdbId ? { tmdbId: Number(tmdbId) } : null;
}

export function reading(title: string, year: number | null): Reading {
  return { ...titleKeys(title), title, year };
}

/** A number at either end may be a year or part of the title, so both readings are tried. */
export function readQuery(text: string): Reading[] {
  const parts =
    /^(?<title>.*[^\s,([-])[\s,([-]+(?<year>\d{4})[)\]]?$/.exec(text) ??
    /^[([]?(?<year>\d{4})[\s,)\]-]+(?<title>.+)$/.exec(text);
  const year = validYear.safeParse(Number(parts?.groups?.year)).data;
  const title = parts?.groups?.title;
  return year && title ? [reading(text, null), reading(title, year)] : [reading(text, null)];
}
