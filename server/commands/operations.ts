import type { Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Config } from '../config';
import { backUp } from '../db/backup/backUp';
import { isBackup, restore } from '../db/backup/restore';
import { hasDatabase } from '../db/embedded/dataFolder';
import { appliedMigrations, schemaState } from '../db/migrate';
import { openDatabase, type OpenDatabase } from '../db/open';
import type { Operator } from '../db/operator';
import { explain, OperatorError } from '../operatorError';
import { exportBarcodeList, type StoredHint, storeHints } from './barcodeLists';
import { requireReplaceable } from './files';
import { actOnUser, invite, listModerators, listUsers, type UserAct } from './users';

export type Operation =
  | { name: 'list moderators' | 'list users' | 'invite' }
  | { name: 'user'; act: UserAct; who: string }
  | { name: 'backup' | 'restore' | 'export catalog'; file: string }
  | { name: 'store hints'; hints: StoredHint[] };

type Answer = { output: string } | { problem: string };

const NO_DATA = 'There is no data here, and nothing was changed. Check DATA_DIR or DATABASE_URL.';

/** Only `serve` and `restore` migrate. A backup of an older release's database is good too. */
async function requireUsable({ name }: Operation, { query }: Operator): Promise<void> {
  if (name === 'restore') return;
  if ((await appliedMigrations(query)).length === 0) throw new OperatorError(NO_DATA);
  if (name !== 'backup' && (await schemaState(query)) === 'behind') {
    throw new OperatorError(
      'This database is from an older release, or has lost its grants, and nothing was changed. Take a backup, then run "vhs-tracker serve" to bring it up to date.',
    );
  }
}

export async function perform(operation: Operation, operator: Operator): Promise<string> {
  await requireUsable(operation, operator);
  switch (operation.name) {
    case 'backup':
      await requireReplaceable(operation.file, 'a backup', isBackup);
      // Another release's database may have no such function.
      await operator.query('select private.prune_titles()').catch(() => undefined);
      await backUp(operator, operation.file);
      return `Backed up to ${operation.file}`;
    case 'restore':
      return [
        ...(await restore(operator, operation.file)).map(
          (name) => `The ${name} is not this server’s, and was passed over.`,
        ),
        `Restored ${operation.file}`,
      ].join('\n');
    case 'export catalog':
      return exportBarcodeList(operator, operation.file);
    case 'store hints':
      return `${await storeHints(operator, operation.hints)}`;
    case 'list moderators':
      return listModerators(operator);
    case 'list users':
      return listUsers(operator);
    case 'invite':
      return invite(operator);
    case 'user':
      return actOnUser(operator, operation.act, operation.who);
  }
}

/** Performs an operation that another process sent over the data folder's socket. */
export function answer(socket: Socket, operator: Operator): void {
  async function answerTo(request: string): Promise<Answer> {
    try {
      return { output: await perform(JSON.parse(request) as Operation, operator) };
    } catch (error) {
      return { problem: explain(error as Error) };
    }
  }
  let request = '';
  socket.setEncoding('utf8').on('data', (chunk: string) => (request += chunk));
  socket.on('end', () => void answerTo(request).then((reply) => socket.end(JSON.stringify(reply))));
}

async function askHolder(socket: Socket, operation: Operation): Promise<string> {
  const reply = await text(socket.end(JSON.stringify(operation))).catch(() => '');
  if (!reply) throw new OperatorError('Another command was using the data folder. Try again.');
  const answered = JSON.parse(reply) as Answer;
  if ('problem' in answered) throw new OperatorError(answered.problem);
  return answered.output;
}

export type Run = (operation: Operation) => Promise<string>;

/** Each operation is performed here, or through the server that has the embedded database open. */
export async function operating(
  config: Config,
  work: (run: Run) => Promise<string>,
): Promise<string> {
  let held: OpenDatabase | undefined;
  try {
    return await work(async (operation) => {
      if (!config.databaseUrl && operation.name !== 'restore' && !hasDatabase(config.dataDir)) {
        throw new OperatorError(`${config.dataDir}: ${NO_DATA}`);
      }
      const opened = held ?? (await openDatabase(config));
      if ('holder' in opened) return askHolder(opened.holder, operation);
      held = opened;
      return perform(operation, opened.operator);
    });
  } finally {
    await held?.close();
  }
}
