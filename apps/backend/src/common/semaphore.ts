/** Limits how many tasks run at once. The others wait in order of arrival. */
export class Semaphore {
  private readonly waiters: (() => void)[] = [];

  constructor(private permitCount: number) {}

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.permitCount > 0) this.permitCount--;
    else await new Promise<void>((resolve) => this.waiters.push(resolve));
    try {
      return await task();
    } finally {
      const resumeWaiter = this.waiters.shift();
      if (resumeWaiter) resumeWaiter();
      else this.permitCount++;
    }
  }
}
