import type { FastifyBaseLogger } from 'fastify';
import type { Operator } from '../db/operator';

export interface Job {
  name: string;
  /** A PostgreSQL interval. */
  every: string;
  /** The wait after a run that failed or was cut short. It doubles each time, up to `every`. */
  retryAfter?: string;
  run: (stopping: AbortSignal) => Promise<unknown>;
}

const TICK_MS = 60_000;

const CLAIM = `
  insert into private.job_runs as last values ($1, now(), 1) on conflict (name)
  do update set started_at = now(), unfinished_runs = last.unfinished_runs + 1
  where last.started_at < now() - case last.unfinished_runs
    when 0 then $2::interval else least($2::interval, $3::interval * 2 ^ least(last.unfinished_runs - 1, 20))
  end
  returning unfinished_runs`;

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
      const [claim] = await operator.query<{ unfinished_runs: number }>(CLAIM, [
        job.name,
        job.every,
        job.retryAfter ?? job.every,
      ]);
      if (!claim) continue;
      if (claim.unfinished_runs > 1)
        log.warn(`The last ${job.name} job did not finish. It runs again.`);
      await job.run(stopping);
      await operator.query('update private.job_runs set unfinished_runs = 0 where name = $1', [
        job.name,
      ]);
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
