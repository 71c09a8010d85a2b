import type { FastifyBaseLogger } from 'fastify';
import type { Caller } from '../../../db/viewer';
import { refusalFromDatabase } from '../../../http/databaseErrors';
import type { TmdbClient } from '../../../tmdb/client';
import { matchBatch } from './matchBatch';

/**
 * Matches imports behind the replies. All progress is in the database, so any process can take one
 * up again when it is next asked about, and two at once only repeat each other.
 */
export class Matcher {
  private readonly running = new Map<string, Promise<unknown>>();
  private isStopping = false;

  constructor(
    private readonly tmdb: TmdbClient,
    private readonly log: FastifyBaseLogger,
  ) {}

  resume(caller: Caller, id: string): void {
    if (this.running.has(id)) return;
    // If even the failure cannot be stored, the import is still matching, and is taken up again.
    const work = this.run(caller, id).catch((error: Error) => this.log.error(error.message));
    this.running.set(
      id,
      work.finally(() => this.running.delete(id)),
    );
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.running.values());
  }

  private async run(caller: Caller, id: string): Promise<void> {
    const searcher = { ...caller, tmdb: this.tmdb.forJob() };
    try {
      while (!this.isStopping && (await matchBatch(searcher, id)));
    } catch (error) {
      const refusal = refusalFromDatabase(error as Error);
      const failure = refusal?.status === 413 ? refusal.message : null;
      if (!failure) this.log.error({ stack: (error as Error).stack }, 'matching failed');
      await caller.database.transaction(caller.session, (db) =>
        db
          .updateTable('imports')
          .set({ status: 'failed', failure })
          .where('id', '=', id)
          .where('status', '=', 'matching')
          .execute(),
      );
    }
  }
}
