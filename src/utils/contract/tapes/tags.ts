import * as z from 'zod';
import { text } from '../fields/values';
import { uniqueBy } from '../common/groups';
import { LIMITS } from '../fields/limits';

const { count, length } = LIMITS.tags;

/** Of two that differ only in letter case, the first stays. */
const withoutRepeats = (tags: string[]): string[] =>
  uniqueBy(tags.filter(Boolean), (tag) => tag.toLowerCase());

export const tags = z
  .array(text(length), 'Send the tags as a list.')
  .overwrite(withoutRepeats)
  .max(count, `A tape can have ${count} tags at most.`);

/** Tags as one line, for a form or a cell. One that has a separator in it is quoted. */
export const joinTags = (list: string[]): string =>
  list.map((tag) => (/[,;"\n]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join(', ');

export function splitTags(line: string): string[] {
  const parts = line.match(/"(?:[^"]|"")*"(?= *(?:[,;\n]|$))|[^,;\s][^,;\n]*/g) ?? [];
  return parts.map((part) => /^"([^]*)"$/.exec(part)?.[1]?.replaceAll('""', '"') ?? part.trim());
}

export function retagged(had: string[], added: string[] = [], removed: string[] = []): string[] {
  const gone = removed.map((tag) => tag.toLowerCase());
  return withoutRepeats([...had.filter((tag) => !gone.includes(tag.toLowerCase())), ...added]);
}
