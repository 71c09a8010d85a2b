import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config';
import { explain, OperatorError } from '../../operatorError';
import { migrate, schemaState } from '../migrate';
import type { Operator } from '../operator';
import { checksumOf, type Release, thisRelease } from '../release';
import { backUp } from './backUp';

// Long enough to notice a bad upgrade, after which deleted accounts should not linger.
const KEEP_BEFORE_UPGRADE_MS = 30 * 24 * 3_600_000;
const AUTOMATIC = /^[\dT-]+?-(daily|before-upgrade)[\w-]*\.vhsbackup([\w.-]*\.partial)?$/;

const stamp = (time: number): string =>
  new Date(time).toISOString().slice(0, 19).replaceAll(':', '');

/** Adds a backup to the data folder. Then it removes those that `spareOf` picks from the older ones. */
async function addBackup(
  operator: Operator,
  { dataDir }: Config,
  reason: string,
  spareOf: (oldestFirst: string[]) => string[],
): Promise<void> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, { recursive: true });
  const name = `${stamp(Date.now())}-${reason}.vhsbackup`;
  await backUp(operator, join(folder, name));

  const others = (await readdir(folder)).filter((each) => AUTOMATIC.test(each) && each !== name);
  const cutOff = others.filter((each) => each.endsWith('.partial'));
  const whole = others.filter((each) => !cutOff.includes(each)).sort();
  for (const spare of [...cutOff, ...spareOf(whole)]) await rm(join(folder, spare));
}

export function takeDailyBackup(operator: Operator, config: Config): Promise<void> {
  return addBackup(operator, config, 'daily', (older) => {
    const dailies = older.filter((name) => name.includes('-daily'));
    const expiry = stamp(Date.now() - KEEP_BEFORE_UPGRADE_MS);
    return [
      ...dailies.reverse().slice(config.backupsToKeep - 1),
      ...older.filter((name) => name.includes('-before-upgrade') && name < expiry),
    ];
  });
}

/** Brings the schema up to date. An embedded database is backed up first. */
export async function upgrade(
  operator: Operator,
  config: Config,
  release: Release = thisRelease(),
): Promise<void> {
  const state = await schemaState(operator.query, release);
  try {
    if (state === 'behind' && !config.databaseUrl) {
      // An upgrade that fails and is started again replaces its own backup, and no other.
      const reason = `before-upgrade-${checksumOf(...release.migrations, ...release.code).slice(0, 8)}`;
      await addBackup(operator, config, reason, (older) =>
        older.filter((name) => name.includes(reason)),
      );
    }
    await operator.transaction((query) => migrate(query, release));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `The database could not be brought up to date, and nothing was changed: ${explain(error as Error)}`,
    );
  }
}
