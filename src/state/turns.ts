/** Work that must not overlap. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();
  private waiting: Promise<void> | null = null;

  /** Runs after everything before it. */
  take(work: () => Promise<void>): Promise<void> {
    const turn = this.last.then(work);
    this.last = turn.catch(() => undefined);
    return turn;
  }

  /** The same, but shares a turn that has been asked for and has not begun. */
  once(work: () => Promise<void>): Promise<void> {
    return (this.waiting ??= this.take(() => {
      this.waiting = null;
      return work();
    }));
  }
}
