import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config';
import { migrate, schemaState } from '../migrate';
import type { Operator } from '../operator';
import { backUp } from './backUp';

/** Adds a backup to the data folder, and drops the oldest beyond the number to keep. */
export async function takeAutomaticBackup(
  operator: Operator,
  config: Config,
  reason: 'daily' | 'before-upgrade',
): Promise<void> {
  const folder = join(config.dataDir, 'backups');
  await mkdir(folder, { recursive: true });
  const time = new Date().toISOString().slice(0, 19).replaceAll(':', '');
  await backUp(operator, join(folder, `${time}-${reason}.vhsbackup`));

  const automatic = (await readdir(folder)).filter((name) =>
    /^[\dT-]+-(daily|before-upgrade)\.vhsbackup(\.partial)?$/.test(name),
  );
  const whole = automatic.filter((name) => !name.endsWith('.partial')).sort();
  const kept = whole.slice(-Math.max(config.backupsToKeep, 1));
  for (const name of automatic) if (!kept.includes(name)) await rm(join(folder, name));
}

/** Brings the schema up to date. An embedded database is backed up first. */
export async function upgrade(operator: Operator, config: Config): Promise<void> {
  if (!config.databaseUrl && (await schemaState(operator.query)) === 'behind') {
    await takeAutomaticBackup(operator, config, 'before-upgrade');
  }
  await operator.transaction(migrate);
}
