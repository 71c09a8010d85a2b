import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { EDITION_FIELD_NAMES } from '../../../src/utils/contract/editionFields';
import { foldText } from '../../../src/utils/contract/fold';
import { LIMITS } from '../../../src/utils/contract/limits';
import { headerOf } from '../../../src/utils/contract/sheetColumns';
import { storedKeys } from '../../../src/utils/contract/titleKeys';
import type { Transaction } from '../../db/viewer';
import type { Outcome } from './matchRow';
import type { SheetRow } from './sheet/readRow';

export interface MatchedRow {
  line: number;
  row: SheetRow;
  outcome: Outcome;
}

/** Rows with one title and year share one id, and so one new movie. */
function newTitle(importId: string, { title, year }: SheetRow): object {
  const hex = createHash('sha256')
    .update(JSON.stringify([importId, title, year]))
    .digest('hex');
  const id = hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  return { id, title, release_year: year, keys: storedKeys(title) };
}

/** Where the row says something else than its matched edition does, the notes keep that. */
function notesFor({ row: { copy }, outcome: { edition } }: MatchedRow): string | null {
  const differing = EDITION_FIELD_NAMES.filter((field) => field !== 'barcode')
    .map(
      (field) =>
        [
          headerOf(field),
          `${copy.edition_hint?.[field] ?? ''}`,
          `${edition?.[field] ?? ''}`,
        ] as const,
    )
    .filter(([, written, known]) => edition && written && foldText(written) !== foldText(known))
    .map(([label, written]) => `${label}: ${written}`);
  const notes = [copy.notes, ...differing].filter(Boolean).join('\n');
  return notes.length > LIMITS.notes ? (copy.notes ?? null) : notes || null;
}

/** With `onlyUnread`, a choice that the user made meanwhile stands. */
export async function storeRows(
  db: Transaction,
  importId: string,
  rows: MatchedRow[],
  onlyUnread: boolean,
): Promise<void> {
  const records = rows.map((matched) => {
    const { title, year, copies, messages, copy } = matched.row;
    const { state, movie_id, edition, reason = null, options = [] } = matched.outcome;
    const new_title =
      state === 'matched' && !movie_id ? newTitle(importId, matched.row) : undefined;
    const reading = {
      title,
      year,
      copies,
      messages,
      reason,
      options,
      new_title,
      copy: { ...copy, notes: notesFor(matched) },
    };
    return { line: matched.line, state, movie_id, edition_id: edition?.id, reading };
  });
  const lines = rows.map(({ line }) => line);
  await sql`
    update import_rows r
    set state = given.state, reading = given.reading, movie_id = given.movie_id, edition_id = given.edition_id
    from jsonb_to_recordset(${JSON.stringify(records)})
      as given (line int, state text, reading jsonb, movie_id uuid, edition_id uuid)
    where r.import_id = ${importId} and r.line = given.line
      and r.line between ${Math.min(...lines)} and ${Math.max(...lines)}
      and (r.state = 'unread' or not ${onlyUnread})`.execute(db);
}
