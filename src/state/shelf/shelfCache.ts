import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { API_LEVEL } from '../../utils/contract/apiLevel';
import { type Copy, copy } from '../../utils/contract/copy';
import { COPY_FIELDS } from '../../utils/contract/copyFields';
import { EDITION_FIELDS } from '../../utils/contract/editionFields';
import { type FieldTable, mapTable } from '../../utils/contract/fieldTable';
import { readStored, storage } from '../../utils/device/storage';
import { newestFirst } from '../../utils/shelf/arrange';
import { keysOf } from '../../utils/shelf/copyKeys';

const MOST_COPIES = 100;
// At three bytes a character at worst, a piece stays under 1 MB. Android refuses values over 2.
const MOST_CHARACTERS = 300_000;

const choicesOf = (table: FieldTable): object =>
  mapTable(table, ({ choices = {} }) => Object.keys(choices));

/** What this app knows of a copy. Whatever else the server sent was dropped, or has a stand-in. */
const SIGNATURE = JSON.stringify([API_LEVEL, choicesOf(COPY_FIELDS), choicesOf(EDITION_FIELDS)]);

const manifest = z.object({
  signature: z.string().optional(),
  syncToken: z.string(),
  pieces: z.array(z.object({ key: z.string(), count: z.number() })),
});
const pieceOfShelf = z.array(copy);

interface Piece {
  key: string;
  copies: Copy[];
}

export interface WholeShelf {
  copies: Copy[];
  syncToken: string;
  /** The copies were read by an app with another signature, so a sync would not complete them. */
  isOutdated?: boolean;
}

export const breathe = (): Promise<void> => new Promise((resume) => setTimeout(resume));

/**
 * One account's shelf on the device. A piece is never overwritten: a change makes a new one, and
 * the manifest is written last, so a write that is cut short leaves the old shelf whole.
 */
export class ShelfCache {
  private pieces: Piece[] = [];

  constructor(private readonly prefix: string) {}

  /** Null unless every piece is there and sound. The newest tapes go to `preview` on the way. */
  async load(preview: (newest: Copy[]) => void): Promise<WholeShelf | null> {
    const stored = await readStored(`${this.prefix}manifest`, manifest);
    if (!stored) return null;
    const pieces: Piece[] = [];
    for (const { key, count } of stored.pieces) {
      const copies = await readStored(key, pieceOfShelf);
      if (copies?.length !== count) return null;
      copies.forEach(keysOf);
      if (pieces.push({ key, copies }) === 1 && stored.pieces.length > 1) {
        preview(copies);
        await breathe();
      }
    }
    this.pieces = pieces;
    const copies = pieces.flatMap((piece) => piece.copies).sort(newestFirst);
    const shelf = { copies, syncToken: stored.syncToken };
    return stored.signature === SIGNATURE ? shelf : { ...shelf, isOutdated: true };
  }

  /** Writes only the pieces that changed. */
  async save({ copies, syncToken, isOutdated }: WholeShelf): Promise<void> {
    const storedKeys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(`${this.prefix}piece/`),
    );
    const unplaced = new Map(copies.map((each) => [each.id, each]));
    const runs = this.pieces.map((piece) =>
      piece.copies.flatMap(({ id }) => unplaced.get(id) ?? []),
    );
    for (const run of runs) for (const { id } of run) unplaced.delete(id);
    runs[0] = [...unplaced.values(), ...(runs[0] ?? [])];

    const pieces: Piece[] = [];
    for (const [index, run] of runs.entries()) {
      const old = this.pieces[index];
      const isSame =
        old?.copies.length === run.length && run.every((each, at) => each === old.copies[at]);
      // Another tab of the browser may have removed it.
      pieces.push(...(isSame && storedKeys.includes(old.key) ? [old] : await this.write(run)));
    }

    const listed = pieces.map(({ key, copies }) => ({ key, count: copies.length }));
    const signature = isOutdated ? undefined : SIGNATURE;
    await storage.setItem(
      `${this.prefix}manifest`,
      JSON.stringify({ signature, syncToken, pieces: listed }),
    );
    this.pieces = pieces;
    await storage.removeMany(
      storedKeys.filter((key) => !pieces.some((piece) => piece.key === key)),
    );
  }

  /** Halves a run until it fits, which leaves each piece room to grow. */
  private async write(copies: Copy[]): Promise<Piece[]> {
    if (copies.length === 0) return [];
    const json = copies.length <= MOST_COPIES ? JSON.stringify(copies) : null;
    if (json === null || json.length > MOST_CHARACTERS) {
      const half = Math.ceil(copies.length / 2);
      return [
        ...(await this.write(copies.slice(0, half))),
        ...(await this.write(copies.slice(half))),
      ];
    }
    const key = `${this.prefix}piece/${uuid()}`;
    await storage.setItem(key, json);
    return [{ key, copies }];
  }
}
