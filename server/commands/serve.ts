import type { AddressInfo } from 'node:net';
import { buildApp } from '../app';
import type { Config } from '../config';
import { upgrade } from '../db/backup/automatic';
import { type OpenDatabase, openDatabase } from '../db/open';
import { jobsFor } from '../jobs/jobs';
import { schedule } from '../jobs/scheduler';
import { OperatorError } from '../operatorError';
import { answer } from './operations';
import { phoneDirections } from './phoneAddress';

/** Serves until a signal, then finishes the requests in flight. `announce` runs once it listens. */
export async function serveFrom(
  { database, operator, lock, close }: OpenDatabase,
  config: Config,
  announce: (address: string) => Promise<void> | void,
): Promise<void> {
  try {
    await upgrade(operator, config);
    lock?.accept((socket) => answer(socket, operator));
    const app = await buildApp({ config, database });
    const stopped = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
    const address = await app.listen({ host: config.host, port: config.port }).catch((error) => {
      throw new OperatorError(`Could not listen. Check HOST and PORT: ${(error as Error).message}`);
    });
    const stopJobs = schedule(operator, jobsFor(config, operator, app.tmdb), app.log);
    await announce(address);
    console.log(phoneDirections(config, app.server.address() as AddressInfo));
    void app.tmdb.checkCredential().then((report) => console.log(report));

    await stopped;
    // A connection whose request finishes now would otherwise be kept open for another minute.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), stopJobs()]);
    clearInterval(sweep);
  } finally {
    await close();
  }
}

export async function serve(config: Config): Promise<void> {
  const opened = await openDatabase(config);
  if ('holder' in opened) {
    opened.holder.destroy();
    throw new OperatorError(
      `Another vhs-tracker is already using ${config.dataDir}. Stop it, or set another DATA_DIR.`,
    );
  }
  await serveFrom(opened, config, (address) => {
    console.log(`Data: ${config.databaseUrl ? 'PostgreSQL, at DATABASE_URL' : config.dataDir}`);
    console.log(`VHS Collection Tracker is at ${address}/app/`);
  });
}
