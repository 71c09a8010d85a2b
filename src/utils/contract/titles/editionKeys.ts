import { linesOf } from '../common/phrases';
import { EDITION_FIELDS } from '../fields/editionFields';
import { namesOf } from '../fields/fieldTable';
import type { Details } from '../tapes/editionDetails';
import { foldText, squeeze } from './fold';

const SEARCHED = namesOf(EDITION_FIELDS, ({ searched }) => searched);

/** Cut short, since folding can lengthen text beyond what an index holds. */
export const cutKey = (folded: string): string => [...folded].slice(0, 100).join('');

/** A company or a catalog number, as the catalog compares it. */
export const nameKey = (text: string | null | undefined): string => cutKey(squeeze(text ?? ''));

export interface EditionKeys {
  words: string[];
  number_key: string | null;
  studio_key: string;
  distributor_key: string;
}

/** What is stored for finding an edition: each line's words, those run together, and its digits. */
export function editionKeys(details: Details): EditionKeys {
  const words = SEARCHED.flatMap((name) => linesOf(`${details[name] ?? ''}`))
    .map(foldText)
    .flatMap((line) => [...line.split(' '), line.replaceAll(' ', ''), line.replace(/\D/g, '')]);
  return {
    words: words.filter(Boolean).map(cutKey),
    number_key: nameKey(details.catalog_number) || null,
    studio_key: nameKey(details.studio),
    distributor_key: nameKey(details.distributor),
  };
}
