import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../operatorError';
import { appliedMigrations, buildTables, migrate, requireKnown } from '../migrate';
import type { Operator, Query } from '../operator';
import { FORMAT, type Header, LAST_LINE, type Table, tablesToCopy } from './format';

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

function readHeader(line: string | undefined): Header {
  if (!line?.startsWith(`{"name":"${FORMAT.name}"`)) throw damaged();
  const header = JSON.parse(line) as Header;
  requireKnown(header.version > FORMAT.version ? ['?'] : header.migrations, 'That backup');
  return header;
}

async function requireEmpty(query: Query, header: Header): Promise<Table[]> {
  const useAnother = 'Restore into a new DATA_DIR or an empty database. Nothing was changed.';
  await buildTables(query, header.migrations);
  const tables = await tablesToCopy(query);
  await query(`lock table ${tables.map((table) => table.name).join(', ')}`);
  for (const { name } of tables) {
    const rows = await query(`select from ${name} limit 1`);
    if (rows.length > 0) throw new OperatorError(`This database has data. ${useAnother}`);
  }
  if ((await appliedMigrations(query)).length > header.migrations.length) {
    throw new OperatorError(`This database was set up by a later release. ${useAnother}`);
  }
  return tables;
}

/** Rebuilds the schema that the backup was taken from, loads it, and migrates on: all or nothing. */
export async function restore(operator: Operator, file: string): Promise<void> {
  const lines = linesOf(file);
  const header = readHeader((await lines.next()).value);

  await operator.transaction(async (query) => {
    const tables = await requireEmpty(query, header);
    let isWhole = false;
    for await (const line of lines) {
      isWhole = line === LAST_LINE;
      if (isWhole) continue;
      const table = tables.find(({ name }) => line.startsWith(`${name}\t`));
      if (!table) throw damaged();
      const { name, columns } = table;
      await query(
        `insert into ${name} (${columns}) select ${columns} from jsonb_populate_recordset(null::${name}, $1)`,
        [line.slice(name.length + 1)],
      );
    }
    if (!isWhole) throw damaged();

    await query('set constraints all immediate');
    await migrate(query);
    await query(`analyze ${tables.map((table) => table.name).join(', ')}`);
  });
}
