import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Layout } from '../../../src/utils/contract/api/imports';
import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { storedKeys } from '../../../src/utils/contract/titles/titleKeys';
import type { Transaction } from '../../db/viewer';
import type { OwnCopy } from '../shelf/ownCopies';
import { leftOut, type Outcome } from './outcome';
import { copyOfRow, newTitleOf, wantNoteOf } from './rowCopy';
import { updateOf } from './rowUpdate';
import type { SheetRow } from './sheet/readRow';

export interface SettledRow {
  line: number;
  row: SheetRow;
  outcome: Outcome;
  /** The copy that it updates. */
  own?: OwnCopy;
}

interface OpenImport {
  id: string;
  layout: Layout;
}

const TOO_LONG = leftOut(
  `Its notes and other cells come to over ${LIMITS.notes} characters. Correct it in the file.`,
);

/** Rows with one title and year share one id, and so one new movie. */
function newTitle(importId: string, row: SheetRow): object {
  const fields = { ...newTitleOf(row), imdb_id: row.imdb_id, claimed_tmdb_id: row.tmdb_id };
  const hex = createHash('sha256')
    .update(JSON.stringify([importId, fields]))
    .digest('hex');
  const id = hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  return { id, ...fields, keys: storedKeys(fields.title) };
}

function recordOf({ line, row, outcome, own }: SettledRow, { id, layout }: OpenImport): object {
  const { state, movie, edition, reason = null, options = [] } = outcome;
  const isReady = state === 'matched' || state === 'new_title';
  const update = own && isReady ? updateOf(own, row, outcome, layout) : undefined;
  const brief = { title: row.title, year: row.year, copies: row.copies, messages: [], options: [] };
  const reading = { ...brief, reason, options, ...copyOfRow(row, outcome), ...update };
  const record = {
    line,
    state,
    owned: 0,
    copy_id: own?.id,
    movie_id: movie?.id,
    edition_id: edition?.id,
  };

  const want = row.isWanted ? { note: wantNoteOf(reading.copy, outcome) } : undefined;

  if (((want?.note ?? reading.copy.notes)?.length ?? 0) > LIMITS.notes) {
    return { ...record, state: TOO_LONG.state, reading: { ...brief, reason: TOO_LONG.reason } };
  }
  if (update?.changes.length === 0)
    return { ...record, state: 'left_out', owned: 1, reading: brief };
  return {
    ...record,
    reading: { ...reading, want, new_title: state === 'new_title' ? newTitle(id, row) : undefined },
  };
}

/** With `onlyUnread`, a choice that the user made meanwhile stands. */
export async function storeRows(
  db: Transaction,
  open: OpenImport,
  rows: SettledRow[],
  onlyUnread: boolean,
): Promise<void> {
  const lines = rows.map(({ line }) => line);
  await sql`
    update import_rows r
    set (state, reading, movie_id, edition_id, copy_id, owned) =
      (given.state, given.reading, given.movie_id, given.edition_id, given.copy_id, given.owned)
    from jsonb_to_recordset(${JSON.stringify(rows.map((row) => recordOf(row, open)))})
      as given (line int, state text, reading jsonb, movie_id uuid, edition_id uuid, copy_id uuid, owned int)
    where r.import_id = ${open.id} and r.line = given.line
      and r.line between ${Math.min(...lines)} and ${Math.max(...lines)}
      and (r.state = 'unread' or not ${onlyUnread})`.execute(db);
}
