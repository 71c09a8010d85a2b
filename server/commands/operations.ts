import type { Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Config } from '../config';
import { upgrade } from '../db/backup/automatic';
import { backUp } from '../db/backup/backUp';
import { restore } from '../db/backup/restore';
import { appliedMigrations } from '../db/migrate';
import { openDatabase } from '../db/open';
import type { Operator } from '../db/operator';
import { newResetCode } from '../features/accounts/tokens';
import { OperatorError } from '../operatorError';

export type Operation =
  | { name: 'list moderators' }
  | { name: 'add moderator' | 'remove moderator' | 'reset password'; username: string }
  | { name: 'backup' | 'restore'; file: string };

type Answer = { output: string } | { problem: string };

const noSuchUser = (username: string): OperatorError =>
  new OperatorError(`There is no user named ${username}.`);

export async function perform(
  operation: Operation,
  operator: Operator,
  config: Config,
): Promise<string> {
  if (!('file' in operation)) await upgrade(operator, config);
  switch (operation.name) {
    case 'backup':
      if ((await appliedMigrations(operator.query)).length === 0) {
        throw new OperatorError('This database is empty. Check DATA_DIR or DATABASE_URL.');
      }
      await backUp(operator, operation.file);
      return `Backed up to ${operation.file}`;
    case 'restore':
      await restore(operator, operation.file);
      return `Restored ${operation.file}`;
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
export function answer(socket: Socket, operator: Operator, config: Config): void {
  let request = '';
  socket.setEncoding('utf8').on('data', (chunk: string) => (request += chunk));
  socket.on('end', async () => {
    let reply: Answer;
    try {
      reply = { output: await perform(JSON.parse(request) as Operation, operator, config) };
    } catch (error) {
      reply = { problem: (error as Error).message };
    }
    socket.end(JSON.stringify(reply));
  });
}

async function askHolder(socket: Socket, operation: Operation): Promise<string> {
  const reply = await text(socket.end(JSON.stringify(operation))).catch(() => '');
  if (!reply) throw new OperatorError('Another command was using the data folder. Try again.');
  const answered = JSON.parse(reply) as Answer;
  if ('problem' in answered) throw new OperatorError(answered.problem);
  return answered.output;
}

/** Performs it here, or through the server that has the embedded database open. */
export async function runOperation(operation: Operation, config: Config): Promise<string> {
  const opened = await openDatabase(config);
  if ('holder' in opened) return askHolder(opened.holder, operation);
  try {
    return await perform(operation, opened.operator, config);
  } finally {
    await opened.close();
  }
}
