import { resolve } from 'node:path';
import { OperatorError } from '../operatorError';
import { loadBarcodeList } from './barcodeLists';
import type { Run } from './operations';
import { confirmed } from './terminal';
import type { UserAct } from './users';

interface Command {
  /** Its words, and then what it takes, if anything. */
  usage: string;
  does: string;
  work: (run: Run, argument: string) => Promise<string>;
}

const onUser =
  (act: UserAct): Command['work'] =>
  (run, who) =>
    run({ name: 'user', act, who });

async function deleteUser(run: Run, who: string): Promise<string> {
  const question = async (): Promise<string> =>
    `Delete ${await onUser('describe')(run, who)}, for good?`;
  if (!(await confirmed(question))) throw new OperatorError('Nothing was deleted.');
  return onUser('delete')(run, who);
}

export const COMMANDS: Command[] = [
  {
    usage: 'moderator add <username>',
    does: 'Let a collector review editions and suggestions',
    work: onUser('add moderator'),
  },
  {
    usage: 'moderator remove <username>',
    does: 'Take that away',
    work: onUser('remove moderator'),
  },
  {
    usage: 'moderator list',
    does: 'Show the moderators',
    work: (run) => run({ name: 'list moderators' }),
  },
  {
    usage: 'reset-password <username>',
    does: 'Print a one-time code for a new password. An e-mail address works too',
    work: onUser('reset password'),
  },
  {
    usage: 'invite',
    does: 'Print a code that lets one person sign up',
    work: (run) => run({ name: 'invite' }),
  },
  { usage: 'user list', does: 'Show every account', work: (run) => run({ name: 'list users' }) },
  {
    usage: 'user suspend <username>',
    does: 'Hide an account, and stop it from posting',
    work: onUser('suspend'),
  },
  { usage: 'user restore <username>', does: 'End its suspension', work: onUser('restore') },
  {
    usage: 'user delete <username>',
    does: 'Delete an account for good. At a terminal it asks first',
    work: deleteUser,
  },
  {
    usage: 'catalog load <file>',
    does: 'Load a list of barcodes and titles, as hints for scanning',
    work: (run, file) =>
      loadBarcodeList(file, async (hints) => Number(await run({ name: 'store hints', hints }))),
  },
  {
    usage: 'catalog export <file>',
    does: 'Write the approved editions as such a list',
    work: (run, file) => run({ name: 'export catalog', file: resolve(file) }),
  },
  {
    usage: 'backup <file>',
    does: 'Write everything to one portable file',
    work: (run, file) => run({ name: 'backup', file: resolve(file) }),
  },
  {
    usage: 'restore <file>',
    does: 'Load such a file into an empty database',
    work: (run, file) => run({ name: 'restore', file: resolve(file) }),
  },
];

export function commandFor(args: string[]): Command | undefined {
  return COMMANDS.find(({ usage }) => {
    const words = usage.split(' ');
    return (
      words.length === args.length &&
      words.every((word, at) => word === args[at] || (word.startsWith('<') && args[at]))
    );
  });
}
