import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { API_LEVEL } from '../../utils/contract/api/apiLevel';
import { COPY_FIELDS } from '../../utils/contract/fields/copyFields';
import { EDITION_FIELDS } from '../../utils/contract/fields/editionFields';
import { type FieldTable, mapTable } from '../../utils/contract/fields/fieldTable';
import { newestFirst } from '../../utils/contract/api/paging';
import { readStored, storage } from '../../utils/device/storage';

const MOST_ITEMS = 100;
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

interface Piece<Item> {
  key: string;
  items: Item[];
}

export interface WholeList<Item> {
  items: Item[];
  syncToken: string;
  /** The items were read by an app with another signature, so a sync would not complete them. */
  isOutdated?: boolean;
}

export const breathe = (): Promise<void> => new Promise((resume) => setTimeout(resume));

/**
 * A long list on the device, newest first. A piece is never overwritten: a change makes a new one, and
 * the manifest is written last, so a write that is cut short leaves the old list whole.
 */
export class ListCache<Item extends { id: string; created_at: string }> {
  private pieces: Piece<Item>[] = [];

  /** `prepare` sees each item as its piece is read, which spreads that work out. */
  constructor(
    private readonly prefix: string,
    private readonly item: z.ZodType<Item>,
    private readonly prepare: (item: Item) => unknown = () => undefined,
  ) {}

  /** Null unless every piece is there and sound. The newest items go to `preview` on the way. */
  async load(preview?: (newest: Item[]) => void): Promise<WholeList<Item> | null> {
    const stored = await readStored(`${this.prefix}manifest`, manifest);
    if (!stored) return null;
    const pieces: Piece<Item>[] = [];
    const piece = z.array(this.item);
    for (const { key, count } of stored.pieces) {
      const items = await readStored(key, piece);
      if (items?.length !== count) return null;
      items.forEach(this.prepare);
      if (pieces.push({ key, items }) === 1 && stored.pieces.length > 1) {
        preview?.(items);
        await breathe();
      }
    }
    this.pieces = pieces;
    const list = {
      items: pieces.flatMap(({ items }) => items).sort(newestFirst),
      syncToken: stored.syncToken,
    };
    return stored.signature === SIGNATURE ? list : { ...list, isOutdated: true };
  }

  /** Writes only the pieces that changed. */
  async save({ items, syncToken, isOutdated }: WholeList<Item>): Promise<void> {
    const storedKeys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(`${this.prefix}piece/`),
    );
    const unplaced = new Map(items.map((each) => [each.id, each]));
    const runs = this.pieces.map((piece) =>
      piece.items.flatMap(({ id }) => unplaced.get(id) ?? []),
    );
    for (const run of runs) for (const { id } of run) unplaced.delete(id);
    runs[0] = [...unplaced.values(), ...(runs[0] ?? [])];

    const pieces: Piece<Item>[] = [];
    for (const [index, run] of runs.entries()) {
      const old = this.pieces[index];
      const isSame =
        old?.items.length === run.length && run.every((each, at) => each === old.items[at]);
      // Another tab of the browser may have removed it.
      pieces.push(...(isSame && storedKeys.includes(old.key) ? [old] : await this.write(run)));
    }

    const listed = pieces.map(({ key, items }) => ({ key, count: items.length }));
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
  private async write(items: Item[]): Promise<Piece<Item>[]> {
    if (items.length === 0) return [];
    const json = items.length <= MOST_ITEMS ? JSON.stringify(items) : null;
    if (json === null || json.length > MOST_CHARACTERS) {
      const half = Math.ceil(items.length / 2);
      return [
        ...(await this.write(items.slice(0, half))),
        ...(await this.write(items.slice(half))),
      ];
    }
    const key = `${this.prefix}piece/${uuid()}`;
    await storage.setItem(key, json);
    return [{ key, items }];
  }
}
