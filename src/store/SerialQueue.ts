/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** Settles as `task` does. A rejection does not affect later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }
}
