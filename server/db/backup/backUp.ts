import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { appliedMigrations } from '../migrate';
import type { Operator, Query } from '../operator';
import { FORMAT, type Header, LAST_LINE, tablesToCopy } from './format';

const BATCH_ROWS = 1000;

async function* backupLines(query: Query): AsyncGenerator<string> {
  const migrations = await appliedMigrations(query);
  const header: Header = { ...FORMAT, migrations, taken_at: new Date().toISOString() };
  yield `${JSON.stringify(header)}\n`;

  for (const { name, columns } of await tablesToCopy(query)) {
    // Through jsonb, which never writes a line break.
    await query(
      `declare dump cursor for select to_jsonb(r)::text as json from (select ${columns} from ${name}) r`,
    );
    for (;;) {
      const rows = await query<{ json: string }>(`fetch ${BATCH_ROWS} from dump`);
      if (rows.length === 0) break;
      yield `${name}\t[${rows.map((row) => row.json).join(',')}]\n`;
    }
    await query('close dump');
  }
  yield `${LAST_LINE}\n`;
}

/** Writes one snapshot of the database. The file gets its name only once it is whole. */
export async function backUp(operator: Operator, file: string): Promise<void> {
  const unfinished = `${file}.partial`;
  try {
    await operator.transaction(
      (query) =>
        pipeline(
          backupLines(query),
          createGzip({ level: 3 }),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        ),
      'isolation level repeatable read read only',
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
