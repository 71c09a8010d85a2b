import type { Socket } from 'node:net';
import type { Config } from '../config';
import { OperatorError } from '../operatorError';
import { openDataFolder } from './embedded/dataFolder';
import { type FolderLock, lockFolder } from './embedded/folderLock';
import type { Engine } from './engine';
import { createOperator, type Operator } from './operator';
import { openPostgres } from './postgres';
import type { ViewerDatabase } from './viewer';
import { createViewerDatabase } from './viewerDatabase';

export interface OpenDatabase {
  database: ViewerDatabase;
  operator: Operator;
  /** Only the embedded engine has one. */
  lock?: FolderLock;
  close: () => Promise<void>;
}

export function waysInto(engine: Engine, lock?: FolderLock): OpenDatabase {
  return {
    database: createViewerDatabase(engine),
    operator: createOperator(engine),
    lock,
    async close() {
      await engine.close();
      await lock?.release();
    },
  };
}

const UNKNOWN_CERTIFICATE =
  'The database’s certificate could not be verified. If your host has its own certificate authority, download that certificate, and add sslrootcert=/path/to/it to the address.';

/** Opens the configured database, or connects to the process that holds its data folder. */
export async function openDatabase(config: Config): Promise<OpenDatabase | { holder: Socket }> {
  if (config.databaseUrl) {
    const opened = waysInto(openPostgres(config.databaseUrl, config.poolSize));
    await opened.operator.query('select').catch((error: NodeJS.ErrnoException) => {
      const advice = /SIGNED_CERT|ISSUER_CERT|VERIFY/.test(error.code ?? '')
        ? `\n${UNKNOWN_CERTIFICATE}`
        : '';
      throw new OperatorError(
        `Could not connect to DATABASE_URL: ${error.message || error.code}${advice}`,
      );
    });
    return opened;
  }
  const attempt = await lockFolder(config.dataDir);
  if ('holder' in attempt) return attempt;
  try {
    return waysInto(await openDataFolder(config.dataDir), attempt.lock);
  } catch (error) {
    await attempt.lock.release();
    throw error;
  }
}
