import { setTimeout } from 'node:timers/promises';

export class TmdbUnavailable extends Error {}

// TMDB allows about 40 a second.
const CALLS_PER_SECOND = 30;
const LONGEST_WAIT_MS = 1000;
// The rest of each second is kept free for people who are waiting at a screen.
const QUEUED_CALLS_PER_SECOND = 22;
const LONGEST_QUEUED_PAUSE_MS = 20_000;
const FAILURES_BEFORE_PAUSE = 3;
const PAUSE_MS = 10_000;
const LONGEST_PAUSE_MS = 3_600_000;

/** Decides whether a call may go out now: under the rate limit, and not to a failing provider. */
export class CallThrottle {
  private readonly starts: number[] = [];
  private failures = 0;
  private refusedUntil = 0;
  private restingUntil = 0;
  private queue: Promise<unknown> = Promise.resolve();

  async waitForTurn(): Promise<void> {
    const now = Date.now();
    const oldest = this.starts.at(-CALLS_PER_SECOND) ?? 0;
    const start = Math.max(now, oldest + 1000);
    if (now < Math.max(this.refusedUntil, this.restingUntil) || start - now > LONGEST_WAIT_MS) {
      throw new TmdbUnavailable('paused');
    }
    // After a rest, one call tests the provider while the others keep away.
    if (this.failures >= FAILURES_BEFORE_PAUSE) this.restingUntil = now + PAUSE_MS;
    if (this.starts.push(start) > CALLS_PER_SECOND) this.starts.shift();
    if (start > now) await setTimeout(start - now);
  }

  /** For work that nobody is waiting for. It takes as long as it must, and sits out a short refusal. */
  waitInQueue(): Promise<void> {
    const turn = this.queue.then(async () => {
      for (;;) {
        const freeAt = (this.starts.at(-QUEUED_CALLS_PER_SECOND) ?? 0) + 1000;
        const wait = Math.max(freeAt, this.refusedUntil) - Date.now();
        if (wait <= 0 || wait > LONGEST_QUEUED_PAUSE_MS) return this.waitForTurn();
        await setTimeout(wait);
      }
    });
    this.queue = turn.catch(() => undefined);
    return turn;
  }

  forgetFailures(): void {
    this.failures = 0;
    this.restingUntil = 0;
  }

  failed(): void {
    if (++this.failures >= FAILURES_BEFORE_PAUSE) this.restingUntil = Date.now() + PAUSE_MS;
  }

  /** Retry-After is seconds or a date, and may be missing. */
  rateLimited(retryAfter: string | null): void {
    const asked = Number(retryAfter) * 1000 || Date.parse(retryAfter ?? '') - Date.now();
    this.refusedUntil = Date.now() + Math.min(asked > 0 ? asked : 2000, LONGEST_PAUSE_MS);
  }
}
