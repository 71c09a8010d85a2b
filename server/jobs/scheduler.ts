import type { FastifyBaseLogger } from 'fastify';
import type { Operator } from '../db/operator';

export interface Job {
  name: string;
  /** A PostgreSQL interval. */
  every: string;
  run(stopping: AbortSignal): Promise<unknown>;
}

const TICK_MS = 60_000;

/** Runs each job that is due. Claiming its row is the lock: only one process's update succeeds. */
export async function runDueJobs(
  operator: Operator,
  jobs: Job[],
  log: FastifyBaseLogger,
  stopping: AbortSignal,
): Promise<void> {
  for (const job of jobs) {
    if (stopping.aborted) return;
    try {
      const claimed = await operator.query(
        `insert into private.job_runs as last values ($1, now()) on conflict (name)
         do update set started_at = now() where last.started_at < now() - $2::interval returning name`,
        [job.name, job.every],
      );
      if (claimed.length > 0) await job.run(stopping);
    } catch (error) {
      log.error(`The ${job.name} job failed: ${(error as Error).message}`);
    }
  }
}

/** Returns a function that stops the schedule and waits for the job at hand. */
export function schedule(
  operator: Operator,
  jobs: Job[],
  log: FastifyBaseLogger,
): () => Promise<void> {
  const stop = new AbortController();
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= runDueJobs(operator, jobs, log, stop.signal).finally(() => (running = undefined));
  }, TICK_MS);
  return async () => {
    clearInterval(timer);
    stop.abort();
    await running;
  };
}
