import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { realpath, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { appliedMigrations } from '../migrate';
import type { Operator, Query } from '../operator';
import { type Release, thisRelease } from '../release';
import { FORMAT, type Header, LAST_LINE, type Table, tablesToCopy } from './format';

const BATCH_ROWS = 1000;
/** A larger row goes in a batch of its own, so that no batch of several passes 16 MB. */
const LARGE_ROW_BYTES = 16 * 1024;

async function* fetchAll<Row>(query: Query, select: string, size: number): AsyncGenerator<Row[]> {
  await query(`declare dump cursor for ${select}`);
  for (let rows; (rows = await query<Row>(`fetch ${size} from dump`)).length > 0;) yield rows;
  await query('close dump');
}

/** JSON arrays of the table's rows. They go through jsonb, which never writes a line break. */
async function* batchesOf(query: Query, { name, columns }: Table): AsyncGenerator<string> {
  const rows = `(select to_jsonb(r)::text as json from (select ${columns} from ${name}) r offset 0) rows`;
  const isLarge = `octet_length(json) > ${LARGE_ROW_BYTES}`;
  const allButLarge = `select case when not ${isLarge} then json end as json from ${rows}`;
  let hasLarge = false;
  for await (const batch of fetchAll<{ json: string | null }>(query, allButLarge, BATCH_ROWS)) {
    const small = batch.flatMap(({ json }) => json ?? []);
    hasLarge ||= small.length < batch.length;
    if (small.length > 0) yield `[${small.join(',')}]`;
  }
  if (!hasLarge) return;
  const onlyLarge = `select json from ${rows} where ${isLarge}`;
  for await (const [row] of fetchAll<{ json: string }>(query, onlyLarge, 1)) yield `[${row?.json}]`;
}

async function* backupLines(query: Query, release: Release): AsyncGenerator<string> {
  const migrations = await appliedMigrations(query);
  const header: Header = { ...FORMAT, migrations, taken_at: new Date().toISOString() };
  yield `${JSON.stringify(header)}\n`;

  for (const table of await tablesToCopy(query, release)) {
    for await (const batch of batchesOf(query, table)) yield `${table.name}\t${batch}\n`;
  }
  yield `${LAST_LINE}\n`;
}

/** Writes one snapshot of the server's tables. The file gets its name only once it is whole. */
export async function backUp(
  operator: Operator,
  file: string,
  release: Release = thisRelease(),
): Promise<void> {
  // Through a link, and beside its target under a name that nothing else has.
  const target = await realpath(file).catch(() => file);
  const unfinished = `${target}.${randomUUID()}.partial`;
  try {
    await operator.transaction(
      (query) =>
        pipeline(
          backupLines(query, release),
          createGzip({ level: 3 }),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        ),
      'isolation level repeatable read read only',
    );
    await rename(unfinished, target);
  } finally {
    await rm(unfinished, { force: true });
  }
}
