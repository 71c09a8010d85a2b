import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../operatorError';
import { migrate, rebuildTables, requireKnown } from '../migrate';
import type { Operator, Query } from '../operator';
import { type Release, thisRelease } from '../release';
import { FORMAT, type Header, LAST_LINE, startsBackup, type Table, tablesToCopy } from './format';

const damaged = (): OperatorError =>
  new OperatorError('That file is cut off, damaged or not a backup. Nothing was changed.');

// Not readline, which also breaks at U+2028, a character that notes may hold.
async function* linesOf(file: string): AsyncGenerator<string, undefined> {
  const text = pipeline(createReadStream(file), createGunzip(), () => undefined);
  let unfinished = '';
  try {
    for await (const chunk of text.setEncoding('utf8')) {
      const lines = (chunk as string).split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      yield* lines;
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code?.startsWith('Z_') ? damaged() : error;
  }
}

/** Reads the file to its end, where gzip's checksum is, before any of it is believed. */
async function verifiedHeader(file: string, release: Release): Promise<Header> {
  let [first, last]: (string | undefined)[] = [];
  for await (last of linesOf(file)) first ??= last;
  if (!first || !startsBackup(first) || last !== LAST_LINE) throw damaged();
  const header = JSON.parse(first) as Header;
  requireKnown(header.version > FORMAT.version ? ['?'] : header.migrations, 'That backup', release);
  return header;
}

export async function isBackup(file: string): Promise<boolean> {
  const lines = linesOf(file);
  const first = await lines.next().catch(() => undefined);
  await lines.return(undefined);
  return startsBackup(first?.value ?? '');
}

async function requireEmpty(query: Query, release: Release): Promise<void> {
  for (const { name } of await tablesToCopy(query, release)) {
    await query(`lock table ${name}`);
    if ((await query(`select from ${name} limit 1`)).length === 0) continue;
    throw new OperatorError(
      'This database has data. Restore into a new DATA_DIR or an empty database. Nothing was changed.',
    );
  }
}

/** Rows can then come in any order, whichever tables refer to each other or to themselves. */
async function withoutForeignKeys(
  query: Query,
  tables: Table[],
  load: () => Promise<void>,
): Promise<void> {
  const keys = await query<Record<'relation' | 'name' | 'definition', string>>(
    `
    select conrelid::regclass as relation, quote_ident(conname) as name,
      pg_get_constraintdef(key.oid) as definition
    from pg_constraint key where contype = 'f' and conrelid = any ($1::regclass[])`,
    [tables.map(({ name }) => name)],
  );
  for (const { relation, name } of keys)
    await query(`alter table ${relation} drop constraint ${name}`);
  await load();
  await query('set constraints all immediate');
  for (const { relation, name, definition } of keys) {
    await query(`alter table ${relation} add constraint ${name} ${definition}`);
  }
}

async function keysOfFirst(query: Query, rows: string): Promise<string[]> {
  const keys = await query<{ key: string }>('select json_object_keys($1::json -> 0) as key', [
    rows,
  ]);
  return keys.map(({ key }) => key);
}

/** A backup may have columns of the operator's own, and one by 0.2.0 whole tables. They go into `passedOver`. */
async function loadRows(
  query: Query,
  file: string,
  tables: Table[],
  passedOver: Set<string>,
): Promise<void> {
  const lines = linesOf(file);
  const started = new Set<string>();
  await lines.next();
  for await (const line of lines) {
    if (line === LAST_LINE) continue;
    const table = tables.find(({ name }) => line.startsWith(`${name}\t`));
    if (!line.includes('\t')) throw damaged();
    if (!table) {
      passedOver.add(`table ${line.slice(0, line.indexOf('\t'))}`);
      continue;
    }
    const { name, columns } = table;
    const rows = line.slice(name.length + 1);
    if (!started.has(name)) {
      const known = columns.replaceAll('"', '').split(', ');
      for (const column of await keysOfFirst(query, rows))
        if (!known.includes(column)) passedOver.add(`column ${name}.${column}`);
      started.add(name);
    }
    // Not jsonb, which holds 256 MB at most.
    await query(
      `insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, $1)`,
      [rows],
    );
  }
  await query(`analyze ${tables.map((table) => table.name).join(', ')}`);
}

/**
 * Rebuilds the tables that the backup was taken from, loads it, and migrates on: all or nothing. Returns
 * the tables and columns in it that are not the server's.
 */
export async function restore(
  operator: Operator,
  file: string,
  release: Release = thisRelease(),
): Promise<string[]> {
  const header = await verifiedHeader(file, release);
  const passedOver = new Set<string>();
  await operator.transaction(async (query) => {
    await requireEmpty(query, release);
    await rebuildTables(query, header.migrations, release);
    const tables = await tablesToCopy(query, release);
    await withoutForeignKeys(query, tables, () => loadRows(query, file, tables, passedOver)).catch(
      (error: Error & { code?: string }) => {
        // A value or a rule that the database refused.
        throw /^2[23]/.test(error.code ?? '') ? damaged() : error;
      },
    );
    await migrate(query, release);
  });
  return [...passedOver];
}
