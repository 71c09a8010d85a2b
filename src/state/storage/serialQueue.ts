/** Runs work one piece at a time, in the order that it was added. */
export class SerialQueue {
  private last: Promise<unknown> = Promise.resolve();
  private waiting: Promise<void> | null = null;

  /** Runs after everything before it. A failure does not stop the queue, and is the caller's to handle. */
  async add(work: () => Promise<void>): Promise<void> {
    const result = this.last.then(work);
    this.last = result.catch(() => undefined);
    await result;
  }

  /** Queues the work, unless an earlier such call has not begun: then it shares that run. */
  addUnlessWaiting(work: () => Promise<void>): Promise<void> {
    return (this.waiting ??= this.add(() => {
      this.waiting = null;
      return work();
    }));
  }
}
