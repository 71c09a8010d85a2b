import type { Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Config } from '../config';
import { backUp } from '../db/backup/backUp';
import { restore } from '../db/backup/restore';
import { hasDatabase } from '../db/embedded/dataFolder';
import { appliedMigrations, schemaState } from '../db/migrate';
import { openDatabase, type OpenDatabase } from '../db/open';
import type { Operator } from '../db/operator';
import { newResetCode } from '../features/accounts/tokens';
import { OperatorError } from '../operatorError';
import { exportBarcodeList, type StoredHint, storeHints } from './barcodeLists';

export type Operation =
  | { name: 'list moderators' }
  | { name: 'add moderator' | 'remove moderator' | 'reset password'; username: string }
  | { name: 'backup' | 'restore' | 'export catalog'; file: string }
  | { name: 'store hints'; hints: StoredHint[] };

type Answer = { output: string } | { problem: string };

const noSuchUser = (username: string): OperatorError =>
  new OperatorError(`There is no user named ${username}.`);

const NO_DATA = 'There is no data here, and nothing was changed. Check DATA_DIR or DATABASE_URL.';

/** Only `serve` and `restore` migrate. A backup is good whichever release wrote the database. */
async function requireUsable({ name }: Operation, { query }: Operator): Promise<void> {
  if (name === 'restore') return;
  if ((await appliedMigrations(query)).length === 0) throw new OperatorError(NO_DATA);
  if (name !== 'backup' && (await schemaState(query)) === 'behind') {
    throw new OperatorError(
      'This database is from an older release, and nothing was changed. Take a backup, then run "vhs-tracker serve" to upgrade it.',
    );
  }
}

export async function perform(operation: Operation, operator: Operator): Promise<string> {
  await requireUsable(operation, operator);
  switch (operation.name) {
    case 'backup':
      await backUp(operator, operation.file);
      return `Backed up to ${operation.file}`;
    case 'restore':
      await restore(operator, operation.file);
      return `Restored ${operation.file}`;
    case 'export catalog':
      return exportBarcodeList(operator, operation.file);
    case 'store hints':
      return `${await storeHints(operator, operation.hints)}`;
    case 'list moderators': {
      const rows = await operator.query(
        'select username from users where is_moderator order by username_key',
      );
      return rows.map((row) => row.username).join('\n') || 'There are no moderators.';
    }
    case 'add moderator':
    case 'remove moderator': {
      const flag = operation.name === 'add moderator';
      const [user] = await operator.query<{ username: string }>(
        'update users set is_moderator = $2 where username_key = $1 returning username',
        [operation.username.toLowerCase(), flag],
      );
      if (!user) throw noSuchUser(operation.username);
      return `${user.username} is ${flag ? 'now' : 'no longer'} a moderator.`;
    }
    case 'reset password': {
      const { code, hash } = newResetCode();
      const [issued] = await operator.query('select private.issue_reset_code($1, $2) as done', [
        operation.username,
        hash,
      ]);
      if (!issued?.done) throw noSuchUser(operation.username);
      return `One-time code for ${operation.username}, good for 24 hours:\n${code}`;
    }
  }
}

/** Performs an operation that another process sent over the data folder's socket. */
export function answer(socket: Socket, operator: Operator): void {
  async function answerTo(request: string): Promise<Answer> {
    try {
      return { output: await perform(JSON.parse(request) as Operation, operator) };
    } catch (error) {
      return { problem: (error as Error).message };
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
